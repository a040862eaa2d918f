import { daysBetween, shiftDate } from '@Core/calendar';
import { copyId } from '@Core/ids';
import type { PlanEntity } from '@Core/plan';
import { within, type Diary, type Writer } from '../database/Diary';
import { editRecord, seedRecord, type Unstamped } from '../database/edits';
import { readCycleBefore, readCyclePlan } from './cyclePlan';
import { startCycle } from './cycles';
import { deletePlanItem } from './planItems';

/** Nobody typed a copy, so what another phone has already done with its own copy beats it. */
async function writeCopy<E extends PlanEntity>(writer: Writer, entity: E, copy: Unstamped<E>) {
  const stored = await seedRecord(writer, entity, copy);
  if (stored.deleted) await editRecord(writer, entity, copy);
}

/** Starts the cycle with the last one's plan, on the same weekdays. Returns the new goals' ids. */
export function startWithLastGoals(diary: Diary): Promise<string[]> {
  return diary.write(async (writer) => {
    const cycle = await startCycle(within(writer));
    const last = await readCycleBefore(writer, cycle.weekStart);
    if (!last) return [];
    const { goals } = await readCyclePlan(writer, last);
    const days = daysBetween(last.weekStart, cycle.weekStart);
    const idOf = ({ id }: { id: string }) => copyId(cycle.id, id);
    const copyOf = (item: { id: string; title: string }) => ({
      id: idOf(item),
      title: item.title,
      deleted: false,
    });

    for (const goal of goals) {
      const { segmentId, target, order } = goal;
      const cycleId = cycle.id;
      await writeCopy(writer, 'Goal', { ...copyOf(goal), cycleId, segmentId, target, order });
      for (const action of goal.actions) {
        const goalId = idOf(goal);
        await writeCopy(writer, 'Action', { ...copyOf(action), goalId, order: action.order });
        for (const task of action.tasks) {
          const [actionId, date] = [idOf(action), shiftDate(task.date, days)];
          await writeCopy(writer, 'DailyTask', { ...copyOf(task), actionId, date, done: false });
        }
      }
    }
    return goals.map(idOf);
  });
}

/** Undoes `startWithLastGoals`. The cycle stays, since another phone may be planning in it. */
export function removeCopies(diary: Diary, goalIds: readonly string[]): Promise<void> {
  return diary.write(async (writer) => {
    for (const id of goalIds) await deletePlanItem(within(writer), 'Goal', id);
  });
}
