import { mondayOf, type CalendarDate } from '@Core/calendar';
import type { CycleStanding } from '@Core/cycles';
import type { Reader } from '../database/Diary';
import { listLive } from '../database/records';
import { readCyclePlan, type CyclePlan } from './cyclePlan';
import { readStanding } from './cycles';

export interface WeekView extends CycleStanding {
  weekStart: CalendarDate;
  /** Missing where the week has no cycle. */
  plan?: CyclePlan;
  /** The nearest weeks worth a look: those with a cycle, and this one. */
  previousWeek?: CalendarDate;
  nextWeek?: CalendarDate;
}

const NEIGHBOURS = `
  SELECT max(scope) AS week FROM records WHERE entity = 'Cycle' AND scope < ?
  UNION ALL SELECT min(scope) FROM records WHERE entity = 'Cycle' AND scope > ?`;

/** Reads the chosen week, or else the current one, and nothing that grows with the diary. */
export async function readWeekView(
  reader: Reader,
  today: CalendarDate,
  chosenWeek?: CalendarDate,
): Promise<WeekView> {
  const standing = await readStanding(reader, today);
  const weekStart = chosenWeek ?? standing.currentWeek;
  const [cycle] = await listLive(reader, 'Cycle', [weekStart]);
  const rows = await reader.sql.all<{ week: CalendarDate | null }>(
    NEIGHBOURS,
    weekStart,
    weekStart,
  );
  const stops = [mondayOf(today), ...rows.flatMap(({ week }) => week ?? [])].sort();
  return {
    ...standing,
    weekStart,
    plan: cycle && (await readCyclePlan(reader, cycle)),
    previousWeek: stops.filter((week) => week < weekStart).at(-1),
    nextWeek: stops.find((week) => week > weekStart),
  };
}
