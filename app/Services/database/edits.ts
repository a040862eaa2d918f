import isEqual from 'fast-deep-equal';
import { ENTITIES, type Entity, type RecordTypes } from '@Core/entities';
import { mergeRecord, otherTextsOf, typedTextOf } from '@Core/merge';
import { editedRecord, refilledEntry, type RecordEdit } from '@Core/merge/edit';
import type { DiaryEntry } from '@Core/records';
import { AUTOMATIC_STAMP, stampEdit } from '@Core/stamps';
import type { Writer } from './Diary';
import { getRecord, putRecords } from './records';
import { typedColumn } from './typed';

/** A record as an operation states it, without the fields that sync works out. */
export type Unstamped<E extends Entity> = Omit<RecordTypes[E], 'updatedAt' | 'otherTexts' | 'sync'>;

/**
 * Writes a user's edit and its outbox item. Only fields that differ from the stored record count as
 * changed. `replaces` names the texts that the user saw go; any other is kept in `otherTexts`.
 */
export function editRecord<E extends Entity>(
  writer: Writer,
  entity: E,
  fields: Unstamped<E>,
  replaces?: readonly string[],
): Promise<RecordTypes[E]> {
  return patchRecord(writer, entity, fields.id, fields, replaces);
}

/** As `editRecord`, for some of a stored record's fields. The rest stay as they are now. */
export async function patchRecord<E extends Entity>(
  writer: Writer,
  entity: E,
  id: string,
  changes: Partial<Unstamped<E>>,
  replaces?: readonly string[],
): Promise<RecordTypes[E]> {
  return editOver(writer, entity, await getRecord(writer, entity, id), changes, { replaces });
}

/** As `patchRecord`, for a caller that has read the record in this transaction already. */
export async function editOver<E extends Entity>(
  writer: Writer,
  entity: E,
  stored: RecordTypes[E] | undefined,
  changes: Partial<Unstamped<E>>,
  edit: Partial<RecordEdit> = {},
): Promise<RecordTypes[E]> {
  const { at = stampEdit(writer.now(), stored?.updatedAt), replaces = [] } = edit;
  const fields = checkedRecord(entity, stored, changes);
  const dismisses = otherTextsOf(entity, stored).some((text) => replaces.includes(text));
  const doesMore = dismisses || edit.restates?.length || edit.putsBack?.length;
  if (stored && !doesMore && isEqual(fields, stored)) return stored;
  const itemId = writer.newId();
  const edited = editedRecord(entity, stored, fields, { ...edit, at, itemId });
  return store(writer, entity, stored, edited, { id: itemId, replaces });
}

/** Writes what nobody typed, such as a new cycle. An existing record or tombstone stays. */
export async function seedRecord<E extends Entity>(
  writer: Writer,
  entity: E,
  fields: Unstamped<E>,
): Promise<RecordTypes[E]> {
  const stored = await getRecord(writer, entity, fields.id);
  return stored ?? store(writer, entity, undefined, checkedRecord(entity, undefined, fields));
}

/** Writes or withdraws a routine's fill in place of `stored`. Any edit made elsewhere beats it. */
export function refillEntry(
  writer: Writer,
  stored: DiaryEntry | undefined,
  fields: Unstamped<'DiaryEntry'>,
): Promise<DiaryEntry> {
  const fill = checkedRecord('DiaryEntry', undefined, fields);
  return store(writer, 'DiaryEntry', stored, stored ? refilledEntry(stored, fill) : fill);
}

/** Merges a record into the stored one, as the server will, and queues it. */
async function store<E extends Entity>(
  writer: Writer,
  entity: E,
  stored: RecordTypes[E] | undefined,
  incoming: RecordTypes[E],
  item = { id: writer.newId(), replaces: [] as readonly string[] },
): Promise<RecordTypes[E]> {
  const replaces = item.replaces.filter((text) => text !== typedTextOf(entity, incoming));
  const record = mergeRecord(entity, stored, incoming, { id: item.id, replaces });
  await putRecords(writer, [{ entity, record }]);
  await writer.sql.run(
    `INSERT INTO outbox (id, entity, record_id, op, payload, queued_at, typed)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    item.id,
    entity,
    record.id,
    incoming.deleted ? 'delete' : 'upsert',
    JSON.stringify({ ...incoming, replaces }),
    writer.now().toISOString(),
    typedColumn(incoming, writer.typed),
  );
  writer.touch('Outbox');
  return record;
}

/** Checks the changes as the server will, so that nothing is queued that it would reject. */
function checkedRecord<E extends Entity>(
  entity: E,
  stored: RecordTypes[E] | undefined,
  changes: object,
): RecordTypes[E] {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const record = { updatedAt: AUTOMATIC_STAMP, ...stored, ...Object.fromEntries(given) };
  const { data, error } = ENTITIES[entity].schema.safeParse(record);
  // A later release may allow values that this one does not. They stay while they are left alone.
  const isLeftAlone = (field: keyof typeof stored) => isEqual(record[field], stored?.[field]);
  if (error?.issues.some(({ path }) => !stored || !isLeftAlone(path[0] as never))) throw error;
  return (data ? { ...stored, ...data } : record) as RecordTypes[E];
}
