import type { Reader, Writer } from './Diary';
import { selectData } from './records';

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

export function listDrafts<Values>(reader: Reader, scope: string) {
  return selectData<Draft<Values>>(reader, 'SELECT data FROM drafts WHERE scope = ?', scope);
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

/** Runs as the user types, so it tells no subscriber; touch `Drafts` when typing ends. */
export function putDraft<Values>(
  { sql }: Writer,
  recordId: string,
  scope: string,
  draft: Draft<Values>,
): Promise<void> {
  const query = 'INSERT OR REPLACE INTO drafts (record_id, scope, data) VALUES (?, ?, ?)';
  return sql.run(query, recordId, scope, JSON.stringify(draft));
}

export function deleteDraft({ sql }: Writer, recordId: string): Promise<void> {
  return sql.run('DELETE FROM drafts WHERE record_id = ?', recordId);
}
