import { sql } from 'kysely';
import type { Queries } from './database';

/** What maintenance handles at a time, so that it needs little memory and holds nobody up. */
export const PAGE = { rows: 500, bytes: 1024 * 1024 };

export function rowsAfter(queries: Queries, userId: string, serverTime: number) {
  return queries
    .selectFrom('record')
    .where('userId', '=', userId)
    .where('serverTime', '>', serverTime);
}

/** The server time of the last row in the page after `start`, or undefined if no row is left. */
export async function pageEnd(queries: Queries, userId: string, start: number) {
  const sizes = await rowsAfter(queries, userId, start)
    .select([
      'serverTime',
      sql<number>`octet_length(body) + octet_length("appliedItems")`.as('bytes'),
    ])
    .orderBy('serverTime')
    .limit(PAGE.rows)
    .execute();
  let total = 0;
  return (sizes.find(({ bytes }) => (total += bytes) >= PAGE.bytes) ?? sizes.at(-1))?.serverTime;
}

/** A user's rows after `start`, oldest first, a page at a time. */
export async function* recordPages(queries: Queries, userId: string, start = 0) {
  for (let end; (end = await pageEnd(queries, userId, start)) !== undefined; start = end) {
    yield rowsAfter(queries, userId, start)
      .select(['key', 'entity', 'serverTime', 'body', 'appliedItems'])
      .where('serverTime', '<=', end)
      .orderBy('serverTime')
      .execute();
  }
}
