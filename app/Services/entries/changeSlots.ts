import { CHANGES } from '@Constants/Wording/editor';
import type { EntryContent } from '@Core/day';
import { entryId } from '@Core/ids';
import type { EntryWrite, SlotChange } from '@Core/slotChanges';
import type { SlotAddress } from '@Core/slots';
import { Refusal } from '@Utils/failures';
import type { Diary, Writer } from '../database/Diary';
import { deleteDraft, putDraft } from '../database/drafts';
import { editOver, type Unstamped } from '../database/edits';
import { getRecord } from '../database/records';
import { noteTypedTexts } from './typedTexts';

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

/** Stores an operation in one transaction. No subscriber hears of a draft that is `unseen`. */
export function changeSlots(
  diary: Diary,
  changes: readonly SlotChange[],
  { unseen = false } = {},
): Promise<void> {
  return diary.write(async (writer) => {
    await noteTypedTexts(writer, changes);
    for (const { address, entry, draft } of changes) {
      if (entry) await writeEntry(writer, address, entry);
      if (draft === undefined) continue;
      await writeDraft(writer, address, draft);
      if (!unseen && !entry) writer.touch('Drafts', address.date);
    }
  });
}

function writeDraft(writer: Writer, address: SlotAddress, draft: SlotChange['draft']) {
  const id = entryId(writer.userId, address);
  return draft ? putDraft(writer, id, address.date, draft) : deleteDraft(writer, id);
}

async function writeEntry(
  writer: Writer,
  address: SlotAddress,
  { content, replaces, otherTexts, shown, isUndo }: EntryWrite,
) {
  const fields = { ...entryFields(writer.userId, address, content), otherTexts };
  const stored = await getRecord(writer, 'DiaryEntry', fields.id);
  // A pull can land between the tap on Undo and this transaction.
  const isUnseen =
    stored && !stored.deleted && !stored.fromRoutineId && stored.text !== shown?.text;
  if (isUndo && isUnseen) throw new Refusal(CHANGES.justChanged);
  await editOver(writer, 'DiaryEntry', stored, fields, replaces);
}
