import { shiftDate, type CalendarDate } from '@Core/calendar';
import type { EntryContent } from '@Core/entryContent';
import type { Routine } from '@Core/records';
import { fillChanges } from '@Core/routineFill';
import type { SlotAddress } from '@Core/slots';
import type { Diary, Reader, Writer } from '../database/Diary';
import { refillEntry } from '../database/edits';
import { getRecord, listRecords, selectData } from '../database/records';
import { entryFields } from './entryFields';

// A routine's scope is empty until it is deleted, and then says when.
const ROUTINES_SINCE = `SELECT data FROM records WHERE id IN (
  SELECT id FROM records WHERE entity = 'Routine' AND scope = ''
  UNION ALL SELECT id FROM records WHERE entity = 'Routine' AND scope >= ?
  UNION ALL SELECT value FROM json_each(?)) AND +entity = 'Routine'`;

/** The routines that had not been deleted by this date, and any whose fills these entries hold. */
export function routinesOn(
  reader: Reader,
  date: CalendarDate,
  entries: readonly EntryContent[] = [],
) {
  const named = entries.flatMap(({ fromRoutineId }) => fromRoutineId ?? []);
  // Stamps are in UTC, where a local date can begin the day before.
  return selectData<Routine>(reader, ROUTINES_SINCE, shiftDate(date, -1), JSON.stringify(named));
}

/** A date's records, and how its routines would change them. */
export async function readWithFills(reader: Reader, date: CalendarDate) {
  const entries = await listRecords(reader, 'DiaryEntry', [date]);
  return { entries, fills: fillChanges(date, await routinesOn(reader, date, entries), entries) };
}

/** Stores a fill in place of the slot's record. Null withdraws one. */
export async function storeFill(writer: Writer, address: SlotAddress, fill: EntryContent | null) {
  const fields = entryFields(writer.userId, address, fill);
  const stored = await getRecord(writer, 'DiaryEntry', fields.id);
  return refillEntry(writer, stored, { ...fields, filledBy: fields.fromRoutineId });
}

/** Stores the fills of a date that has been opened. Call it for today and earlier only. */
export function storeFills(diary: Diary, date: CalendarDate): Promise<void> {
  return diary.writeQuietly(async (writer) => {
    for (const fill of (await readWithFills(writer, date)).fills) {
      await storeFill(writer, { ...fill, date }, fill.content);
    }
  });
}
