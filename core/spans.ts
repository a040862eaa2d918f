import { isFree, slotAt, type DaySlots } from './day';
import type { EntryContent } from './entryContent';
import { isSameAddress, LAST_HOUR, type SlotAddress } from './slots';

/** Adjacent hours of one slot, from `hour` on. */
export interface Span extends SlotAddress {
  hours: number;
}

export function addressesOf({ date, hour, slot, hours }: Span): SlotAddress[] {
  return Array.from({ length: hours }, (_, offset) => ({ date, hour: hour + offset, slot }));
}

/** The hour at which a span ends: 13 for 09:00–13:00. */
export const endOf = ({ hour, hours }: Span) => hour + hours;

export const isSameSpan = (one: Span, other: Span) =>
  isSameAddress(one, other) && one.hours === other.hours;

export function isSpanFree(slots: DaySlots, span: Span): boolean {
  return addressesOf(span).every((at) => at.hour <= LAST_HOUR && isFree(slotAt(slots, at)));
}

type Looks = Pick<EntryContent, 'text' | 'segmentId'> | null;

/** Whether two entries, one after the other, make one block. */
export function areAlike(one: Looks, other: Looks): boolean {
  return Boolean(one && other && one.text === other.text && one.segmentId === other.segmentId);
}

/** The block that holds this slot. An empty slot or a lone entry is a block of one hour. */
export function blockAt(slots: DaySlots | undefined, { date, hour, slot }: SlotAddress): Span {
  const entryAt = (at: number) => slotAt(slots, { hour: at, slot }).entry;
  let [first, last] = [hour, hour];
  while (areAlike(entryAt(hour), entryAt(first - 1))) first -= 1;
  while (areAlike(entryAt(hour), entryAt(last + 1))) last += 1;
  return { date, hour: first, slot, hours: last - first + 1 };
}
