import type { CalendarDate } from '@Core/calendar';
import { pulseId, reflectionId } from '@Core/ids';
import type { Diary, Reader, Writer } from '../database/Diary';
import { deleteDraft, getDraft, listDrafts, putDraft, type Draft } from '../database/drafts';

/** A cycle's pulse or its reflection. */
export interface CheckIn {
  entity: 'Pulse' | 'Reflection';
  cycleId: string;
  weekStart: CalendarDate;
}

/** It holds only the fields that the user changed, so that the others follow the record. */
export type CheckInDraft<Changes> = Draft<CheckIn & { changes: Changes }>;

type CheckInKey = Pick<CheckIn, 'entity' | 'cycleId'>;

// One scope for all cycles lets Week point to a draft whichever week it shows.
const SCOPE = 'check-ins';

const recordIdOf = ({ entity, cycleId }: CheckInKey) =>
  entity === 'Pulse' ? pulseId(cycleId) : reflectionId(cycleId);

export function getCheckInDraft<Changes>(reader: Reader, key: CheckInKey) {
  return getDraft<CheckIn & { changes: Changes }>(reader, recordIdOf(key));
}

export async function listDraftedCheckIns(reader: Reader): Promise<CheckIn[]> {
  const drafts = await listDrafts<CheckIn>(reader, SCOPE);
  return drafts.map(({ values: { entity, cycleId, weekStart } }) => ({
    entity,
    cycleId,
    weekStart,
  }));
}

/** Allowed on a closed cycle too: words typed as it closes elsewhere must still be kept. */
export function keepCheckInDraft(diary: Diary, draft: CheckInDraft<object>): Promise<void> {
  const id = recordIdOf(draft.values);
  const isEmpty = Object.keys(draft.values.changes).length === 0;
  return diary.write((writer) =>
    isEmpty ? deleteDraft(writer, id) : putDraft(writer, id, SCOPE, draft),
  );
}

/** Tells the screens that show drafts that typing has ended. */
export function announceDrafts(diary: Diary): Promise<void> {
  return diary.write(async (writer) => writer.touch('Drafts', SCOPE));
}

export async function removeCheckInDraft(writer: Writer, key: CheckInKey): Promise<void> {
  await deleteDraft(writer, recordIdOf(key));
  writer.touch('Drafts', SCOPE);
}

export function discardCheckInDraft(diary: Diary, key: CheckInKey): Promise<void> {
  return diary.write((writer) => removeCheckInDraft(writer, key));
}
