import { isEmptyHour, statesAt, type DaySlots } from './day';
import { FIRST_HOUR, HOURS } from './slots';

/**
 * The empty hours that have passed since the last one the user logged. A routine's fill is not
 * logging, but until something is logged the first fill marks the start of the day.
 */
export function hoursToCatchUp(slots: DaySlots, clockHour: number): number[] {
  const passed = HOURS.filter((hour) => hour < clockHour);
  const isLogged = (hour: number) =>
    statesAt(slots, hour).some(({ entry }) => entry && !entry.fromRoutineId);
  const start =
    passed.filter(isLogged).at(-1) ??
    passed.find((hour) => !isEmptyHour(slots, hour)) ??
    FIRST_HOUR;
  return passed.filter((hour) => hour >= start && isEmptyHour(slots, hour));
}

/** How many slots each segment fills, in the segments' order; then those with no known segment. */
export function countBySegment<S extends { id: string }>(slots: DaySlots, segments: readonly S[]) {
  const filled = Object.values(slots).flatMap((state) =>
    state?.entry ? [segments.find(({ id }) => id === state.entry?.segmentId)] : [],
  );
  return [...segments, undefined]
    .map((segment) => ({ segment, count: filled.filter((found) => found === segment).length }))
    .filter(({ count }) => count > 0);
}
