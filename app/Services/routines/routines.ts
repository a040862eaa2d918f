import type { Routine } from '@Core/records';
import { routinesByTime } from '@Core/routines';
import { stampEdit, type Stamp } from '@Core/stamps';
import type { Diary, Reader } from '../database/Diary';
import { editRecord } from '../database/edits';
import { getRecord, listLive } from '../database/records';

export type RoutineFields = Pick<
  Routine,
  'text' | 'weekdays' | 'hour' | 'slot' | 'segmentId' | 'active'
>;

export async function listRoutines(reader: Reader): Promise<Routine[]> {
  return routinesByTime(await listLive(reader, 'Routine'));
}

/** Now, moved past any routine made in the same millisecond, which would tie with it. */
export function creationStamp(now: Date, routines: readonly Routine[]): Stamp {
  const taken = new Set(routines.map((routine) => routine.createdAt));
  let stamp = now.toISOString();
  while (taken.has(stamp)) stamp = stampEdit(now, stamp);
  return stamp;
}

/** Adds a routine, or changes the one with this id. That brings it back if it had been deleted. */
export function saveRoutine(diary: Diary, fields: RoutineFields, id?: string): Promise<Routine> {
  return diary.write(async (writer) => {
    const stored = id ? await getRecord(writer, 'Routine', id) : undefined;
    return editRecord(writer, 'Routine', {
      ...fields,
      weekdays: [...new Set(fields.weekdays)].sort((a, b) => a - b),
      id: id ?? writer.newId(),
      userId: writer.userId,
      createdAt: stored?.createdAt ?? creationStamp(writer.now(), await listRoutines(writer)),
      deleted: false,
    });
  });
}

export function deleteRoutine(diary: Diary, id: string): Promise<void> {
  return diary.write(async (writer) => {
    const stored = await getRecord(writer, 'Routine', id);
    if (stored && !stored.deleted)
      await editRecord(writer, 'Routine', { ...stored, deleted: true });
  });
}
