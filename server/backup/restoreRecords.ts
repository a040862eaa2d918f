import { mergeRecord } from '@Core/merge';
import { upgradeNotes } from '@Core/upgradeNotes';
import { userIdFor } from '../accounts/accounts';
import type { Database } from '../database/database';
import { lockDiary } from '../sync/diaries';
import { LockedRows, type RowContent } from '../sync/LockedRows';
import type { BackupAccount, BackupRow } from './backupFormat';
import { isErasedSince } from './restoreAccount';

/** What to store, or undefined if the stored row already holds every change of the backup's. */
function combine(stored: RowContent | undefined, saved: BackupRow): BackupRow | undefined {
  if (!stored) return saved;
  if (stored.body === saved.body || stored.entity !== saved.entity) return undefined;
  const [storedItems, savedItems] = [stored.appliedItems.split(' '), saved.appliedItems.split(' ')];
  const items = [...new Set([...savedItems, ...storedItems])];
  // A row that has all of the other's items, and more, is a later version of it.
  if (storedItems.length !== savedItems.length) {
    if (items.length === storedItems.length) return undefined;
    if (items.length === savedItems.length) return saved;
  }
  const body = JSON.stringify(
    mergeRecord(saved.entity, JSON.parse(stored.body), JSON.parse(saved.body)),
  );
  return body === stored.body ? undefined : { ...saved, body, appliedItems: items.join(' ') };
}

/** Merges one page of a backup into its diary, as a push would. Returns how many rows changed. */
export function restoreRecords(database: Database, account: BackupAccount, rows: BackupRow[]) {
  const userId = userIdFor(account.email);
  const keys = rows.map(({ key }) => key);

  return database.write(async (queries) => {
    const diary = await lockDiary(queries, userId, new Date());
    // Asked for each page, since the user can delete their diary while the restore runs.
    if (isErasedSince(diary, account)) return 0;
    const live = await LockedRows.open(queries, diary, keys);
    let changed = 0;
    for (const saved of rows) {
      const row = { ...saved, body: upgradeNotes(saved.entity, saved.body) };
      const stored = await live.get(row.key);
      const combined = combine(stored, row);
      if (!combined) continue;
      await live.replace(
        stored,
        combined,
        combined === row ? JSON.parse(row.body).updatedAt : null,
      );
      changed += 1;
    }
    await live.save();
    return changed;
  });
}
