import { slotAt, type DaySlots, type EntryContent } from './day';
import type { SlotAddress } from './slots';

/** Adjacent hours of one slot, from `hour` on. */
export interface Span extends SlotAddress {
  hours: number;
}

export function addressesOf({ date, hour, slot, hours }: Span): SlotAddress[] {
  return Array.from({ length: hours }, (_, offset) => ({ date, hour: hour + offset, slot }));
}

/** Whether two entries, one after the other, read as one run. */
export function areAlike(one: EntryContent | null, other: EntryContent | null): boolean {
  return Boolean(one && other && one.text === other.text && one.segmentId === other.segmentId);
}

/** The run that holds this slot. An empty slot or a lone entry is a run of one hour. */
export function runAt(slots: DaySlots | undefined, { date, hour, slot }: SlotAddress): Span {
  const entryAt = (at: number) => slotAt(slots, { hour: at, slot }).entry;
  let [first, last] = [hour, hour];
  while (areAlike(entryAt(hour), entryAt(first - 1))) first -= 1;
  while (areAlike(entryAt(hour), entryAt(last + 1))) last += 1;
  return { date, hour: first, slot, hours: last - first + 1 };
}
