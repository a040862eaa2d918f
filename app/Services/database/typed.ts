import type { Writer } from './Diary';

// A draft and an outbox item each note which of their own texts came from the keyboard, and when.
// If the phone then hears of a deletion, those typed after it are all that it keeps.

export interface TypedText {
  text: string;
  /** By the phone's clock, in milliseconds. */
  at: number;
}

const TEXT_FIELDS = ['text', 'title', 'target', 'note', 'wentWell', 'didnt', 'change'];

/** The user's words in a record, or in a form's values. */
export function textsIn(fields: object): string[] {
  return Object.entries(fields).flatMap(
    ([name, value]) =>
      (TEXT_FIELDS.includes(name) && typeof value === 'string' && value.trim()) || [],
  );
}

/** What the drafts note as typed, and these texts as typed now unless a draft had them already. */
export async function typedTexts(writer: Writer, justTyped: string[] = []): Promise<TypedText[]> {
  const drafted = await writer.sql.all<TypedText>(
    "SELECT value ->> 'text' AS text, value ->> 'at' AS at FROM drafts, json_each(typed)",
  );
  const added = [...new Set(justTyped)].filter((text) => !drafted.some((one) => one.text === text));
  return [...drafted, ...added.map((text) => ({ text, at: writer.now().getTime() }))];
}

/** The value of the `typed` column, for a row that holds these fields. */
export function typedColumn(fields: object, typed: TypedText[] = []): string {
  return JSON.stringify(typed.filter(({ text }) => textsIn(fields).includes(text)));
}
