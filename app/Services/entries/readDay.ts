import type { CalendarDate } from '@Core/calendar';
import { slotAt, slotStateOf, type DaySlots, type SlotState } from '@Core/day';
import { slotKey, type SlotPosition } from '@Core/slots';
import type { Reader } from '../database/Diary';
import { findDayTasks, listDayTasks, type DayTask } from '../planning/dayTasks';
import { readUnplaced } from '../planning/tasks';
import { readWithFills } from './routineFills';

export interface DayView {
  slots: DaySlots;
  /** The date's tasks, then any others that its entries link to. */
  tasks: DayTask[];
  unplacedTasks: DayTask[];
  /** The routines' fills on show differ from those stored. */
  awaitsFills: boolean;
}

const REJECTED = `SELECT record_id AS id FROM outbox
  WHERE record_id IN (SELECT value FROM json_each(?)) AND rejection IS NOT NULL`;

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

async function rejectedAmong({ sql }: Reader, ids: string[]) {
  if (ids.length === 0) return new Set<string>();
  return new Set(idsOf(await sql.all<{ id: string }>(REJECTED, JSON.stringify(ids))));
}

/** Everything that Day and the Slot editor show of a date. It writes nothing. */
export async function readDay(reader: Reader, date: CalendarDate): Promise<DayView> {
  const { entries, fills } = await readWithFills(reader, date);
  const rejected = await rejectedAmong(reader, idsOf(entries));

  const slots: DaySlots = {};
  const show = (position: SlotPosition, part: Partial<SlotState>) =>
    void (slots[slotKey(position)] = { ...slotAt(slots, position), ...part });
  for (const record of entries) {
    show(record, { ...slotStateOf(record), rejected: rejected.has(record.id) });
  }
  for (const { content, ...at } of fills)
    show(at, { entry: content, entryKey: content?.fromRoutineId });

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
