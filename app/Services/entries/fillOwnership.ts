import type { EntryContent } from '@Core/day';
import { isAutomatic } from '@Core/merge';
import type { DiaryEntry } from '@Core/records';
import { fillFor, overriddenRoutine } from '@Core/routineFill';
import { historyOf } from '@Core/routineHistory';
import type { EntryWrite } from '@Core/slotChanges';
import type { SlotAddress } from '@Core/slots';
import { phraseOf } from '@Core/text';
import type { Reader } from '../database/Diary';
import { getRecord } from '../database/records';
import { routinesOn } from './routineFills';

type PlacedWrite = EntryWrite & { address: SlotAddress };

interface Ownership extends Pick<DiaryEntry, 'filledBy'> {
  /** What to store as the user's own. */
  content: EntryContent | null;
  /** The fill that an Undo gives back to its routine. */
  returnedFill?: EntryContent;
}

/** Clearing, editing or moving a fill makes its date the user's. Undo gives it back. */
export async function ownershipAfter(
  reader: Reader,
  stored: DiaryEntry | undefined,
  write: PlacedWrite,
): Promise<Ownership> {
  const { content, isUndo, address } = write;
  // A stored fill may be out of date and not on show, so only `shown` says that one was taken.
  const own = stored && !isAutomatic(stored) ? stored : undefined;
  if (!isUndo) {
    const filledBy = await routineTakenOver(reader, own, write);
    return { content: content && { ...content, fromRoutineId: null }, filledBy };
  }
  // The first release left the routine's mark on a fill that was dragged, which is the user's.
  const isFill = content && (await isOwnSlot(reader, content.fromRoutineId, address));
  if (isFill) return { content: null, filledBy: null, returnedFill: content };
  return { content, filledBy: own ? own.filledBy : null };
}

async function isOwnSlot(reader: Reader, routineId: string | null, address: SlotAddress) {
  const routine = routineId && (await getRecord(reader, 'Routine', routineId));
  const versions = routine ? historyOf(routine) : [];
  // Its hour and its slot may have come from two phones' edits.
  return (
    versions.some(({ hour }) => hour === address.hour) &&
    versions.some(({ slot }) => slot === address.slot)
  );
}

async function routineTakenOver(
  reader: Reader,
  stored: DiaryEntry | undefined,
  { address, content, shown }: PlacedWrite,
): Promise<string | null> {
  const known = shown?.fromRoutineId ?? stored?.filledBy;
  if (known) return known;
  if (!stored || (content && stored.filledBy === null)) return null;

  const routines = await routinesOn(reader, address.date);
  // Otherwise clearing the entry that a routine was made from would bring up the same words.
  const beneath = content ? undefined : fillFor(address, routines);
  if (beneath && phraseOf(beneath.text) === phraseOf(stored.text)) return beneath.fromRoutineId;
  return overriddenRoutine(stored, routines);
}
