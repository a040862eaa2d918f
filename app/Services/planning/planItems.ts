import { weekOf, type CalendarDate } from '@Core/calendar';
import { isInCycle } from '@Core/cycles';
import type { RecordTypes } from '@Core/entities';
import {
  keysOf,
  nextOrder,
  parentIdOf,
  PARENTS,
  type PlanEntity,
  type PlanItemKey,
} from '@Core/plan';
import type { Reader, Writer } from '../database/Diary';
import { editRecord, patchRecord, type Unstamped } from '../database/edits';
import type { Writable } from '../database/formDrafts';
import { getRecord, listLive, listRecords } from '../database/records';
import { refuse, requireLive, requireOpenCycleOver } from './guards';

type PlanItem = Unstamped<'Goal'> | Unstamped<'Action'> | Unstamped<'DailyTask'>;

/** Every write of a goal, action or task passes here, so that none escapes the cycle's rules. */
async function writePlanItem<E extends PlanEntity>(
  writer: Writer,
  entity: E,
  item: PlanItem,
): Promise<RecordTypes[E]> {
  const cycle = await requireOpenCycleOver(writer, entity, parentIdOf(item));
  if ('date' in item && !isInCycle(cycle, item.date)) refuse('outsideWeek');
  return editRecord(writer, entity, item as unknown as Unstamped<E>);
}

/** A goal or action goes after its siblings. Tasks are listed by date. */
export function addPlanItem<E extends PlanEntity>(
  diary: Writable,
  entity: E,
  parentId: string,
  fields: Partial<RecordTypes[E]>,
) {
  return diary.write(async (writer) => {
    const item = {
      ...fields,
      ...(entity === 'DailyTask'
        ? { done: false }
        : { order: nextOrder(await listRecords<'Goal' | 'Action'>(writer, entity, [parentId])) }),
      [PARENTS[entity].field]: parentId,
      id: writer.newId(),
      deleted: false,
    };
    return writePlanItem(writer, entity, item as unknown as PlanItem);
  });
}

/** Lays `changes` over the record as it is stored now, so that what was pulled meanwhile stays. */
export function changePlanItem<E extends PlanEntity>(
  diary: Writable,
  entity: E,
  id: string,
  changes: Partial<RecordTypes[E]>,
): Promise<RecordTypes[E]> {
  return diary.write(async (writer) => {
    const stored = await requireLive(writer, entity, id);
    const changed = { ...stored, ...changes };
    // A fresh stamp on an unchanged record would beat another phone's real edit.
    if (JSON.stringify(changed) === JSON.stringify(stored)) return stored;
    return writePlanItem(writer, entity, changed);
  });
}

/** The live actions and tasks under a goal or an action. */
export async function listUnder(reader: Reader, weekStart: CalendarDate, id: string) {
  const actions = await listRecords(reader, 'Action', [id]);
  const parents = [id, ...actions.map((action) => action.id)];
  const tasks = await listLive(reader, 'DailyTask', weekOf(weekStart));
  return {
    actions: actions.filter(({ deleted }) => !deleted),
    tasks: tasks.filter(({ actionId }) => parents.includes(actionId)),
  };
}

/**
 * Deletes an item and all that this phone has under it, and returns them, parents first. Whatever
 * turns up live under it later was therefore added on another phone: see `readOrphans`.
 */
export function deletePlanItem(diary: Writable, entity: PlanEntity, id: string) {
  return diary.write(async (writer) => {
    const item = (await getRecord(writer, entity, id)) ?? refuse('gone');
    const { weekStart } = await requireOpenCycleOver(writer, entity, parentIdOf(item));
    const { actions, tasks } = await listUnder(writer, weekStart, id);
    const keys = [{ entity, id }, ...keysOf('Action', actions), ...keysOf('DailyTask', tasks)];
    for (const key of keys) await patchRecord(writer, key.entity, key.id, { deleted: true });
    return keys;
  });
}

/** Brings back deleted items, which must be given parents first. */
export function restorePlanItems(diary: Writable, keys: readonly PlanItemKey[]): Promise<void> {
  return diary.write(async (writer) => {
    for (const { entity, id } of keys) {
      const item = (await getRecord(writer, entity, id)) ?? refuse('gone');
      await writePlanItem(writer, entity, { ...item, deleted: false });
    }
  });
}
