import { sql } from 'kysely';
import type { Queries } from './database';

/** What a backup or a deletion handles at a time, to need little memory and hold nobody up. */
export const PAGE = { rows: 500, bytes: 1024 * 1024 };

export const ROW_BYTES = sql<number>`octet_length(body) + octet_length("appliedItems")`;

/** For a query that another index serves better. SQLite would pick the one by time, and scan. */
export const UNINDEXED_TIME = sql<number>`"serverTime" + 0`;

export function rowsAfter(queries: Queries, userId: string, serverTime: number) {
  return queries
    .selectFrom('record')
    .where('userId', '=', userId)
    .where('serverTime', '>', serverTime);
}

/** The server time of the last row in the page after `start`, or undefined if no row is left. */
export async function pageEnd(queries: Queries, userId: string, start: number) {
  const sizes = await rowsAfter(queries, userId, start)
    .select(['serverTime', ROW_BYTES.as('bytes')])
    .orderBy('serverTime')
    .limit(PAGE.rows)
    .execute();
  let total = 0;
  return (sizes.find(({ bytes }) => (total += bytes) >= PAGE.bytes) ?? sizes.at(-1))?.serverTime;
}

/** The page of a user's rows after `start`, oldest first. It is empty if no row is left. */
export async function readPage(queries: Queries, userId: string, start: number) {
  return rowsAfter(queries, userId, start)
    .selectAll()
    .where('serverTime', '<=', (await pageEnd(queries, userId, start)) ?? start)
    .orderBy('serverTime')
    .execute();
}
