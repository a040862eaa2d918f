import type { Diary, Reader } from './Diary';
import { deleteDraft, getDraft, putDraft, type Draft } from './drafts';
import { noteTyping } from './typing';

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

/** `typedOver` is what the form opened with, given when the user typed this change. */
export function keepFormDraft(
  diary: Diary,
  { id, scope, about }: DraftPlace,
  changes: object,
  replaces: string[],
  typedOver?: object,
) {
  return diary.writeNewest(id, async (writer) => {
    if (Object.keys(changes).length === 0) return deleteDraft(writer, id);
    const { stored } = await readFormDraft<object>(writer, { id, scope });
    if (typedOver) await noteTyping(writer, changes, stored?.values.changes, typedOver);
    await putDraft(writer, id, scope, { values: { ...about, changes }, replaces });
  });
}

/** Tells the screens that list drafts that typing has ended. */
export function announceFormDraft(diary: Diary, { scope }: DraftPlace): Promise<void> {
  return diary.write(async (writer) => writer.touch('Drafts', scope));
}

/** A diary whose writes also remove the draft, in the same transaction. */
export function endingDraft(diary: Diary, { id, scope }: DraftPlace): Writable {
  return {
    write: (work) =>
      diary.write(async (writer) => {
        await deleteDraft(writer, id);
        writer.touch('Drafts', scope);
        return work(writer);
      }),
  };
}

export function discardFormDraft(diary: Diary, place: DraftPlace): Promise<void> {
  return endingDraft(diary, place).write(async () => undefined);
}
