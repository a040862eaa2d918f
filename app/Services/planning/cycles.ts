import { calendarDateOf, mondayOf, shiftDate, type CalendarDate } from '@Core/calendar';
import { cycleStanding, isOverdue, type CycleStanding } from '@Core/cycles';
import { cycleId } from '@Core/ids';
import type { Cycle } from '@Core/records';
import type { Diary, Reader, Writer } from '../database/Diary';
import { editRecord, seedRecord } from '../database/edits';
import type { Writable } from '../database/formDrafts';
import { listLive, selectData } from '../database/records';
import { refuse, requireOpenCycle } from './guards';

const EARLIEST_OPEN = `SELECT data FROM records INDEXED BY open_cycles
  WHERE entity = 'Cycle' AND data ->> 'status' = 'open' AND NOT data ->> 'deleted'
  ORDER BY scope LIMIT 1`;

export async function readStanding(reader: Reader, today: CalendarDate): Promise<CycleStanding> {
  const thisWeek = mondayOf(today);
  const open = await selectData<Cycle>(reader, EARLIEST_OPEN);
  const near = await listLive(reader, 'Cycle', [thisWeek, shiftDate(thisWeek, 7)]);
  return cycleStanding([...open, ...near], today);
}

/** Starts this week's cycle, or tomorrow's on a Sunday whose own is closed. Safe to repeat. */
export function startCycle(diary: Writable): Promise<Cycle> {
  return diary.write(async (writer) => {
    const today = calendarDateOf(writer.now());
    const { startableWeek, currentWeek } = await readStanding(writer, today);
    const weekStart = startableWeek ?? currentWeek;
    if (weekStart < mondayOf(today)) refuse('unfinished');
    const { userId } = writer;
    const cycle = await seedRecord(writer, 'Cycle', {
      id: cycleId(userId, weekStart),
      userId,
      weekStart,
      status: 'open',
      deleted: false,
    });
    return cycle.status === 'open' ? cycle : refuse('closed');
  });
}

export function closeCycle(writer: Writer, cycle: Cycle): Promise<Cycle> {
  return editRecord(writer, 'Cycle', { ...cycle, status: 'closed' });
}

export function skipReflection(diary: Diary, id: string): Promise<Cycle> {
  return diary.write(async (writer) => {
    const cycle = await requireOpenCycle(writer, id);
    if (!isOverdue(cycle, calendarDateOf(writer.now()))) refuse('skipEarly');
    return closeCycle(writer, cycle);
  });
}
