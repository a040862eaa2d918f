import type { Diary, Reader, Writer } from './Diary';
import { deleteDraft, getDraft, putDraft, type Draft } from './drafts';
import { typedTexts } from './typed';

/** What a save needs of a diary. */
export type Writable = Pick<Diary, 'write'>;

interface DraftPlace {
  /** The record's id, or for a new record a name that stays the same, such as its parent's id. */
  id: string;
  /** The kind of form that it belongs to. */
  scope: string;
  /** Stored beside the changes, so that the next launch can reopen the form. */
  about?: object;
}

/** A form's draft holds only the fields that the user changed, so the others follow the record. */
export interface FormDraft<Values> extends DraftPlace {
  stored?: Draft<{ changes: Partial<Values> }>;
}

export async function readFormDraft<Values>(
  reader: Reader,
  place: DraftPlace,
): Promise<FormDraft<Values>> {
  return { ...place, stored: await getDraft(reader, place.id) };
}

export function keepFormDraft(
  diary: Diary,
  { id, scope, about }: DraftPlace,
  changes: object,
  replaces: string[],
  isTyped = false,
) {
  return diary.writeNewest(id, async (writer) => {
    if (Object.keys(changes).length === 0) return deleteDraft(writer, id);
    await putDraft(writer, id, scope, { values: { ...about, changes }, replaces }, isTyped);
  });
}

/** Tells the screens that show a draft that typing has ended. */
export function announceFormDraft(diary: Diary, { scope }: DraftPlace): Promise<void> {
  return diary.writeQuietly(async (writer) => writer.touch('Drafts', scope));
}

function dropDraft(writer: Writer, { id, scope }: DraftPlace): Promise<void> {
  writer.touch('Drafts', scope);
  return deleteDraft(writer, id);
}

/** A diary whose writes also remove the draft, in the same transaction. */
export function endingDraft(diary: Diary, place: DraftPlace): Writable {
  return {
    write: (work) =>
      diary.write(async (writer) => {
        const typed = await typedTexts(writer);
        await dropDraft(writer, place);
        return work({ ...writer, typed });
      }),
  };
}

export function discardFormDraft(diary: Diary, place: DraftPlace): Promise<void> {
  return diary.writeQuietly((writer) => dropDraft(writer, place));
}
