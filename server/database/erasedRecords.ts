import type { Database, Queries } from './database';
import { pageEnd } from './recordPages';

const RETRY_MS = 1000;

/** Tries at once, and then in the background for as long as the log is in use. */
export async function emptyLogSoon(database: Database) {
  try {
    if (!(await database.emptyLog())) setTimeout(emptyLogSoon, RETRY_MS, database).unref();
  } catch (error) {
    console.error(`Deleted text stays in the write-ahead log until the next compaction. ${error}`);
  }
}

/** Returns whether any are left. */
async function removePage(queries: Queries, userId: string): Promise<boolean> {
  const diary = queries.updateTable('diary').where('userId', '=', userId);
  // An update and not a select, to hold the diary against another instance doing the same.
  const { erasedUpTo } = await diary
    .set(({ ref }) => ({ erasedUpTo: ref('erasedUpTo') }))
    .returning('erasedUpTo')
    .executeTakeFirstOrThrow();
  if (erasedUpTo === null) return false;

  const end = Math.min((await pageEnd(queries, userId, 0)) ?? Infinity, erasedUpTo);
  await queries
    .deleteFrom('record')
    .where('userId', '=', userId)
    .where('serverTime', '<=', end)
    .execute();
  if (end < erasedUpTo) return true;

  await diary.set({ erasedUpTo: null, storedBytes: null }).execute();
  await queries.insertInto('pendingCompaction').values({ erasedAt: Date.now() }).execute();
  return false;
}

/** Removes the records that a deletion has marked, a page at a time so that others are served. */
export async function removeErasedRecords(database: Database, userId: string) {
  while (await database.write((queries) => removePage(queries, userId), userId));
  await emptyLogSoon(database);
}

/** Completes the deletions that a crash or an outage cut short. */
export async function finishDeletions(database: Database) {
  const unfinished = await database.queries
    .selectFrom('diary')
    .select('userId')
    .where('erasedUpTo', 'is not', null)
    .execute();
  for (const { userId } of unfinished) await removeErasedRecords(database, userId);
}
