import { slotAt, type DaySlots } from '../day';
import { LAST_HOUR, otherSlot, type SlotPosition } from '../slots';
import type { Span } from '../spans';
import type { DayPhrases } from './Habits';
import type { Vote } from './votes';

/** A way to write a phrase in more than one slot: as a block, a pair, or both. */
export interface Shape {
  hours: number;
  /** The key of the phrase in the other slot. */
  beside?: string;
  /** The total of the votes for it. */
  weight: number;
}

function lengthFrom(keys: DayPhrases['A'], hour: number): number {
  let hours = 0;
  while (keys[hour] && keys[hour + hours] === keys[hour]) hours += 1;
  return hours;
}

function freeFrom(slots: DaySlots, { hour, slot }: SlotPosition): number {
  let end = hour;
  while (end <= LAST_HOUR && !slotAt(slots, { hour: end, slot }).entry) end += 1;
  return end - hour;
}

/** How a phrase's votes were written, heaviest first. Each stops short of any other entry. */
export function shapesOf(votes: Vote[], slots: DaySlots, span: Span): Shape[] {
  // In place of a saved entry, the row is better spent on more phrases.
  if (slotAt(slots, span).entry) return [];
  // Once the user has selected hours, a chip fills just those.
  const room = span.hours > 1 ? 1 : 1 + freeFrom(slots, { ...span, hour: span.hour + 1 });
  const roomBeside = freeFrom(slots, { ...span, slot: otherSlot(span.slot) });

  const shapes = new Map<string, Shape>();
  for (const { day, hour, slot, weight } of votes) {
    const other = day[otherSlot(slot)];
    const beside = roomBeside >= span.hours ? other[hour] : undefined;
    const pairHours = beside ? Math.min(lengthFrom(other, hour), roomBeside) : Infinity;
    const hours = Math.min(lengthFrom(day[slot], hour), room, pairHours);
    if (hours === 1 && !beside) continue;
    const name = `${hours} ${beside ?? ''}`;
    shapes.set(name, { hours, beside, weight: weight + (shapes.get(name)?.weight ?? 0) });
  }
  return [...shapes.values()].sort((a, b) => b.weight - a.weight);
}
