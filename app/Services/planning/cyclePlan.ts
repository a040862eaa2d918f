import { weekOf, type CalendarDate } from '@Core/calendar';
import { pulseId, reflectionId } from '@Core/ids';
import { arrangePlan, type PlannedGoal } from '@Core/plan';
import type { Cycle, Pulse, Reflection } from '@Core/records';
import type { Reader, Topic } from '../database/Diary';
import { listDraftPlaces } from '../database/drafts';
import { listLive, selectData } from '../database/records';

/** A cycle with everything in it. */
export interface CyclePlan {
  cycle: Cycle;
  goals: PlannedGoal[];
  pulse?: Pulse;
  reflection?: Reflection;
  /** Which of those two has a draft on this phone. */
  drafted: { pulse: boolean; reflection: boolean };
}

export const PLANNING_TOPICS: readonly Topic[] = [
  'Cycle',
  'Goal',
  'Action',
  'DailyTask',
  'Pulse',
  'Reflection',
  'Drafts',
];

export async function readCyclePlan(reader: Reader, cycle: Cycle): Promise<CyclePlan> {
  const goals = await listLive(reader, 'Goal', [cycle.id]);
  const goalIds = goals.map(({ id }) => id);
  const actions = await listLive(reader, 'Action', goalIds);
  const tasks = await listLive(reader, 'DailyTask', weekOf(cycle.weekStart));
  const [pulse] = await listLive(reader, 'Pulse', [cycle.id]);
  const [reflection] = await listLive(reader, 'Reflection', [cycle.id]);
  const drafts = (await listDraftPlaces(reader)).map(({ id }) => id);
  const drafted = {
    pulse: drafts.includes(pulseId(cycle.id)),
    reflection: drafts.includes(reflectionId(cycle.id)),
  };
  return { cycle, goals: arrangePlan(goals, actions, tasks), pulse, reflection, drafted };
}

const LAST_BEFORE = `SELECT data FROM records
  WHERE entity = 'Cycle' AND scope < ? AND NOT data ->> 'deleted' ORDER BY scope DESC LIMIT 1`;

/** The last cycle before this week, however many weeks without one lie between. */
export async function readCycleBefore(reader: Reader, weekStart: CalendarDate) {
  return (await selectData<Cycle>(reader, LAST_BEFORE, weekStart)).at(0);
}
