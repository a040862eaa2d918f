import type { Routine } from '@Core/records';
import {
  hoursThatFit,
  NEW_ROUTINE,
  routineBlocks,
  sortedWeekdays,
  spreadOver,
  type RoutineFields,
} from '@Core/routines';
import { stampEdit, type Stamp } from '@Core/stamps';
import type { Reader } from '../database/Diary';
import type { Writable } from '../database/formDrafts';
import { getRecords, listLive, listRecords } from '../database/records';
import { addVersion, firstVersion } from './routineVersions';

export function listRoutines(reader: Reader): Promise<Routine[]> {
  return listLive(reader, 'Routine');
}

/** Now, moved past any routine made in the same millisecond, which would tie with it. */
export function creationStamp(now: Date, routines: readonly Routine[]): Stamp {
  const taken = new Set(routines.map((routine) => routine.createdAt));
  let stamp = now.toISOString();
  while (taken.has(stamp)) stamp = stampEdit(now, stamp);
  return stamp;
}

/** The live routines among `ids`, with any hours that another phone has since added to their block. */
function blockMembers(routines: readonly Routine[], ids: readonly string[]): Routine[] {
  return routineBlocks(routines.filter(({ deleted }) => !deleted))
    .filter((block) => block.some(({ id }) => ids.includes(id)))
    .flat();
}

async function getRoutines(reader: Reader, ids: readonly string[]): Promise<Routine[]> {
  const found = await getRecords<Routine>(reader, [...ids]);
  return ids.flatMap((id) => found.get(id) ?? []);
}

/**
 * Changes the given fields of the block with these ids, or adds a block if there are none. A change
 * brings back a block that has been deleted. Returns the block's routines.
 */
export function saveRoutine(diary: Writable, changes: Partial<RoutineFields>, ...ids: string[]) {
  return diary.write(async (writer): Promise<Routine[]> => {
    const routines = await listRecords(writer, 'Routine');
    const live = blockMembers(routines, ids);
    const members = live.length > 0 ? live : await getRoutines(writer, ids);
    const [first] = members;
    if (first && Object.keys(changes).length === 0) return live;

    const { hour, hours, ...shared } = changes;
    if (shared.weekdays) shared.weekdays = sortedWeekdays(shared.weekdays);
    const model = first ?? { ...NEW_ROUTINE, createdAt: creationStamp(writer.now(), routines) };
    const start = hour ?? model.hour;
    const length = hoursThatFit(start, hours ?? members.length);
    const places =
      first && hour === undefined && hours === undefined
        ? members.map((routine) => ({ hour: routine.hour, routine }))
        : spreadOver({ hour: start, hours: length }, members);

    // A routine that grows gives the block its id, so that a date which skips it still does.
    const blockId = first?.blockId ?? (length > 1 ? (first?.id ?? writer.newId()) : undefined);

    const saved: Routine[] = [];
    for (const place of places) {
      const terms = { ...shared, blockId, hour: place.hour, deleted: false };
      saved.push(
        place.routine
          ? await addVersion(writer, place.routine, terms)
          : await firstVersion(writer, { ...model, ...terms }, model.createdAt),
      );
    }
    for (const routine of members.filter(({ id }) => !saved.some((kept) => kept.id === id))) {
      await addVersion(writer, routine, { deleted: true });
    }
    return saved;
  });
}

function setDeleted(diary: Writable, ids: readonly string[], deleted: boolean): Promise<void> {
  return diary.write(async (writer) => {
    for (const routine of await getRoutines(writer, ids)) {
      await addVersion(writer, routine, { deleted });
    }
  });
}

export const deleteRoutine = (diary: Writable, ...ids: string[]) => setDeleted(diary, ids, true);

export const restoreRoutine = (diary: Writable, ...ids: string[]) => setDeleted(diary, ids, false);
