import type { EntityRecord } from '@Core/entities';
import { settingsId } from '@Core/ids';
import { preferencesIn } from '@Core/preferences';
import type { Queries } from '../database/database';
import { unscopedKey } from './recordKeys';

const recordsOf = (queries: Queries, userId: string) =>
  queries.selectFrom('record').select(['entity', 'body']).where('userId', '=', userId);

/** Reads through the diary's keys, which is quick enough for the rare Discard that it serves. */
export async function findChange(
  queries: Queries,
  userId: string,
  id: string,
): Promise<EntityRecord | null> {
  const row = await recordsOf(queries, userId)
    .where('key', 'like', `%${unscopedKey(id)}`)
    .executeTakeFirst();
  return row ? { entity: row.entity, record: JSON.parse(row.body) } : null;
}

export async function readSettings(queries: Queries, userId: string) {
  const row = await recordsOf(queries, userId)
    .where('key', '=', unscopedKey(settingsId(userId)))
    .where('entity', '=', 'Settings')
    .executeTakeFirst();
  return preferencesIn(row && JSON.parse(row.body));
}
