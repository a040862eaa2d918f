import { setUpAccount, userIdFor } from '../accounts/accounts';
import type { DiaryRow, Queries } from '../database/database';
import { lockDiary } from '../sync/diaries';
import type { BackupAccount, BackupSession } from './backupFormat';

export const isErasedSince = (diary: DiaryRow, account: BackupAccount) =>
  (diary.deletionRequestedAt ?? '') > (account.deletionRequestedAt ?? '');

export type AccountOrigin = Pick<BackupAccount, 'email' | 'createdAt' | 'lastServerTime'>;

/** Whether the account was backed up from this database. */
export async function cameFromHere(queries: Queries, account: AccountOrigin): Promise<boolean> {
  const user = await queries
    .selectFrom('user')
    .select('createdAt')
    .where('id', '=', userIdFor(account.email))
    .executeTakeFirst();
  if (!user) return false;
  const createdAt = new Date(user.createdAt).getTime();
  if (account.createdAt !== undefined) return createdAt === account.createdAt;
  // Version 1 dates an account only by its last push, if it has made one.
  return createdAt <= (account.lastServerTime || Infinity);
}

async function keepNewer(queries: Queries, userId: string, data: BackupAccount['platformData'][0]) {
  await queries
    .insertInto('platformData')
    .values({ userId, ...data })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind'])
        .doUpdateSet(data)
        .where('platformData.updatedAt', '<', data.updatedAt),
    )
    .execute();
}

/** The token comes back expired, so all that its phone can learn is why it must sign in. */
async function recordSession(
  queries: Queries,
  userId: string,
  { id, erased, digest }: BackupSession,
) {
  await queries
    .insertInto('deviceSession')
    .values({ id, userId, erased })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await queries
    .insertInto('refreshToken')
    .values({ digest, sessionId: id, spent: 0, expiresAt: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Restores all but the records. Returns whether the diary has been deleted since the backup. */
export async function restoreAccount(queries: Queries, account: BackupAccount): Promise<boolean> {
  const isOwnBackup = await cameFromHere(queries, account);
  const userId = await setUpAccount(queries, account.email);
  const erased = isErasedSince(await lockDiary(queries, userId, new Date()), account);
  for (const data of account.platformData) {
    if (!erased || data.kind === 'subscription') await keepNewer(queries, userId, data);
  }
  // A name or a session that is gone from the backup's own database was removed on purpose.
  if (isOwnBackup) return erased;

  const { tag, sessions = [] } = account;
  if (tag) await queries.updateTable('diary').set({ tag }).where('userId', '=', userId).execute();
  for (const session of sessions) {
    await recordSession(queries, userId, erased ? { ...session, erased: 1 } : session);
  }
  if (!erased) {
    await queries
      .updateTable('user')
      .set({ name: account.displayName })
      .where('id', '=', userId)
      .where('name', '=', '')
      .execute();
  }
  return erased;
}
