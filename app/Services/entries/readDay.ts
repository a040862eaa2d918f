import type { CalendarDate } from '@Core/calendar';
import { contentOf, slotAt, type DaySlots, type EntryDraft, type SlotState } from '@Core/day';
import { otherSegmentsOf } from '@Core/merge';
import { slotKey, type SlotPosition } from '@Core/slots';
import type { Reader } from '../database/Diary';
import { listDrafts } from '../database/drafts';
import { findDayTasks, listDayTasks, type DayTask } from '../planning/dayTasks';
import { readWithFills } from './routineFills';

export interface DayView {
  slots: DaySlots;
  /** The date's tasks, then any others that its entries link to. */
  tasks: DayTask[];
  unplacedTasks: DayTask[];
  /** The routines' fills on show differ from those stored. */
  awaitsFills: boolean;
}

async function selectIds({ sql }: Reader, query: string, among: string[]) {
  if (among.length === 0) return new Set<string>();
  return new Set((await sql.all<{ id: string }>(query, JSON.stringify(among))).map(({ id }) => id));
}

const REJECTED = `SELECT record_id AS id FROM outbox
  WHERE record_id IN (SELECT value FROM json_each(?)) AND rejection IS NOT NULL`;

// A cleared entry links to nothing, and an entry on any date places its task.
const PLACED = `SELECT data ->> 'taskId' AS id FROM records
  WHERE data ->> 'taskId' IS NOT NULL AND data ->> 'taskId' IN (SELECT value FROM json_each(?))`;

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

/** The tasks dated `date` that are in no slot. */
export async function readUnplaced(reader: Reader, date: CalendarDate, tasks: DayTask[]) {
  const dated = tasks.filter((task) => task.date === date);
  const placed = await selectIds(reader, PLACED, idsOf(dated));
  return dated.filter(({ id }) => !placed.has(id));
}

/** Everything that Day and the Slot editor show of a date. It writes nothing. */
export async function readDay(reader: Reader, date: CalendarDate): Promise<DayView> {
  const { entries, fills } = await readWithFills(reader, date);
  const drafts = await listDrafts<EntryDraft['values']>(reader, date);
  const rejected = await selectIds(reader, REJECTED, idsOf(entries));

  const slots: DaySlots = {};
  const show = (position: SlotPosition, part: Partial<SlotState>) =>
    void (slots[slotKey(position)] = { ...slotAt(slots, position), ...part });
  for (const record of entries) {
    const entry = record.deleted ? null : contentOf(record);
    show(record, { entry, otherTexts: record.otherTexts, rejected: rejected.has(record.id) });
    if (record.otherTexts.length > 0) show(record, { otherSegments: otherSegmentsOf(record) });
  }
  for (const fill of fills) show(fill, { entry: fill.content });
  for (const draft of drafts) show(draft.values, { draft });

  const dated = await listDayTasks(reader, date);
  const linkedElsewhere = entries.flatMap(({ taskId }) =>
    taskId && !idsOf(dated).includes(taskId) ? [taskId] : [],
  );
  return {
    slots,
    tasks: [...dated, ...(await findDayTasks(reader, linkedElsewhere))],
    unplacedTasks: await readUnplaced(reader, date, dated),
    awaitsFills: fills.length > 0,
  };
}
