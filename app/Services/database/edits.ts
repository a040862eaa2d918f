import { ENTITIES, type Entity, type EntityRecord, type RecordTypes } from '@Core/entities';
import { mergeRecord } from '@Core/merge';
import { stampEdit, UNTYPED_STAMP, type Stamp } from '@Core/stamps';
import type { Writer } from './Diary';
import { getRecord, putRecords } from './records';

/** A record as an operation states it. An ordinary edit gives no `otherTexts`. */
export type Unstamped<E extends Entity> = Omit<RecordTypes[E], 'updatedAt' | 'otherTexts'> & {
  otherTexts?: string[];
};

/**
 * Writes a user's edit and its outbox item. `replaces` names the texts that the user saw this
 * edit replace; any other text that it displaces is kept in `otherTexts`.
 */
export async function editRecord<E extends Entity>(
  writer: Writer,
  entity: E,
  fields: Unstamped<E>,
  replaces: readonly string[] = [],
): Promise<RecordTypes[E]> {
  return editOver(writer, entity, await getRecord(writer, entity, fields.id), fields, replaces);
}

/** As `editRecord`, for a caller that has read the record in this transaction already. */
export async function editOver<E extends Entity>(
  writer: Writer,
  entity: E,
  stored: RecordTypes[E] | undefined,
  fields: Unstamped<E>,
  replaces: readonly string[],
): Promise<RecordTypes[E]> {
  const incoming = checked(entity, fields, stampEdit(writer.now(), stored?.updatedAt));
  const saved = ENTITIES[entity].typedText?.(incoming);
  const replaced = replaces.filter((text) => incoming.deleted || text !== saved);
  const record = mergeRecord(entity, stored, incoming, replaced);
  await putRecords(writer, [{ entity, record }]);
  await queueRecord(writer, { entity, record: incoming }, replaced);
  return record;
}

/** Writes what nobody typed, such as a routine fill. An existing record or tombstone stays. */
export async function seedRecord<E extends Entity>(
  writer: Writer,
  entity: E,
  fields: Unstamped<E>,
): Promise<RecordTypes[E]> {
  const stored = await getRecord(writer, entity, fields.id);
  if (stored) return stored;
  const record = checked(entity, fields, UNTYPED_STAMP);
  await putRecords(writer, [{ entity, record }]);
  await queueRecord(writer, { entity, record });
  return record;
}

export async function queueRecord(
  writer: Writer,
  { entity, record }: EntityRecord,
  replaces: readonly string[] = [],
): Promise<void> {
  await writer.sql.run(
    'INSERT INTO outbox (id, entity, record_id, op, payload, queued_at) VALUES (?, ?, ?, ?, ?, ?)',
    writer.newId(),
    entity,
    record.id,
    record.deleted ? 'delete' : 'upsert',
    JSON.stringify({ ...record, replaces }),
    writer.now().toISOString(),
  );
  writer.touch('Outbox', record.updatedAt === UNTYPED_STAMP ? 'seed' : 'edit');
}

// The server applies the same schema, so nothing is queued that it would reject.
function checked<E extends Entity>(entity: E, fields: Unstamped<E>, updatedAt: Stamp) {
  return ENTITIES[entity].schema.parse({ ...fields, updatedAt });
}
