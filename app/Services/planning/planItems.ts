import { isInCycle } from '@Core/cycles';
import type { RecordTypes } from '@Core/entities';
import { nextOrder, parentIdOf, PARENTS, type PlanEntity } from '@Core/plan';
import type { Writer } from '../database/Diary';
import { editRecord, type Unstamped } from '../database/edits';
import type { Writable } from '../database/formDrafts';
import { getRecord, listRecords } from '../database/records';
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

function setDeleted(diary: Writable, entity: PlanEntity, id: string, deleted: boolean) {
  return diary.write(async (writer) => {
    const stored = (await getRecord(writer, entity, id)) ?? refuse('gone');
    if (stored.deleted !== deleted) await writePlanItem(writer, entity, { ...stored, deleted });
  });
}

/** What is under the item is only hidden, and returns if the item is restored. */
export const deletePlanItem = (diary: Writable, entity: PlanEntity, id: string) =>
  setDeleted(diary, entity, id, true);

export const restorePlanItem = (diary: Writable, entity: PlanEntity, id: string) =>
  setDeleted(diary, entity, id, false);
