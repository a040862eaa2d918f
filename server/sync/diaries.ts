import { sql } from 'kysely';
import type { Stamp } from '@Core/stamps';
import type { DiaryRow, Queries } from '../database/database';
import { prepared } from '../database/prepared';
import { HttpError } from '../http/errors';

const noAccount = () => new HttpError(401, 'unauthorized', 'This account does not exist');

export function readDiary(queries: Queries, userId: string): Promise<DiaryRow> {
  return queries
    .selectFrom('diary')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(noAccount);
}

type Claim = { userId: string; floor: number };

const catchUpServerTime = prepared((queries, [{ userId, floor }]: [Claim, ...Claim[]]) => {
  const last = sql.ref('lastServerTime');
  return queries
    .updateTable('diary')
    .set('lastServerTime', sql`case when ${last} > ${floor} then ${last} else ${floor} end`)
    .where('userId', '=', userId)
    .returningAll();
});

/**
 * Locks the diary until the transaction ends. The caller numbers its rows from `lastServerTime` + 1.
 * Rows therefore commit in the order of their times, and a pull cannot skip one that commits late.
 */
export async function lockDiary(queries: Queries, userId: string, now: Date): Promise<DiaryRow> {
  const [diary] = await catchUpServerTime(queries, [{ userId, floor: now.getTime() - 1 }]);
  if (!diary) throw noAccount();
  return diary;
}

/** Stops a phone that has not heard of a deletion from bringing the data back. */
export function refuseIfErased(diary: DiaryRow, lastSeen: Stamp | null | undefined, now: Date) {
  const { deletionRequestedAt, syncEpoch } = diary;
  if (deletionRequestedAt && (lastSeen ?? '') < deletionRequestedAt) {
    throw new HttpError(409, 'account_erased', "This account's data was deleted", {
      deletionRequestedAt,
      serverNow: now.toISOString(),
      syncEpoch,
    });
  }
  if (diary.erasedUpTo !== null) {
    throw new HttpError(503, 'busy', 'The deleted diary is still being removed. Try again.');
  }
}
