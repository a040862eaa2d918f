import * as z from 'zod/mini';
import { ENTITIES, ENTITY_NAMES, type Entity, type EntityRecord } from '@Core/entities';
import { idField } from '@Core/fields';
import { SYNC_LIMITS } from '@Core/limits';
import { describeIssues, HttpError } from '../http/errors';
import { keyOf } from './recordKeys';

const { pushValues, recordValues, recordDepth } = SYNC_LIMITS;

const itemSchema = z.object({
  id: idField,
  entity: z.enum(ENTITY_NAMES, 'This server cannot keep that kind of record until it is upgraded'),
  recordId: idField,
  op: z.enum(['upsert', 'delete']),
  // The rest of the payload is the record, which its entity's schema checks.
  payload: z.object({ replaces: z.nullish(z.array(z.string().check(z.trim()))) }),
});

/** All that `checkItems` takes of an item, as one schema for the OpenAPI description. */
export const wholeItemSchema = z.union(
  ENTITY_NAMES.map((entity) =>
    z.extend(itemSchema, {
      entity: z.literal(entity),
      payload: z.intersection(ENTITIES[entity].schema, itemSchema.shape.payload),
    }),
  ),
);

// Compiled, since checking is otherwise the largest part of a big push.
const envelope = z.compile(itemSchema);
const recordSchemas = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, z.compile(ENTITIES[entity].schema)]),
) as { [E in Entity]: (typeof ENTITIES)[E]['schema'] };

export interface ValidItem extends EntityRecord {
  id: string;
  key: string;
  replaces?: string[];
  /** As it was sent, so without the defaults that `record` has for fields left out. */
  payload: object;
}

/** Returns each item as it will be merged, or the reason for rejecting it. */
export function checkItems(userId: string, sent: unknown[]): (ValidItem | string)[] {
  // A schema reports every bad member of a list, so sizes are checked before any schema runs.
  const sizes = sent.map((item) => countValues(item, recordValues, recordDepth));
  if (sizes.filter(Number.isFinite).reduce((sum, size) => sum + size, 0) > pushValues) {
    throw new HttpError(413, 'too_large', `A push may have at most ${pushValues} values`);
  }
  return sent.map((item, index) =>
    Number.isFinite(sizes[index])
      ? checkItem(userId, item)
      : `A record may have at most ${recordValues} values, nested at most ${recordDepth} deep`,
  );
}

/** Counts a JSON value and all inside it. Past either limit it stops, and returns Infinity. */
function countValues(value: unknown, most: number, depth: number): number {
  if (typeof value !== 'object' || value === null) return 1;
  if (depth === 0) return Infinity;
  let count = 1;
  for (const member of Array.isArray(value) ? value : Object.values(value)) {
    count += countValues(member, most - count, depth - 1);
    if (count > most) return Infinity;
  }
  return count;
}

function naturalIdOf<E extends Entity>(userId: string, { entity, record }: EntityRecord<E>) {
  return ENTITIES[entity].naturalId?.(userId, record) ?? record.id;
}

function checkItem(userId: string, sent: unknown): ValidItem | string {
  const item = envelope.safeParse(sent);
  if (item.error) return describeIssues(item.error);
  const { id, entity, recordId, op } = item.data;
  const { payload } = sent as { payload: object };
  const parsed = recordSchemas[entity].safeParse(payload);
  if (parsed.error) return describeIssues(parsed.error);

  // Fields of a later release are kept as they came.
  const record = parsed.data;
  for (const name of Object.keys(payload) as (keyof typeof payload)[]) {
    if (name !== 'replaces' && !Object.hasOwn(record, name)) record[name] = payload[name];
  }
  const replaces = item.data.payload.replaces ?? undefined;
  const valid = { id, key: keyOf({ entity, record }), entity, record, replaces, payload };
  if (record.id !== recordId) return "recordId must be the payload's id";
  if (record.deleted !== (op === 'delete'))
    return 'op must be "delete" exactly when deleted is true';
  if ('userId' in record && record.userId !== userId) return 'The record belongs to another user';
  if (record.id !== naturalIdOf(userId, valid)) return `That is not the id of this ${entity}`;
  return valid;
}

/** The id to answer with, whatever else is wrong with the item. */
export function sentIdOf(sent: unknown): string | null {
  const id = (sent as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id : null;
}
