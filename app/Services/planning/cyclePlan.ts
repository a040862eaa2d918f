import { weekOf } from '@Core/calendar';
import { arrangePlan, type PlannedGoal } from '@Core/plan';
import type { Cycle, Pulse, Reflection } from '@Core/records';
import type { Reader, Topic } from '../database/Diary';
import { listLive } from '../database/records';

/** A cycle with everything in it. */
export interface CyclePlan {
  cycle: Cycle;
  goals: PlannedGoal[];
  pulse?: Pulse;
  reflection?: Reflection;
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
  return { cycle, goals: arrangePlan(goals, actions, tasks), pulse, reflection };
}
