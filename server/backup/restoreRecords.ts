import { mergeRecord } from '@Core/merge';
import { userIdFor } from '../accounts/accounts';
import type { Database } from '../database/database';
import { lockDiary } from '../sync/diaries';
import { findRows, saveRows } from '../sync/push';
import type { BackupAccount, BackupRow } from './backupFormat';
import { isErasedSince } from './restoreAccount';

/** What to store, or undefined if the stored row already holds every change of the backup's. */
function combine(stored: BackupRow | undefined, saved: BackupRow): BackupRow | undefined {
  if (!stored) return saved;
  const [storedItems, savedItems] = [stored.appliedItems.split(' '), saved.appliedItems.split(' ')];
  const items = [...new Set([...savedItems, ...storedItems])];
  if (items.length === storedItems.length || stored.entity !== saved.entity) return undefined;
  if (items.length === savedItems.length) return saved;
  const merged = mergeRecord(saved.entity, JSON.parse(stored.body), JSON.parse(saved.body), []);
  return { ...saved, body: JSON.stringify(merged), appliedItems: items.join(' ') };
}

/** Merges one page of a backup into its diary, as a push would. Returns how many rows changed. */
export function restoreRecords(database: Database, account: BackupAccount, rows: BackupRow[]) {
  const userId = userIdFor(account.email);
  const keys = rows.map(({ key }) => ({ userId, key }));

  return database.write(async (queries) => {
    const diary = await lockDiary(queries, userId, new Date(), rows.length);
    // Asked for each page, since the user can delete their diary while the restore runs.
    if (isErasedSince(diary, account)) return 0;
    const stored = new Map((await findRows(queries, keys)).map((row) => [row.key, row]));
    let serverTime = diary.lastServerTime - rows.length;
    const changed = rows
      .flatMap((row) => combine(stored.get(row.key), row) ?? [])
      .map((row) => ({ userId, ...row, serverTime: ++serverTime }));
    await saveRows(queries, changed);
    return changed.length;
  });
}
