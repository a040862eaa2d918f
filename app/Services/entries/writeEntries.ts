import { CHANGES } from '@Constants/Wording/editor';
import { calendarDateOf } from '@Core/calendar';
import { contentOf, type EntryContent } from '@Core/day';
import { entryId } from '@Core/ids';
import { isAutomatic } from '@Core/merge';
import { CONTENT_PARTS } from '@Core/merge/entries';
import type { DiaryEntry } from '@Core/records';
import type { EntryWrite, SlotChange } from '@Core/slotChanges';
import { AUTOMATIC_STAMP, laterOf, stampEdit } from '@Core/stamps';
import { NotAllowedError } from '@Utils/failures';
import type { Writer } from '../database/Diary';
import { editOver } from '../database/edits';
import { getRecords } from '../database/records';
import { entryFields } from './entryFields';
import { ownershipAfter } from './fillOwnership';
import { storeFill } from './routineFills';

/** Stores the entries of one operation. */
export async function writeEntries(writer: Writer, changes: readonly SlotChange[]): Promise<void> {
  const writes = changes.flatMap(({ address, entry }) =>
    entry ? { ...entry, address, id: entryId(writer.userId, address) } : [],
  );
  if (writes.length === 0) return;
  const entries = await getRecords<DiaryEntry>(
    writer,
    writes.map(({ id }) => id),
  );
  // All of a move has one stamp, by which the slot that it left names the words where they went.
  const newest = writes
    .map(({ id }) => entries.get(id)?.updatedAt ?? AUTOMATIC_STAMP)
    .reduce(laterOf);
  const movedAt = stampEdit(writer.now(), newest);

  for (const write of writes) {
    const { id, address, shown, replaces, movedFrom, movedTo } = write;
    const stored = entries.get(id);
    // A pull can land between the tap on Undo and this transaction.
    const isUnseen =
      stored && !stored.deleted && !stored.fromRoutineId && stored.text !== shown?.text;
    if (write.isUndo && isUnseen) throw new NotAllowedError(CHANGES.justChanged);

    const { content, returnedFill, ...marks } = await ownershipAfter(writer, stored, write);
    const kept = contentAfter(stored, { ...write, content });
    const fields = { ...entryFields(writer.userId, address, kept), ...marks };
    const segments = new Map(Object.entries(write.otherSegments ?? {}));
    const clears = shown && !content;
    const edited = await editOver(writer, 'DiaryEntry', stored, fields, {
      // Words that the user kept are not replaced, even if a pull has just displaced them.
      replaces: replaces.filter((text) => text === fields.text || text !== content?.text),
      at: (movedFrom ?? movedTo) && movedAt,
      restates: movedFrom ? CONTENT_PARTS : clears ? ['text'] : [],
      moves: movedTo && shown ? { text: shown.text, to: movedTo } : undefined,
      fill: shown?.fromRoutineId ? shown.text : undefined,
      offers: write.otherTexts?.map((text) => ({ text, segmentId: segments.get(text) })),
    });
    const refills = returnedFill && edited.deleted && address.date <= calendarDateOf(writer.now());
    entries.set(id, refills ? await storeFill(writer, address, returnedFill) : edited);
  }
}

/** A field that the user left as it was shown keeps what a pull has brought since. */
function contentAfter(stored: DiaryEntry | undefined, { content, shown, movedFrom }: EntryWrite) {
  if (!stored || stored.deleted || isAutomatic(stored)) return content;
  if (!content || !shown || shown.fromRoutineId || movedFrom) return content;
  const changed = Object.entries(content).filter(
    ([name, value]) => value !== shown[name as keyof EntryContent],
  );
  return { ...contentOf(stored), ...Object.fromEntries(changed) };
}
