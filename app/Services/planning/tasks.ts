import type { DailyTask } from '@Core/records';
import type { Diary } from '../database/Diary';
import { changePlanItem, writePlanItem } from './planItems';

export type TaskFields = Pick<DailyTask, 'title' | 'date'>;

export function addTask(diary: Diary, actionId: string, fields: TaskFields): Promise<DailyTask> {
  return diary.write((writer) => {
    const task = { ...fields, id: writer.newId(), actionId, done: false, deleted: false };
    return writePlanItem(writer, 'DailyTask', task);
  });
}

export function editTask(diary: Diary, taskId: string, changes: Partial<TaskFields>) {
  return changePlanItem(diary, 'DailyTask', taskId, changes);
}

export function setTaskDone(diary: Diary, taskId: string, done: boolean) {
  return changePlanItem(diary, 'DailyTask', taskId, { done });
}
