import { weekdayOf, type CalendarDate } from './calendar';
import type { EntryContent } from './day';
import { isAutomatic } from './merge';
import type { DiaryEntry, Routine } from './records';
import { routineAsOf, versionAt } from './routineHistory';
import { byPrecedence } from './routines';
import { slotKey, type SlotAddress, type SlotPosition } from './slots';
import { areAlike } from './spans';

interface Fill extends SlotPosition {
  content: EntryContent;
}

/** A slot whose record is not what the routines give it. Null content withdraws a stored fill. */
export interface FillChange extends SlotPosition {
  content: EntryContent | null;
}

const hoursEverHeld = ({ hour, history = [] }: Routine) =>
  new Set([hour, ...history.map((version) => version.hour)]);

/** Where a routine would go on a date, earliest first. The day of a move can offer two places. */
function placesOn(date: CalendarDate, routine: Routine): Fill[] {
  return [...hoursEverHeld(routine)]
    .sort((a, b) => a - b)
    .flatMap((hour) => {
      const version = versionAt(routine, date, hour);
      if (version?.hour !== hour || !version.active || version.deleted) return [];
      if (!version.weekdays.includes(weekdayOf(date))) return [];
      const { slot, text, segmentId } = version;
      return { hour, slot, content: { text, segmentId, taskId: null, fromRoutineId: routine.id } };
    });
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
  // The first release did not record it, so it is whichever had the slot when the user wrote there.
  const known = routines
    .filter(
      (routine) => routine.createdAt <= entry.updatedAt && hoursEverHeld(routine).has(entry.hour),
    )
    .map((routine) => routineAsOf(routine, entry.updatedAt));
  return fillFor(entry, known)?.fromRoutineId ?? null;
}

/**
 * Whether a stored fill follows its routine's history. It stays as it is where that does not reach,
 * and where both it and the edit came from the first release, which left stored fills alone.
 */
function followsRoutine(entry: DiaryEntry, routines: readonly Routine[]): boolean {
  if (entry.deleted || !isAutomatic(entry)) return false;
  const routine = routines.find(({ id }) => id === entry.fromRoutineId);
  const version = routine && versionAt(routine, entry.date, entry.hour);
  return Boolean(version && (version.from ?? entry.filledBy));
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
  const takenSlots = new Set<string>();
  const spentRoutines = new Set<string | null>();
  for (const entry of entries.filter((one) => !storedFills.includes(one))) {
    const overridden = overriddenRoutine(entry, routines);
    if (overridden || !entry.deleted) takenSlots.add(slotKey(entry));
    spentRoutines.add(overridden).add(entry.deleted ? null : entry.fromRoutineId);
  }

  const changes = new Map<string, FillChange>();
  for (const routine of routines.filter(({ id }) => !spentRoutines.has(id)).sort(byPrecedence)) {
    const fill = placesOn(date, routine).find((place) => !takenSlots.has(slotKey(place)));
    if (!fill) continue;
    takenSlots.add(slotKey(fill));
    changes.set(slotKey(fill), fill);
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
