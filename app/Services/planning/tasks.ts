import { mondayOf, type CalendarDate } from '@Core/calendar';
import type { SlotChange } from '@Core/slotChanges';
import { within, type Diary, type Reader, type Writer } from '../database/Diary';
import { findDayTasks, type DayTask } from './dayTasks';
import { changePlanItem } from './planItems';

export function setTaskDone(diary: Diary, taskId: string, done: boolean) {
  return changePlanItem(diary, 'DailyTask', taskId, { done });
}

const LINKS = `SELECT data ->> 'taskId' AS taskId, scope AS date FROM records
  WHERE data ->> 'taskId' IS NOT NULL AND data ->> 'taskId' IN (SELECT value FROM json_each(?))
    AND NOT data ->> 'deleted'`;

/** The tasks dated `date` that no entry of that date links to. For a done one, any date will do. */
export async function readUnplaced(reader: Reader, date: CalendarDate, tasks: DayTask[]) {
  const dated = tasks.filter((task) => task.date === date);
  if (dated.length === 0) return [];
  const ids = JSON.stringify(dated.map(({ id }) => id));
  const links = await reader.sql.all<{ taskId: string; date: CalendarDate }>(LINKS, ids);
  return dated.filter(
    ({ id, done }) => !links.some((link) => link.taskId === id && (done || link.date === date)),
  );
}

/** A task goes with its entry to another day of its open cycle, and Undo gives it its date back. */
export async function moveTasksWithEntries(writer: Writer, changes: readonly SlotChange[]) {
  for (const { address, entry } of changes) {
    if (!entry.content?.taskId || !entry.movedFrom || entry.movedFrom.date === address.date)
      continue;
    const [task] = await findDayTasks(writer, [entry.content.taskId]);
    const date = entry.isUndo ? entry.formerTaskDate : address.date;
    if (!task || task.readOnly || !date || mondayOf(date) !== mondayOf(task.date)) continue;
    // A date that the task has been given since the move stays.
    if (entry.isUndo && task.date !== entry.movedFrom.date) continue;
    await changePlanItem(within(writer), 'DailyTask', task.id, { date });
  }
}
