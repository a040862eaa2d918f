import { HOURS, SLOTS, type SlotAddress, type SlotPosition } from '../slots';
import type { DayPhrases, Habits } from './Habits';

/** A block of another day speaks for its phrase, and for being written the same way again. */
export interface Vote extends SlotPosition {
  key: string;
  day: DayPhrases;
  weight: number;
}

const DAYS_CONSULTED = 28;
/** A vote weighs this many times more for each thing that it has in common with the open slot. */
const PER_LIKENESS = 4;

/** One vote from each block of the nearest days. It fades with the hours from the open slot. */
export function votesAt(habits: Habits, at: SlotAddress, keyBefore: string | null): Vote[] {
  const votes: Vote[] = [];
  for (const { day, daysAgo } of habits.daysAround(at.date, DAYS_CONSULTED)) {
    for (const slot of SLOTS) {
      const own = day[slot];
      for (const hour of HOURS) {
        const key = own[hour];
        // A block votes from the open hour if it covers it, or else from its start.
        if (!key || (hour !== at.hour && (own[hour - 1] === key || own[at.hour] === key))) continue;
        const isSameWeekday = daysAgo % 7 === 0;
        const followsTheSame = own[hour - 1] === keyBefore;
        const likenesses =
          Number(slot === at.slot) + Number(isSameWeekday) + Number(followsTheSame);
        const weight = PER_LIKENESS ** likenesses / (1 + Math.abs(hour - at.hour)) ** 2;
        votes.push({ key, day, hour, slot, weight });
      }
    }
  }
  return votes;
}
