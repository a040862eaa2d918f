import { hasBegun, type CalendarDate, type LocalTime } from './calendar';
import { statesAt, type DaySlots } from './day';
import { HOURS } from './slots';

export type SlotsByDate = Record<CalendarDate, DaySlots>;

export interface Hours {
  logged: number;
  planned: number;
}

/**
 * The hours that each segment fills, largest first. Entries with no known segment count together.
 * Two entries in one hour have half of it each, so the parts add up to the hours filled.
 */
export function hoursBySegment<S extends { id: string }>(
  days: SlotsByDate,
  segments: readonly S[],
  now: LocalTime,
): (Hours & { segment?: S })[] {
  const known = segments.map((segment) => ({ segment, logged: 0, planned: 0 }));
  const others = { logged: 0, planned: 0 };
  for (const [date, slots] of Object.entries(days)) {
    for (const hour of HOURS) {
      const entries = statesAt(slots, hour).flatMap(({ entry }) => entry ?? []);
      for (const { segmentId } of entries) {
        const total = known.find(({ segment }) => segment.id === segmentId) ?? others;
        total[hasBegun({ date, hour }, now) ? 'logged' : 'planned'] += 1 / entries.length;
      }
    }
  }
  return [...known, others]
    .filter(({ logged, planned }) => logged + planned > 0)
    .sort((one, other) => other.logged - one.logged || other.planned - one.planned);
}
