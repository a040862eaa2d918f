import { setTimeout as pause } from 'node:timers/promises';
import type { Database, Queries } from './database';

/** Deletions gather for this long, so that an hourly check compacts at most once in their day. */
const WAIT_MS = 22 * 60 * 60 * 1000;
const RETRY_MS = 100;

/** Whether a deletion from `time` or before still waits for a compaction. */
async function isPending(queries: Queries, time: number) {
  const pending = queries.selectFrom('pendingCompaction').select('erasedAt');
  return Boolean(await pending.where('erasedAt', '<=', time).executeTakeFirst());
}

export const isCompactionDue = (queries: Queries) => isPending(queries, Date.now() - WAIT_MS);

/** Clears what deletions have left in free space. Returns false if there has been none. */
export async function compactAfterDeletions(database: Database): Promise<boolean> {
  const start = Date.now();
  if (!(await isPending(database.queries, start))) return false;
  await database.compact();
  while (!(await database.emptyLog())) await pause(RETRY_MS);
  await database.write((queries) =>
    queries.deleteFrom('pendingCompaction').where('erasedAt', '<=', start).execute(),
  );
  return true;
}
