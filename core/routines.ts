import type { Routine } from './records';
import { LAST_HOUR } from './slots';
import { compareText } from './stamps';

/** What the routine form states. Each of its hours is stored as a routine of its own. */
export interface RoutineFields extends Pick<
  Routine,
  'text' | 'weekdays' | 'hour' | 'slot' | 'segmentId' | 'active'
> {
  hours: number;
}

export const NEW_ROUTINE: RoutineFields = {
  text: '',
  weekdays: [1, 2, 3, 4, 5],
  hour: 7,
  hours: 1,
  slot: 'A',
  segmentId: null,
  active: true,
};

/** Routines in adjacent hours that are alike in all else. They are shown and edited as one. */
export type RoutineRun = [Routine, ...Routine[]];

type Rank = Pick<Routine, 'id' | 'createdAt'>;

/** Where a routine stands in the week, and what ranks it against another in the same place. */
type RoutinePlacing = Rank & Pick<Routine, 'weekdays' | 'hour' | 'slot' | 'active'>;

export interface RoutineClash {
  other: Routine;
  /** The days on which both want the slot. */
  weekdays: number[];
  otherWins: boolean;
}

/** Puts the winner of any clash first: the earlier made, then the lower id. */
export const byPrecedence = (a: Rank, b: Rank) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const sortedWeekdays = (days: readonly number[]) => [...new Set(days)].sort((a, b) => a - b);

export const hoursThatFit = (first: number, hours: number) =>
  Math.max(1, Math.min(hours, LAST_HOUR + 1 - first));

export function fieldsOf(run: RoutineRun): RoutineFields {
  const [{ text, weekdays, hour, slot, segmentId, active }] = run;
  const hours = run.length;
  return { text, weekdays: sortedWeekdays(weekdays), hour, hours, slot, segmentId, active };
}

/** Groups live routines, paused ones too, in the order of the day. */
export function routineRuns(routines: readonly Routine[]): RoutineRun[] {
  const likeness = (routine: Routine) => JSON.stringify({ ...fieldsOf([routine]), hour: null });
  const byTime = [...routines].sort(
    (a, b) => a.hour - b.hour || compareText(a.slot, b.slot) || byPrecedence(a, b),
  );
  const runs: RoutineRun[] = [];
  for (const routine of byTime) {
    const before = runs.find(
      (run) => run[0].hour + run.length === routine.hour && likeness(run[0]) === likeness(routine),
    );
    if (before) before.push(routine);
    else runs.push([routine]);
  }
  return runs;
}

/**
 * Gives each hour of a span one of these routines, while they last. A routine inside the span keeps
 * its hour, so that a date on which the user changed that hour stays as they left it.
 */
export function spreadOver(
  { hour: first, hours }: Pick<RoutineFields, 'hour' | 'hours'>,
  routines: readonly Routine[],
): { hour: number; routine?: Routine }[] {
  const staying = Array.from({ length: hours }, (_, offset) =>
    routines.find(({ hour }) => hour === first + offset),
  );
  const moving = routines.filter((routine) => !staying.includes(routine));
  return staying.map((routine, offset) => ({
    hour: first + offset,
    routine: routine ?? moving.shift(),
  }));
}

/** Where any of `others` wants one of these slots on one of its days, earliest hour first. */
export function clashesOf(
  placings: readonly RoutinePlacing[],
  others: readonly Routine[],
): RoutineClash[] {
  return placings.flatMap((own) =>
    others
      .filter(({ id, active }) => id !== own.id && active && own.active)
      .filter(({ hour, slot }) => hour === own.hour && slot === own.slot)
      .sort(byPrecedence)
      .map((other) => ({
        other,
        weekdays: other.weekdays.filter((day) => own.weekdays.includes(day)),
        otherWins: byPrecedence(other, own) < 0,
      }))
      .filter((clash) => clash.weekdays.length > 0),
  );
}
