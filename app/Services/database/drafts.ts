import type { Reader, Writer } from './Diary';
import { selectData } from './records';
import { textsIn, typedColumn, typedTexts } from './typed';

/** Typed but not saved. A draft stays on this phone, under the id of the record it would become. */
export interface Draft<Values> {
  values: Values;
  /** The texts that were on screen when typing began, however long ago that was. */
  replaces: string[];
}

export async function getDraft<Values>(reader: Reader, recordId: string) {
  const query = 'SELECT data FROM drafts WHERE record_id = ?';
  return (await selectData<Draft<Values>>(reader, query, recordId)).at(0);
}

/** Where each draft is kept, the one written last first. */
export function listDraftPlaces({ sql }: Reader) {
  const query = 'SELECT record_id AS id, scope FROM drafts ORDER BY rowid DESC';
  return sql.all<{ id: string; scope: string }>(query);
}

export async function countDrafts({ sql }: Reader): Promise<number> {
  const [row] = await sql.all<{ count: number }>('SELECT count(*) AS count FROM drafts');
  return row?.count ?? 0;
}

/** A form's draft has its fields under `changes`. */
const fieldsOf = ({ values }: Draft<object>) =>
  'changes' in values ? (values.changes as object) : values;

/** It tells no subscriber. `isTyped` says that any text new to the draft came from the keyboard. */
export async function putDraft(
  writer: Writer,
  recordId: string,
  scope: string,
  draft: Draft<object>,
  isTyped = false,
): Promise<void> {
  const before = await getDraft<object>(writer, recordId);
  const old = [...draft.replaces, ...(before ? textsIn(fieldsOf(before)) : [])];
  const justTyped = textsIn(fieldsOf(draft)).filter((text) => isTyped && !old.includes(text));
  await writer.sql.run(
    'INSERT OR REPLACE INTO drafts (record_id, scope, data, typed) VALUES (?, ?, ?, ?)',
    recordId,
    scope,
    JSON.stringify(draft),
    typedColumn(fieldsOf(draft), await typedTexts(writer, justTyped)),
  );
}

export function deleteDraft({ sql }: Writer, recordId: string): Promise<void> {
  return sql.run('DELETE FROM drafts WHERE record_id = ?', recordId);
}
