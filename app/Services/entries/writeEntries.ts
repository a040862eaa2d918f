import { CHANGES } from '@Constants/Wording/editor';
import { calendarDateOf } from '@Core/calendar';
import { withEditsSince, type EntryContent } from '@Core/entryContent';
import { entryId } from '@Core/ids';
import { isAutomatic } from '@Core/merge';
import type { DiaryEntry } from '@Core/records';
import type { EntryWrite, SlotChange } from '@Core/slotChanges';
import { NotAllowedError } from '@Utils/failures';
import type { Writer } from '../database/Diary';
import { editOver } from '../database/edits';
import { getRecords } from '../database/records';
import { typedTexts } from '../database/typed';
import { entryFields } from './entryFields';
import { ownershipAfter } from './fillOwnership';
import { storeFill } from './routineFills';

/** Stores the entries of one operation. */
export async function writeEntries(writer: Writer, changes: readonly SlotChange[]): Promise<void> {
  const writes = changes.map(({ address, entry }) => ({
    ...entry,
    address,
    id: entryId(writer.userId, address),
  }));
  if (writes.length === 0) return;
  const entries = await getRecords<DiaryEntry>(
    writer,
    writes.map(({ id }) => id),
  );
  const typed = await typedTexts(
    writer,
    changes.flatMap(({ entry, isTyped }) => (isTyped && entry.content?.text) || []),
  );

  for (const write of writes) {
    const { id, address, shown, replaces } = write;
    const stored = entries.get(id);
    // A pull can land between the tap on Undo and this transaction.
    const isUnseen =
      stored && !stored.deleted && !stored.fromRoutineId && stored.text !== shown?.text;
    if (write.isUndo && isUnseen) throw new NotAllowedError(CHANGES.justChanged);

    const { content, returnedFill, ...marks } = await ownershipAfter(writer, stored, write);
    const changed = stored && content && storedEntryAfter(stored, content, write);
    const kept = changed ?? content;
    // `filledBy` merges with the words, so setting it would make a recolouring write them again.
    if (changed && changed.text === stored?.text) delete marks.filledBy;
    const fields = { ...entryFields(writer.userId, address, kept), ...marks };
    const clears = shown && !content;
    const edited = await editOver({ ...writer, typed }, 'DiaryEntry', stored, fields, {
      // Words that the user kept are not replaced, even if a pull has just displaced them.
      replaces: replaces.filter((text) => text === fields.text || text !== content?.text),
      isNew: Boolean(content && !changed),
      restates: clears ? ['text'] : [],
      putsBack: write.otherTexts?.map((text) => ({ ...write.otherDetails?.[text], text })),
    });
    const refills = returnedFill && edited.deleted && address.date <= calendarDateOf(writer.now());
    entries.set(id, refills ? await storeFill(writer, address, returnedFill) : edited);
  }
}

/**
 * The stored entry with the fields that the user changed, so that it keeps what a pull has brought
 * meanwhile. Undefined if the write is not a change to that entry.
 */
function storedEntryAfter(stored: DiaryEntry, content: EntryContent, write: EntryWrite) {
  const { shown, isNew } = write;
  if (isNew || stored.deleted || isAutomatic(stored)) return undefined;
  if (stored.text !== shown?.text) return undefined;
  return { ...content, ...withEditsSince(stored, shown, content) };
}
