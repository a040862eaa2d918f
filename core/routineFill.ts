import { calendarDateOf, weekdayOf, type CalendarDate } from './calendar';
import type { EntryContent } from './day';
import type { DiaryEntry, Routine } from './records';
import { routinesByPrecedence } from './routines';
import { slotKey, type SlotPosition } from './slots';

/** Browsing back invents no history: a routine starts on the local day it was made. */
export function existedOn(routine: Routine, date: CalendarDate): boolean {
  return calendarDateOf(new Date(routine.createdAt)) <= date;
}

interface DaySoFar {
  /** The date's records, tombstones included. */
  entries: readonly DiaryEntry[];
  drafts: readonly SlotPosition[];
  /** Routines that existed when the date was opened before. They have had their turn. */
  visited: ReadonlySet<string>;
}

/** The routines that still have a slot to fill on this date. */
export function dueFills(date: CalendarDate, routines: Routine[], day: DaySoFar): Routine[] {
  const taken = new Set([...day.entries, ...day.drafts].map(slotKey));
  // A fill from another phone counts as a visit, or a routine moved since would fill twice.
  const filled = new Set(day.entries.map((entry) => entry.fromRoutineId));
  const weekday = weekdayOf(date);

  return routinesByPrecedence(routines).filter((routine) => {
    if (!routine.weekdays.includes(weekday) || !existedOn(routine, date)) return false;
    if (taken.has(slotKey(routine))) return false;
    taken.add(slotKey(routine));
    return !day.visited.has(routine.id) && !filled.has(routine.id);
  });
}

export function fillContent({ id, text, segmentId }: Routine): EntryContent {
  return { text, segmentId, taskId: null, fromRoutineId: id };
}
