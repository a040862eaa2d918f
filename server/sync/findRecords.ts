import { sql } from 'kysely';
import type { EntityRecord } from '@Core/entities';
import { settingsId } from '@Core/ids';
import { preferencesIn } from '@Core/preferences';
import type { Queries } from '../database/database';
import { UNINDEXED_TIME } from '../database/recordPages';
import { unscopedKey } from './recordKeys';

/** A user's records, less those that a deletion has yet to remove. */
export function recordsOf(queries: Queries, userId: string) {
  const erasedUpTo = queries.selectFrom('diary').select('erasedUpTo').where('userId', '=', userId);
  return queries
    .selectFrom('record')
    .select(['entity', 'body'])
    .where('userId', '=', userId)
    .where(UNINDEXED_TIME, '>', sql<number>`coalesce(${erasedUpTo}, 0)`);
}

/** Scans the diary. That is quick enough, since a phone asks only when its user taps Discard. */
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
