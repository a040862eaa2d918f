import type { CalendarDate } from '@Core/calendar';
import type { CycleStanding } from '@Core/cycles';
import type { Reader } from '../database/Diary';
import { listLive } from '../database/records';
import { readCyclePlan, readPlanBefore, type CyclePlan } from './cyclePlan';
import { readStanding } from './cycles';
import { readOrphans, type Orphans } from './orphans';

export interface WeekView extends CycleStanding {
  weekStart: CalendarDate;
  /** Missing where the week has no cycle. */
  plan?: CyclePlan;
  planBefore?: CyclePlan;
  orphans: Orphans[];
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
    planBefore: await readPlanBefore(reader, weekStart),
    orphans: cycle?.status === 'open' ? await readOrphans(reader, cycle) : [],
  };
}
