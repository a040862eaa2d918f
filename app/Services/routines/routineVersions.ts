import isEqual from 'fast-deep-equal';
import { ROUTINE_VERSIONS } from '@Core/limits';
import type { Routine } from '@Core/records';
import {
  firstHourAffected,
  historyOf,
  TERMS,
  termsOf,
  type RoutineTerms,
} from '@Core/routineHistory';
import { stampEdit, type Stamp } from '@Core/stamps';
import type { Writer } from '../database/Diary';
import { editOver } from '../database/edits';

/** Adds a routine. An hour added to a block takes the block's `createdAt`, and so its rank. */
export function firstVersion(writer: Writer, fields: RoutineTerms, createdAt: Stamp) {
  const terms = termsOf(fields);
  const at = stampEdit(writer.now());
  const history = [{ at, from: firstHourAffected(writer.now(), createdAt), ...terms }];
  const routine = { ...terms, id: writer.newId(), userId: writer.userId, createdAt, history };
  return editOver(writer, 'Routine', undefined, routine, { at });
}

/** Changes a routine, and records from which hour. It writes nothing if nothing differs. */
export async function addVersion(writer: Writer, stored: Routine, changes: Partial<RoutineTerms>) {
  const terms = termsOf({ ...stored, ...changes });
  const changed = TERMS.filter((term) => !isEqual(terms[term], stored[term]));
  if (changed.length === 0) return stored;

  const at = stampEdit(writer.now(), stored.updatedAt);
  const from = firstHourAffected(writer.now(), stored.createdAt);
  const history = [...historyOf(stored), { at, from, changed, ...terms }].slice(-ROUTINE_VERSIONS);
  return editOver(writer, 'Routine', stored, { ...terms, history }, { at });
}
