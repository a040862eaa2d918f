import type { Routine } from './records';

/** Where a routine stands in the week, and what ranks it against another in the same place. */
export type RoutinePlacing = Pick<
  Routine,
  'id' | 'createdAt' | 'weekdays' | 'hour' | 'slot' | 'active'
>;

export interface RoutineClash {
  other: Routine;
  /** The days on which both want the slot. */
  weekdays: number[];
  otherWins: boolean;
}

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

const byPrecedence = (a: RoutinePlacing, b: RoutinePlacing) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/** The routines that fill slots, the winner of any clash first: the earlier made, then the lower id. */
export function routinesByPrecedence(routines: readonly Routine[]): Routine[] {
  return routines.filter((routine) => routine.active && !routine.deleted).sort(byPrecedence);
}

/** Live routines, paused ones too, in the order of the day. */
export function routinesByTime(routines: readonly Routine[]): Routine[] {
  return routines
    .filter((routine) => !routine.deleted)
    .sort((a, b) => a.hour - b.hour || compareText(a.slot, b.slot) || byPrecedence(a, b));
}

/** The other routines that want this one's slot on one of its days. */
export function clashesOf(routine: RoutinePlacing, routines: readonly Routine[]): RoutineClash[] {
  if (!routine.active) return [];
  return routinesByPrecedence(routines)
    .filter(({ id, hour, slot }) => {
      return id !== routine.id && hour === routine.hour && slot === routine.slot;
    })
    .map((other) => ({
      other,
      weekdays: other.weekdays.filter((day) => routine.weekdays.includes(day)),
      otherWins: byPrecedence(other, routine) < 0,
    }))
    .filter((clash) => clash.weekdays.length > 0);
}
