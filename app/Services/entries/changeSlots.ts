import { entryId } from '@Core/ids';
import type { SlotChange } from '@Core/slotChanges';
import type { SlotAddress } from '@Core/slots';
import type { Diary } from '../database/Diary';
import { moveTasksWithEntries } from '../planning/tasks';
import { endSlotDraft } from './slotDrafts';
import { writeEntries } from './writeEntries';

/** Stores an operation in one transaction, which also removes the draft that it ends. */
export function changeSlots(
  diary: Diary,
  changes: readonly SlotChange[],
  endedDraft?: SlotAddress,
): Promise<void> {
  const ids = changes.map(({ address }) => entryId(diary.userId, address));
  return diary.write(async (writer) => {
    await writeEntries(writer, changes);
    await moveTasksWithEntries(writer, changes);
    if (endedDraft) await endSlotDraft(writer, endedDraft);
  }, ids);
}
