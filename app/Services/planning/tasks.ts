import type { Diary } from '../database/Diary';
import { changePlanItem } from './planItems';

export function setTaskDone(diary: Diary, taskId: string, done: boolean) {
  return changePlanItem(diary, 'DailyTask', taskId, { done });
}
