import isEqual from 'fast-deep-equal';
import { daysBetween, shiftDate, type CalendarDate } from '@Core/calendar';
import { ROUTINE_VERSIONS } from '@Core/limits';
import type { Routine } from '@Core/records';
import {
  datesAtRisk,
  firstHourAffected,
  historyOf,
  TERMS,
  termsOf,
  type RoutineTerms,
} from '@Core/routineHistory';
import { stampEdit, type Stamp } from '@Core/stamps';
import type { Writer } from '../database/Diary';
import { editOver } from '../database/edits';
import { storeFillsOf } from '../entries/routineFills';

/** Bounds one edit's work. The edits left before a version is dropped still cover ten years. */
const DATES_STORED_PER_EDIT = 250;

/** Adds a routine. An hour added to a run takes the run's `createdAt`, and so its rank. */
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
  const storedUntil = await storeFillsAtRisk(writer, stored);
  return editOver(writer, 'Routine', stored, { ...terms, history, storedUntil }, { at });
}

/** Stores what the oldest versions give days that nobody opened, and returns the last such date. */
async function storeFillsAtRisk(
  writer: Writer,
  routine: Routine,
): Promise<CalendarDate | undefined> {
  const atRisk = datesAtRisk(routine);
  if (!atRisk) return undefined;
  const length = Math.min(daysBetween(atRisk.first, atRisk.last) + 1, DATES_STORED_PER_EDIT);
  const dates = Array.from({ length }, (_, offset) => shiftDate(atRisk.first, offset));
  await storeFillsOf(writer, routine.id, dates);
  return dates.at(-1);
}
