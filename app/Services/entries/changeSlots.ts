import type { SlotChange } from '@Core/slotChanges';
import type { SlotAddress } from '@Core/slots';
import type { Diary, Writer } from '../database/Diary';
import { moveTasksWithEntries } from '../planning/tasks';
import { endSlotDraft } from './slotDrafts';
import { noteTypedTexts } from './typedTexts';
import { writeEntries } from './writeEntries';

/** Stores an operation in one transaction, which also removes the draft that it ends. */
export function changeSlots(
  diary: Diary,
  changes: readonly SlotChange[],
  endedDraft?: SlotAddress,
): Promise<void> {
  return diary.write(async (writer) => {
    await noteTypedTexts(writer, changes);
    await writeEntries(writer, changes);
    await moveTasksWithEntries(writer, changes);
    if (endedDraft) await endSlotDraft(writer, endedDraft);
  });
}
