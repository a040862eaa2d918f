import { shiftDate, weekOf, type CalendarDate } from '@Core/calendar';
import type { LoggedDay } from '@Core/catchUp';
import { BLANK_SLOT } from '@Core/day';
import type { SlotsByDate } from '@Core/daySummary';
import { entriesShown } from '@Core/routineFill';
import { slotKey } from '@Core/slots';
import type { Reader } from '../database/Diary';
import { listRecords } from '../database/records';
import { routinesOn } from './routineFills';

// A routine's fill is left out: it says nothing of whether the user kept the diary that day.
const WRITTEN_BETWEEN = `records INDEXED BY records_by_scope
  WHERE entity = 'DiaryEntry' AND scope BETWEEN ? AND ?
    AND phrase IS NOT NULL AND data ->> 'fromRoutineId' IS NULL`;

/** The dates in this range that the user wrote in. */
export async function readWrittenDates({ sql }: Reader, from: CalendarDate, to: CalendarDate) {
  const query = `SELECT DISTINCT scope AS date FROM ${WRITTEN_BETWEEN}`;
  return (await sql.all<{ date: CalendarDate }>(query, from, to)).map(({ date }) => date);
}

export async function isDiaryEmpty({ sql }: Reader): Promise<boolean> {
  const query = `SELECT 1 FROM ${WRITTEN_BETWEEN} LIMIT 1`;
  return (await sql.all(query, '0000-01-01', '9999-12-31')).length === 0;
}

const RECENT_DAYS = 28;

/** When each day that the user wrote in began and ended, over the four weeks before `today`. */
export function readLoggedDays({ sql }: Reader, today: CalendarDate): Promise<LoggedDay[]> {
  return sql.all<LoggedDay>(
    `SELECT scope AS date, min(data ->> 'hour') AS first, max(data ->> 'hour') AS last
     FROM ${WRITTEN_BETWEEN} GROUP BY scope`,
    shiftDate(today, -RECENT_DAYS),
    shiftDate(today, -1),
  );
}

/** The entries of a week's seven days. Week reads them after every save, so it takes two queries. */
export async function readWeekSlots(reader: Reader, weekStart: CalendarDate): Promise<SlotsByDate> {
  const entries = await listRecords(reader, 'DiaryEntry', weekOf(weekStart));
  const routines = await routinesOn(reader, weekStart, entries);
  const days: SlotsByDate = {};
  for (const date of weekOf(weekStart)) {
    const own = entries.filter((entry) => entry.date === date);
    days[date] = Object.fromEntries(
      entriesShown(date, routines, own).map((entry) => [slotKey(entry), { ...BLANK_SLOT, entry }]),
    );
  }
  return days;
}
