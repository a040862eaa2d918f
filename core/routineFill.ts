import { shiftDate, weekdayOf, type CalendarDate } from './calendar';
import { NO_CONTENT, type EntryContent } from './entryContent';
import { isAutomatic } from './merge';
import { lastChangeOf, notesOf } from './merge/notes';
import type { DiaryEntry, Routine } from './records';
import { periodAt, periodsOf, routineAsOf } from './routineHistory';
import { byPrecedence } from './routines';
import { slotKey, type SlotAddress, type SlotPosition } from './slots';
import { areAlike } from './spans';
import { AUTOMATIC_STAMP } from './stamps';

interface Fill extends SlotPosition, Pick<Routine, 'blockId'> {
  content: EntryContent;
}

/** A slot whose record is not what the routines give it. Null content withdraws a stored fill. */
export interface FillChange extends SlotPosition {
  content: EntryContent | null;
}

const hoursEverHeld = (routine: Routine) => new Set(periodsOf(routine).map(({ hour }) => hour));

/** Where a routine would go on a date, earliest first. The day of a move can have two places. */
export function placesOn(date: CalendarDate, routine: Routine): Fill[] {
  return [...hoursEverHeld(routine)]
    .sort((a, b) => a - b)
    .flatMap((hour) => {
      const period = periodAt(routine, date, hour);
      if (period?.hour !== hour || !period.active || period.deleted) return [];
      if (!period.weekdays.includes(weekdayOf(date))) return [];
      const { slot, text, segmentId, blockId } = period;
      const content = { ...NO_CONTENT, text, segmentId, fromRoutineId: routine.id };
      return { hour, slot, blockId, content };
    });
}

/** The latest dates up to `last` that a routine may fill with a wanted text, at most `count`. */
export function datesDue(
  routine: Routine,
  isWanted: (text: string) => boolean,
  last: CalendarDate,
  count: number,
): CalendarDate[] {
  const dates = new Set<CalendarDate>();
  let end = last;
  for (const { start, text, weekdays, active, deleted } of [...periodsOf(routine)].reverse()) {
    const first = start.slice(0, 10);
    if (active && !deleted && isWanted(text)) {
      for (let date = end; date >= first && dates.size < count; date = shiftDate(date, -1)) {
        if (weekdays.includes(weekdayOf(date))) dates.add(date);
      }
    }
    if (first < end) end = first;
  }
  return [...dates];
}

/** What the routines would put in this slot on an empty day. */
export function fillFor(address: SlotAddress, routines: readonly Routine[]) {
  return routines
    .filter((routine) => hoursEverHeld(routine).has(address.hour))
    .sort(byPrecedence)
    .flatMap((routine) => placesOn(address.date, routine))
    .find((fill) => slotKey(fill) === slotKey(address))?.content;
}

/** The routine whose fill the user cleared, edited or moved in this slot, if any. */
export function overriddenRoutine(entry: DiaryEntry, routines: readonly Routine[]): string | null {
  if (isAutomatic(entry)) return null;
  if (entry.filledBy !== undefined) return entry.filledBy;
  // Release 0.1.0 did not record it, so it is whichever had the slot when the user wrote there.
  const writtenAt = lastChangeOf('text', notesOf(entry) ?? { asOf: entry.updatedAt });
  const known = routines
    .filter((routine) => routine.createdAt <= writtenAt && hoursEverHeld(routine).has(entry.hour))
    .map((routine) => routineAsOf(routine, writtenAt));
  return fillFor(entry, known)?.fromRoutineId ?? null;
}

/**
 * Whether a stored fill changes when its routine does. A fill from before the routine's first known
 * version does not. Nor does one that release 0.1.0 stored, after an edit made in that release.
 */
function followsRoutine(entry: DiaryEntry, routines: readonly Routine[]): boolean {
  if (entry.deleted || !isAutomatic(entry)) return false;
  const routine = routines.find(({ id }) => id === entry.fromRoutineId);
  const period = routine && periodAt(routine, entry.date, entry.hour);
  return Boolean(period && (period.from ?? entry.filledBy));
}

/**
 * What the routines add to a date's records, correct in them or withdraw. Both lists include
 * tombstones. It reads no clock and nothing local, so every phone gets the same answer.
 */
export function fillChanges(
  date: CalendarDate,
  routines: readonly Routine[],
  entries: readonly DiaryEntry[],
): FillChange[] {
  const storedFills = entries.filter((entry) => followsRoutine(entry, routines));
  const clearedAt = new Map(entries.map((entry) => [slotKey(entry), entry.clearedAt]));
  const skipped = new Set(entries.flatMap(({ skips }) => skips ?? []));
  const takenSlots = new Set<string>();
  // Earlier releases wrote no `skips` or `clearedAt`, and took each hour off a date by itself.
  const spentRoutines = new Set<string | null>();
  for (const entry of entries.filter((one) => !storedFills.includes(one))) {
    const overridden = overriddenRoutine(entry, routines);
    if (!entry.deleted || (overridden && !entry.clearedAt)) takenSlots.add(slotKey(entry));
    if (!entry.deleted) spentRoutines.add(entry.fromRoutineId);
    if (!entry.skips) spentRoutines.add(overridden);
  }

  const isOpenTo = (routine: Routine, place: Fill) =>
    !takenSlots.has(slotKey(place)) &&
    !skipped.has(place.blockId ?? routine.id) &&
    routine.createdAt >= (clearedAt.get(slotKey(place)) ?? AUTOMATIC_STAMP);

  const changes = new Map<string, FillChange>();
  for (const routine of routines.filter(({ id }) => !spentRoutines.has(id)).sort(byPrecedence)) {
    const open = placesOn(date, routine).filter((place) => isOpenTo(routine, place));
    // A routine of one hour that is moved after that hour does not happen twice in the day.
    for (const fill of open.filter(({ blockId }, index) => index === 0 || blockId)) {
      takenSlots.add(slotKey(fill));
      changes.set(slotKey(fill), fill);
    }
  }

  for (const stored of storedFills) {
    const key = slotKey(stored);
    const due = changes.get(key)?.content;
    if (!due) changes.set(key, { hour: stored.hour, slot: stored.slot, content: null });
    else if (areAlike(due, stored) && due.fromRoutineId === stored.fromRoutineId)
      changes.delete(key);
  }
  return [...changes.values()];
}

/** The entries that a date shows, whether or not its fills are stored. */
export function entriesShown(
  date: CalendarDate,
  routines: readonly Routine[],
  entries: readonly DiaryEntry[],
): (SlotAddress & EntryContent)[] {
  const changes = fillChanges(date, routines, entries);
  const changed = changes.map(slotKey);
  return [
    ...entries.filter((entry) => !entry.deleted && !changed.includes(slotKey(entry))),
    ...changes.flatMap(({ hour, slot, content }) =>
      content ? { date, hour, slot, ...content } : [],
    ),
  ];
}
