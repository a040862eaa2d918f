import { statesAt, type DaySlots } from './day';
import { HOURS } from './slots';

/**
 * The hours that each segment fills, in the segments' order; then those with no known segment.
 * Two entries in one hour have half of it each, so the parts add up to the hours logged.
 */
export function hoursBySegment<S extends { id: string }>(
  days: readonly DaySlots[],
  segments: readonly S[],
) {
  const totals = new Map<S | undefined, number>();
  for (const slots of days) {
    for (const hour of HOURS) {
      const entries = statesAt(slots, hour).flatMap(({ entry }) => entry ?? []);
      for (const { segmentId } of entries) {
        const segment = segments.find(({ id }) => id === segmentId);
        totals.set(segment, (totals.get(segment) ?? 0) + 1 / entries.length);
      }
    }
  }
  return [...segments, undefined]
    .map((segment) => ({ segment, hours: totals.get(segment) ?? 0 }))
    .filter(({ hours }) => hours > 0);
}
