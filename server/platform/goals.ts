import { sql } from 'kysely';
import * as z from 'zod/mini';
import type { Entity, RecordTypes } from '@Core/entities';
import { arrangePlan, childrenBy } from '@Core/plan';
import { actionSchema, cycleSchema, dailyTaskSchema, goalSchema } from '@Core/records';
import type { Queries } from '../database/database';
import { recordsOf } from '../sync/findRecords';

const actionWithTasks = z.extend(actionSchema, { tasks: z.array(dailyTaskSchema) });
const goalWithActions = z.extend(goalSchema, { actions: z.array(actionWithTasks) });
export const goalsResponseSchema = z.object({
  cycles: z.array(z.extend(cycleSchema, { goals: z.array(goalWithActions) })),
});

async function liveRecords<E extends Entity>(queries: Queries, userId: string, entity: E) {
  const rows = await recordsOf(queries, userId)
    .where('entity', '=', entity as Entity)
    // Spelled out so that the index that leaves out entries is used.
    .where('entity', '<>', sql.lit('DiaryEntry'))
    .execute();
  // `sync` holds the stamps of single fields, which only phones need.
  return rows
    .map(({ body }) => ({ ...JSON.parse(body), sync: undefined }) as RecordTypes[E])
    .filter(({ deleted }) => !deleted);
}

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

  const goalsOf = childrenBy(arrangePlan(goals, actions, tasks), (goal) => goal.cycleId);
  return { cycles: cycles.map((cycle) => ({ ...cycle, goals: goalsOf(cycle) })) };
}
