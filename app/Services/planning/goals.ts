import { nextOrder } from '@Core/plan';
import type { Action, Goal } from '@Core/records';
import type { Diary } from '../database/Diary';
import { listRecords } from '../database/records';
import { changePlanItem, writePlanItem } from './planItems';

export type GoalFields = Pick<Goal, 'title' | 'segmentId' | 'target'>;
export type ActionFields = Pick<Action, 'title'>;

export function addGoal(diary: Diary, cycleId: string, fields: GoalFields): Promise<Goal> {
  return diary.write(async (writer) => {
    const order = nextOrder(await listRecords(writer, 'Goal', [cycleId]));
    const goal = { ...fields, id: writer.newId(), cycleId, order, deleted: false };
    return writePlanItem(writer, 'Goal', goal);
  });
}

export function editGoal(diary: Diary, goalId: string, changes: Partial<GoalFields>) {
  return changePlanItem(diary, 'Goal', goalId, changes);
}

export function addAction(diary: Diary, goalId: string, fields: ActionFields): Promise<Action> {
  return diary.write(async (writer) => {
    const order = nextOrder(await listRecords(writer, 'Action', [goalId]));
    const action = { ...fields, id: writer.newId(), goalId, order, deleted: false };
    return writePlanItem(writer, 'Action', action);
  });
}

export function editAction(diary: Diary, actionId: string, changes: Partial<ActionFields>) {
  return changePlanItem(diary, 'Action', actionId, changes);
}
