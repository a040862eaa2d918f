import type { Edit, SlotDraft } from '@Core/editor/types';
import { entryId } from '@Core/ids';
import type { SlotAddress, SlotPosition } from '@Core/slots';
import type { Diary, Writer } from '../database/Diary';
import { deleteDraft, putDraft, type Draft } from '../database/drafts';

/** A row of the `drafts` table. One from an earlier release has only the words and their slot. */
export type StoredSlotDraft = Partial<Pick<SlotDraft, 'opened' | 'seen'>> &
  Draft<SlotPosition & Pick<Edit, 'text' | 'segmentId' | 'taskId'> & Partial<Edit>>;

/** Stores what the open sheet holds, so that it outlives the app. */
export function keepSlotDraft(diary: Diary, { at, edit, opened, seen }: SlotDraft): Promise<void> {
  const id = entryId(diary.userId, at);
  const values = { ...edit, hour: at.hour, slot: at.slot };
  const row: StoredSlotDraft = { values, replaces: seen[at.hour] ?? [], opened, seen };
  return diary.writeNewest(id, (writer) => putDraft(writer, id, at.date, row, edit.isTyped));
}

export function endSlotDraft(writer: Writer, at: SlotAddress): Promise<void> {
  return deleteDraft(writer, entryId(writer.userId, at));
}

export function slotDraftFrom(date: string, { values, replaces, ...rest }: StoredSlotDraft) {
  const { hour, slot, ...stored } = values;
  const at = { date, hour, slot };
  const edit: Edit = {
    span: { ...at, hours: 1 },
    block: null,
    isNew: replaces.length === 0,
    isPicked: stored.segmentId !== null,
    isTyped: true,
    ...stored,
  };
  return { at, edit, seen: { [hour]: replaces }, ...rest };
}
