import { sql } from 'kysely';
import * as z from 'zod/mini';
import type { Queries } from '../database/database';
import type { Entity, RecordTypes } from '@Core/entities';
import { actionSchema, cycleSchema, dailyTaskSchema, goalSchema } from '@Core/records';

const actionWithTasks = z.extend(actionSchema, { tasks: z.array(dailyTaskSchema) });
const goalWithActions = z.extend(goalSchema, { actions: z.array(actionWithTasks) });
export const goalsResponseSchema = z.object({
  cycles: z.array(z.extend(cycleSchema, { goals: z.array(goalWithActions) })),
});

async function liveRecords<E extends Entity>(queries: Queries, userId: string, entity: E) {
  const rows = await queries
    .selectFrom('record')
    .select('body')
    .where('userId', '=', userId)
    .where('entity', '=', entity as Entity)
    // Spelled out so that the index that leaves out entries is used.
    .where('entity', '<>', sql.lit('DiaryEntry'))
    .execute();
  return rows
    .map(({ body }) => JSON.parse(body) as RecordTypes[E])
    .filter(({ deleted }) => !deleted);
}

function childrenBy<R>(records: R[], parentOf: (record: R) => string) {
  const children = new Map<string, R[]>();
  for (const record of records) {
    children.set(parentOf(record), [...(children.get(parentOf(record)) ?? []), record]);
  }
  return (parent: { id: string }) => children.get(parent.id) ?? [];
}

const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;

/** A user's weeks, newest first, with their goals. What is under a deleted record is left out. */
export async function readGoals(
  queries: Queries,
  userId: string,
): Promise<z.infer<typeof goalsResponseSchema>> {
  const cycles = await liveRecords(queries, userId, 'Cycle');
  const goals = await liveRecords(queries, userId, 'Goal');
  const actions = await liveRecords(queries, userId, 'Action');
  const tasks = await liveRecords(queries, userId, 'DailyTask');
  cycles.sort((a, b) => b.weekStart.localeCompare(a.weekStart));
  tasks.sort((a, b) => a.date.localeCompare(b.date));

  const goalsOf = childrenBy(goals.sort(byOrder), (goal) => goal.cycleId);
  const actionsOf = childrenBy(actions.sort(byOrder), (action) => action.goalId);
  const tasksOf = childrenBy(tasks, (task) => task.actionId);
  return {
    cycles: cycles.map((cycle) => ({
      ...cycle,
      goals: goalsOf(cycle).map((goal) => ({
        ...goal,
        actions: actionsOf(goal).map((action) => ({ ...action, tasks: tasksOf(action) })),
      })),
    })),
  };
}
