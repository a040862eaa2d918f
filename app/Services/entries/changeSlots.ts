import { contentOf, type EntryContent } from '@Core/day';
import { entryId } from '@Core/ids';
import type { EntryWrite, SlotChange } from '@Core/slotChanges';
import type { SlotAddress } from '@Core/slots';
import type { Diary, Writer } from '../database/Diary';
import { deleteDraft, putDraft } from '../database/drafts';
import { editOver, type Unstamped } from '../database/edits';
import { getRecord } from '../database/records';

const NO_CONTENT: EntryContent = { text: '', segmentId: null, taskId: null, fromRoutineId: null };

export function entryFields(
  userId: string,
  { date, hour, slot }: SlotAddress,
  content: EntryContent | null,
): Unstamped<'DiaryEntry'> {
  const address = { date, hour, slot };
  const id = entryId(userId, address);
  return { id, userId, ...address, ...(content ?? NO_CONTENT), deleted: !content };
}

/** Stores an operation in one transaction, and returns the changes that undo it. */
export function changeSlots(diary: Diary, changes: readonly SlotChange[]): Promise<SlotChange[]> {
  return diary.write(async (writer) => {
    const undo: SlotChange[] = [];
    for (const { address, entry, draft, draftOnUndo } of changes) {
      const entryUndo = entry && (await writeEntry(writer, address, entry));
      if (draft !== undefined) await writeDraft(writer, address, draft);
      undo.unshift({ address, entry: entryUndo, draft: draftOnUndo });
    }
    return undo;
  });
}

function writeDraft(writer: Writer, address: SlotAddress, draft: SlotChange['draft']) {
  const id = entryId(writer.userId, address);
  return draft ? putDraft(writer, id, address.date, draft) : deleteDraft(writer, id);
}

async function writeEntry(
  writer: Writer,
  address: SlotAddress,
  { content, replaces, otherTexts, shown = null }: EntryWrite,
): Promise<EntryWrite> {
  const fields = { ...entryFields(writer.userId, address, content), otherTexts };
  const before = await getRecord(writer, 'DiaryEntry', fields.id);
  const after = await editOver(writer, 'DiaryEntry', before, fields, replaces);

  const settled = before?.otherTexts.filter((text) => !after.otherTexts.includes(text)) ?? [];
  return {
    content: before ? (before.deleted ? null : contentOf(before)) : shown,
    // Text that the action took from `otherTexts` goes back there, so Undo does not name it.
    replaces: after.deleted || settled.includes(after.text) ? [] : [after.text],
    otherTexts: settled,
  };
}
