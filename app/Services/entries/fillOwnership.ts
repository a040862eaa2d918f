import type { EntryContent } from '@Core/entryContent';
import { isAutomatic } from '@Core/merge';
import type { DiaryEntry, Routine } from '@Core/records';
import { entriesShown, fillFor, overriddenRoutine, placesOn } from '@Core/routineFill';
import { periodsOf } from '@Core/routineHistory';
import { blockOf } from '@Core/routines';
import type { EntryWrite } from '@Core/slotChanges';
import { slotKey, type SlotAddress } from '@Core/slots';
import { AUTOMATIC_STAMP, laterOf, stampEdit } from '@Core/stamps';
import { phraseOf } from '@Core/text';
import type { Reader } from '../database/Diary';
import { listRecords } from '../database/records';
import { routinesOn } from './routineFills';

type PlacedWrite = EntryWrite & { address: SlotAddress };

/** The fields of an entry that keep routines away. One that is left out stays as it is stored. */
type Marks = Pick<DiaryEntry, 'filledBy' | 'clearedAt' | 'skips'>;

interface Ownership extends Marks {
  /** What to store as the user's own. */
  content: EntryContent | null;
  /** The fill that an Undo gives back to its routine. */
  returnedFill?: EntryContent;
}

/** Clearing, editing or moving a fill makes its slot the user's. Undo gives it back. */
export async function ownershipAfter(
  reader: Reader,
  stored: DiaryEntry | undefined,
  write: PlacedWrite,
): Promise<Ownership> {
  if (write.isUndo) return afterUndo(reader, stored, write);
  const content = write.content && { ...write.content, fromRoutineId: null };
  if (!stored && !write.shown) return { content, filledBy: null };
  return { content, ...(await marksAfter(reader, stored, write)) };
}

async function marksAfter(
  reader: Reader,
  stored: DiaryEntry | undefined,
  { address, content, shown }: PlacedWrite,
): Promise<Marks> {
  const routines = await routinesOn(reader, address.date);
  const clears = shown && !content;
  // Later than every routine known here, whatever the clock says.
  const newest = routines.map(({ createdAt }) => createdAt).reduce(laterOf, AUTOMATIC_STAMP);
  const clearedAt = clears ? stampEdit(reader.now(), newest) : undefined;

  const takenBefore = !shown?.fromRoutineId && stored && overriddenRoutine(stored, routines);
  if (takenBefore) return { filledBy: takenBefore, clearedAt };
  const fill = shown?.fromRoutineId ? shown : clears && fillFor(address, routines);
  if (!shown || !fill) return { filledBy: null, clearedAt };

  // Clearing a typed "Work" takes the routine "Work" off too. Clearing "Dentist" there does not.
  const isTaken = phraseOf(shown.text) === phraseOf(fill.text);
  const routine = isTaken && routines.find(({ id }) => id === fill.fromRoutineId);
  const skips = routine
    ? await skipsIfLast(reader, address, blockOf(routine, routines), routines)
    : [];
  return { filledBy: fill.fromRoutineId, clearedAt, skips: [...(stored?.skips ?? []), ...skips] };
}

/** The ids by which a date skips this block, if the slot holds the last of its fills. */
async function skipsIfLast(
  reader: Reader,
  address: SlotAddress,
  block: Routine[],
  routines: Routine[],
): Promise<string[]> {
  const { date } = address;
  const entries = await listRecords(reader, 'DiaryEntry', [date]);
  const others = entriesShown(date, routines, entries)
    .filter((entry) => slotKey(entry) !== slotKey(address))
    .map(({ fromRoutineId }) => fromRoutineId);
  if (block.some(({ id }) => others.includes(id))) return [];
  const ids = block.flatMap((one) => placesOn(date, one).map(({ blockId }) => blockId ?? one.id));
  return [...new Set(ids)];
}

async function afterUndo(
  reader: Reader,
  stored: DiaryEntry | undefined,
  { address, content, shown }: PlacedWrite,
): Promise<Ownership> {
  const routines = content?.fromRoutineId ? await routinesOn(reader, address.date, [content]) : [];
  const routine = routines.find(({ id }) => id === content?.fromRoutineId);
  const notCleared = stored?.clearedAt ? null : undefined;
  // Release 0.1.0 left the routine's mark on a fill that was dragged, which is the user's.
  const isFill = routine && periodsOf(routine).some((one) => slotKey(one) === slotKey(address));
  if (!content || !isFill) {
    const filledBy = stored && !isAutomatic(stored) ? stored.filledBy : null;
    return { content, filledBy, clearedAt: content && !shown ? notCleared : undefined };
  }

  const block = blockOf(routine, routines).flatMap(({ id, blockId }) => [id, blockId]);
  const rival = fillFor(address, routines)?.fromRoutineId ?? routine.id;
  return {
    content: null,
    returnedFill: content,
    filledBy: null,
    // An older routine that had been cleared from the slot stays out of it.
    clearedAt: rival !== routine.id && stored?.clearedAt ? routine.createdAt : notCleared,
    skips: stored?.skips?.filter((id) => !block.includes(id)),
  };
}
