import * as z from 'zod/mini';
import { ENTITIES, ENTITY_NAMES, type Entity, type EntityRecord } from '@Core/entities';
import { idField } from '@Core/fields';
import { describeIssues } from '../http/errors';
import { keyOf } from './recordKeys';

const itemSchema = z.object({
  id: idField,
  entity: z.enum(ENTITY_NAMES),
  recordId: idField,
  op: z.enum(['upsert', 'delete']),
  // The rest of the payload is the record, which its entity's schema checks.
  payload: z.object({ replaces: z.nullish(z.array(z.string().check(z.trim()))) }),
});

/** All that `checkItem` takes, as one schema for the OpenAPI description. */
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
  replaces: string[];
}

function naturalIdOf<E extends Entity>(userId: string, { entity, record }: EntityRecord<E>) {
  return ENTITIES[entity].naturalId?.(userId, record) ?? record.id;
}

/** Returns the item as it will be merged, or the reason for rejecting it. */
export function checkItem(userId: string, sent: unknown): ValidItem | string {
  const item = envelope.safeParse(sent);
  if (item.error) return describeIssues(item.error);
  const { id, entity, recordId, op, payload } = item.data;
  const parsed = recordSchemas[entity].safeParse((sent as { payload: unknown }).payload);
  if (parsed.error) return describeIssues(parsed.error);

  const record = parsed.data;
  const valid = {
    id,
    key: keyOf({ entity, record }),
    entity,
    record,
    replaces: payload.replaces ?? [],
  };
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
