import {
  ENTITY_NAMES,
  scopeOf,
  UNKNOWN_SCOPE,
  type Entity,
  type EntityRecord,
  type RecordTypes,
} from '@Core/entities';
import { foldText } from '@Core/text';
import type { Reader, Writer } from './Diary';
import type { SqlValue } from './SqlConnection';

/** Runs a query whose rows have a JSON `data` column. */
export async function selectData<T>({ sql }: Reader, query: string, ...values: SqlValue[]) {
  const rows = await sql.all<{ data: string }>(query, ...values);
  return rows.map(({ data }) => JSON.parse(data) as T);
}

/** The record with this id, tombstone or not. */
export async function getRecord<E extends Entity>(reader: Reader, entity: E, id: string) {
  const query = 'SELECT data FROM records WHERE id = ? AND entity = ?';
  return (await selectData<RecordTypes[E]>(reader, query, id, entity)).at(0);
}

/** Those of these records that the phone has, by id. */
export async function getRecords<R extends { id: string }>(reader: Reader, ids: string[]) {
  const query = 'SELECT data FROM records WHERE id IN (SELECT value FROM json_each(?))';
  const records = await selectData<R>(reader, query, JSON.stringify(ids));
  return new Map(records.map((record) => [record.id, record]));
}

/** The records in the given scopes, or all of the entity's. Tombstones are included. */
export function listRecords<E extends Entity>(reader: Reader, entity: E, scopes?: string[]) {
  return scopes
    ? selectData<RecordTypes[E]>(
        reader,
        'SELECT data FROM records WHERE entity = ? AND scope IN (SELECT value FROM json_each(?))',
        entity,
        JSON.stringify(scopes),
      )
    : selectData<RecordTypes[E]>(reader, 'SELECT data FROM records WHERE entity = ?', entity);
}

export async function listLive<E extends Entity>(reader: Reader, entity: E, scopes?: string[]) {
  return (await listRecords(reader, entity, scopes)).filter((record) => !record.deleted);
}

const searchKeyOf = ({ entity, record }: EntityRecord) =>
  entity === 'DiaryEntry' && 'text' in record && !record.deleted ? foldText(record.text) : null;

/** Stores rows as they are, in one statement, with no merge and no outbox item. */
export async function putRecords(writer: Writer, changes: EntityRecord[]): Promise<void> {
  const rows = changes.map((change) => {
    const scope = scopeOf(change);
    writer.touch(change.entity, scope);
    return [change.record.id, change.entity, scope, searchKeyOf(change), change.record];
  });
  await writer.sql.run(
    `INSERT OR REPLACE INTO records (id, entity, scope, phrase, data)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4 FROM json_each(?)`,
    JSON.stringify(rows),
  );
}

/** Brings into view the records that an earlier release pulled without knowing their entity. */
export async function fileNewlyKnown(writer: Writer): Promise<void> {
  const unfiled = await selectData<EntityRecord>(
    writer,
    `SELECT json_object('entity', entity, 'record', json(data)) AS data FROM records
     WHERE entity IN (SELECT value FROM json_each(?)) AND scope = ?`,
    JSON.stringify(ENTITY_NAMES),
    UNKNOWN_SCOPE,
  );
  if (unfiled.length > 0) await putRecords(writer, unfiled);
}
