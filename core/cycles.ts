import { mondayOf, shiftDate, weekdayOf, type CalendarDate, type LocalTime } from './calendar';
import type { Cycle } from './records';

export type CycleState = Pick<Cycle, 'weekStart' | 'status'>;

const REFLECTION_HOUR = 12;

const wednesdayOf = ({ weekStart }: CycleState) => shiftDate(weekStart, 2);
const sundayOf = ({ weekStart }: CycleState) => shiftDate(weekStart, 6);

export function isInCycle(cycle: CycleState, date: CalendarDate): boolean {
  return mondayOf(date) === cycle.weekStart;
}

export type PulseStage = 'early' | 'due' | 'late' | 'missed' | 'editable' | 'closed';

export function pulseStage(cycle: CycleState, submitted: boolean, today: CalendarDate): PulseStage {
  if (cycle.status === 'closed') return 'closed';
  if (submitted) return 'editable';
  if (today < wednesdayOf(cycle)) return 'early';
  if (today === wednesdayOf(cycle)) return 'due';
  return today <= sundayOf(cycle) ? 'late' : 'missed';
}

export function acceptsPulse(stage: PulseStage): stage is 'due' | 'late' | 'editable' {
  return stage === 'due' || stage === 'late' || stage === 'editable';
}

/** The week has passed and the cycle is still open, so its reflection may be skipped. */
export function isOverdue(cycle: CycleState, today: CalendarDate): boolean {
  return cycle.status === 'open' && today > sundayOf(cycle);
}

export function acceptsReflection(cycle: CycleState, { today, hour }: LocalTime): boolean {
  const sundayAfternoon = today === sundayOf(cycle) && hour >= REFLECTION_HOUR;
  return isOverdue(cycle, today) || (cycle.status === 'open' && sundayAfternoon);
}

export function completionPct(tasks: readonly { done: boolean }[]): number {
  const done = tasks.filter((task) => task.done).length;
  return tasks.length === 0 ? 0 : Math.round((100 * done) / tasks.length);
}

export interface CycleStanding {
  /** The week to work in now. It may have no cycle yet. */
  currentWeek: CalendarDate;
  /** The week whose cycle may be started now, if any. */
  startableWeek?: CalendarDate;
}

/** `cycles` must hold the earliest open cycle, this week's and next week's, where they exist. */
export function cycleStanding(cycles: readonly CycleState[], today: CalendarDate): CycleStanding {
  const thisWeek = mondayOf(today);
  const nextWeek = shiftDate(thisWeek, 7);
  const started = (week: CalendarDate) => cycles.some(({ weekStart }) => weekStart === week);
  const [unfinished] = cycles
    .filter(({ status, weekStart }) => status === 'open' && weekStart <= thisWeek)
    .map(({ weekStart }) => weekStart)
    .sort();

  if (unfinished) return { currentWeek: unfinished };
  if (!started(thisWeek)) return { currentWeek: thisWeek, startableWeek: thisWeek };
  if (started(nextWeek)) return { currentWeek: nextWeek };
  return { currentWeek: thisWeek, startableWeek: weekdayOf(today) === 7 ? nextWeek : undefined };
}
