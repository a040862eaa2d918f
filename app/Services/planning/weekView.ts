import type { CalendarDate } from '@Core/calendar';
import type { CycleStanding } from '@Core/cycles';
import type { Reader } from '../database/Diary';
import { listLive } from '../database/records';
import { readCycleBefore, readCyclePlan, type CyclePlan } from './cyclePlan';
import { readStanding } from './cycles';
import { readOrphans, type Orphans } from './orphans';

/** What the cycle before a week hands on to it. */
export interface LastCycle {
  weekStart: CalendarDate;
  goalCount: number;
  /** Its reflection's answer to what should change. */
  change?: string;
}

export interface WeekView extends CycleStanding {
  weekStart: CalendarDate;
  /** Missing where the week has no cycle. */
  plan?: CyclePlan;
  last?: LastCycle;
  orphans: Orphans[];
}

async function readLastCycle(reader: Reader, week: CalendarDate): Promise<LastCycle | undefined> {
  const cycle = await readCycleBefore(reader, week);
  if (!cycle) return undefined;
  const goals = await listLive(reader, 'Goal', [cycle.id]);
  const [reflection] = await listLive(reader, 'Reflection', [cycle.id]);
  return { weekStart: cycle.weekStart, goalCount: goals.length, change: reflection?.change };
}

/** Reads the chosen week, or else the current one, and nothing that grows with the diary. */
export async function readWeekView(
  reader: Reader,
  today: CalendarDate,
  chosenWeek?: CalendarDate,
): Promise<WeekView> {
  const standing = await readStanding(reader, today);
  const weekStart = chosenWeek ?? standing.currentWeek;
  const [cycle] = await listLive(reader, 'Cycle', [weekStart]);
  return {
    ...standing,
    weekStart,
    plan: cycle && (await readCyclePlan(reader, cycle)),
    last: await readLastCycle(reader, weekStart),
    orphans: cycle?.status === 'open' ? await readOrphans(reader, cycle) : [],
  };
}
