import type { DiaryRow, Queries } from '../database/database';
import { Refusal } from '../http/errors';
import type { Stamp } from '@Core/stamps';

const noAccount = () => new Refusal(401, 'unauthorized', 'This account does not exist');

export function readDiary(queries: Queries, userId: string): Promise<DiaryRow> {
  return queries
    .selectFrom('diary')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(noAccount);
}

/**
 * Holds the diary until the transaction ends. Its writers then commit in the order of their server
 * times, so a pull cannot pass over a row that is still to appear.
 */
export function lockDiary(queries: Queries, userId: string): Promise<DiaryRow> {
  // An update that changes nothing, because SQLite has no `for update`.
  return queries
    .updateTable('diary')
    .set((row) => ({ lastServerTime: row.ref('lastServerTime') }))
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(noAccount);
}

/** Stops a phone that has not heard of a deletion from bringing the data back. */
export function refuseIfErased(diary: DiaryRow, lastSeen: Stamp | null | undefined, now: Date) {
  const { deletionRequestedAt, syncEpoch } = diary;
  if (!deletionRequestedAt || (lastSeen && lastSeen >= deletionRequestedAt)) return;
  throw new Refusal(409, 'account_erased', "This account's data was deleted", {
    deletionRequestedAt,
    serverNow: now.toISOString(),
    syncEpoch,
  });
}
