import type { CalendarDate } from '@Core/calendar';
import type { EntryDraft } from '@Core/day';
import { dueFills, existedOn, fillContent } from '@Core/routineFill';
import type { Diary, Reader } from '../database/Diary';
import { listDrafts } from '../database/drafts';
import { seedRecord } from '../database/edits';
import { listLive, listRecords } from '../database/records';
import { entryFields } from './changeSlots';

async function visitedRoutines({ sql }: Reader, date: CalendarDate) {
  const query = 'SELECT routine_id AS id FROM routine_visits WHERE date = ?';
  return new Set((await sql.all<{ id: string }>(query, date)).map(({ id }) => id));
}

/** A date's records and drafts, with what its routines would add. */
export async function readWithFills(reader: Reader, date: CalendarDate) {
  const entries = await listRecords(reader, 'DiaryEntry', [date]);
  const drafts = await listDrafts<EntryDraft['values']>(reader, date);
  const routines = (await listLive(reader, 'Routine')).filter((one) => existedOn(one, date));
  const visited = routines.length > 0 ? await visitedRoutines(reader, date) : new Set<string>();
  const draftSlots = drafts.map(({ values }) => values);
  return {
    entries,
    drafts,
    fills: dueFills(date, routines, { entries, drafts: draftSlots, visited }),
    unvisited: routines.filter(({ id }) => !visited.has(id)),
  };
}

/** Stores the fills of a date that has been opened. Call it for today and earlier only. */
export function storeFills(diary: Diary, date: CalendarDate): Promise<void> {
  return diary.write(async (writer) => {
    const { fills, unvisited } = await readWithFills(writer, date);
    for (const routine of fills) {
      const fields = entryFields(writer.userId, { ...routine, date }, fillContent(routine));
      await seedRecord(writer, 'DiaryEntry', fields);
    }
    for (const { id } of unvisited) {
      await writer.sql.run('INSERT INTO routine_visits (date, routine_id) VALUES (?, ?)', date, id);
      writer.touch('DiaryEntry', date);
    }
  });
}
