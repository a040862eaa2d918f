import type { CalendarDate } from './calendar';

export const FIRST_HOUR = 5;
export const LAST_HOUR = 22;
export const HOURS = Array.from({ length: LAST_HOUR - FIRST_HOUR + 1 }, (_, i) => FIRST_HOUR + i);

export const SLOTS = ['A', 'B'] as const;
export type Slot = (typeof SLOTS)[number];

export interface SlotPosition {
  hour: number;
  slot: Slot;
}

export interface SlotAddress extends SlotPosition {
  date: CalendarDate;
}

export function otherSlot(slot: Slot): Slot {
  return slot === 'A' ? 'B' : 'A';
}

/** Names a slot within its day. */
export function slotKey({ hour, slot }: SlotPosition): string {
  return `${hour}${slot}`;
}

/** The row for a clock hour; the first or last one outside the diary's hours. */
export function nearestRow(clockHour: number): number {
  return Math.min(LAST_HOUR, Math.max(FIRST_HOUR, clockHour));
}

export function isSameAddress(one: SlotAddress, other: SlotAddress): boolean {
  return one.date === other.date && slotKey(one) === slotKey(other);
}
