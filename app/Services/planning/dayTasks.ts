import type { CalendarDate } from '@Core/calendar';
import type { Entity, RecordTypes } from '@Core/entities';
import { arrangePlan, tasksOf } from '@Core/plan';
import type { DailyTask } from '@Core/records';
import type { Reader } from '../database/Diary';
import { listLive, selectData } from '../database/records';

export interface DayTask {
  id: string;
  title: string;
  date: CalendarDate;
  done: boolean;
  /** Its goal's segment. */
  segmentId: string | null;
  /** Its cycle is closed. */
  readOnly: boolean;
}

// The `+` keeps SQLite from walking all of the entity's rows in place of looking up the ids.
const BY_IDS =
  'SELECT data FROM records WHERE id IN (SELECT value FROM json_each(?)) AND +entity = ?';

async function findLive<E extends Entity>(reader: Reader, entity: E, ids: readonly string[]) {
  if (ids.length === 0) return [];
  const records = await selectData<RecordTypes[E]>(reader, BY_IDS, JSON.stringify(ids), entity);
  return records.filter((record) => !record.deleted);
}

async function describeTasks(reader: Reader, tasks: DailyTask[]): Promise<DayTask[]> {
  const actionIds = tasks.map((task) => task.actionId);
  const actions = await findLive(reader, 'Action', actionIds);
  const goalIds = actions.map((action) => action.goalId);
  const goals = await findLive(reader, 'Goal', goalIds);
  const cycleIds = goals.map((goal) => goal.cycleId);
  const cycles = await findLive(reader, 'Cycle', cycleIds);

  return arrangePlan(goals, actions, tasks).flatMap((goal) => {
    const cycle = cycles.find(({ id }) => id === goal.cycleId);
    if (!cycle) return [];
    const inherited = { segmentId: goal.segmentId, readOnly: cycle.status === 'closed' };
    return tasksOf([goal]).map(({ id, title, date, done }) => ({
      id,
      title,
      date,
      done,
      ...inherited,
    }));
  });
}

/** The date's tasks in Week's order, less those under a deleted goal or action. */
export async function listDayTasks(reader: Reader, date: CalendarDate): Promise<DayTask[]> {
  return describeTasks(reader, await listLive(reader, 'DailyTask', [date]));
}

/** As `listDayTasks`, for these ids whatever their date. */
export async function findDayTasks(reader: Reader, taskIds: readonly string[]): Promise<DayTask[]> {
  return describeTasks(reader, await findLive(reader, 'DailyTask', taskIds));
}
