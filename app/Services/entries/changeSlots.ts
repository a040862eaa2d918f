import { entryId } from '@Core/ids';
import type { SlotChange } from '@Core/slotChanges';
import type { SlotAddress } from '@Core/slots';
import type { Diary, Writer } from '../database/Diary';
import { deleteDraft, putDraft } from '../database/drafts';
import { moveTasksWithEntries } from '../planning/tasks';
import { noteTypedTexts } from './typedTexts';
import { writeEntries } from './writeEntries';

/** Stores an operation in one transaction. No subscriber hears of a draft that is `unseen`. */
export function changeSlots(
  diary: Diary,
  changes: readonly SlotChange[],
  { unseen = false } = {},
): Promise<void> {
  return diary.write(async (writer) => {
    await noteTypedTexts(writer, changes);
    await writeEntries(writer, changes);
    await moveTasksWithEntries(writer, changes);
    for (const { address, entry, draft } of changes) {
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
