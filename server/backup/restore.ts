import { randomUUID } from 'node:crypto';
import type { DeletionRequest } from '../accounts/deletion';
import type { Database } from '../database/database';
import { finishDeletions } from '../database/erasedRecords';
import { readBackup, type BackupAccount, type BackupRow, type Lines } from './backupFormat';
import { deletedRowTest } from './deletedRows';
import { repeatDeletion } from './repeatDeletion';
import { cameFromHere, restoreAccount, type AccountOrigin } from './restoreAccount';
import { restoreRecords } from './restoreRecords';

/** Reads a backup to its end, and returns its accounts. Throws unless all of it can be restored. */
export async function examineBackup(lines: Lines): Promise<AccountOrigin[]> {
  const accounts = [];
  for await (const line of readBackup(lines)) {
    if (line.type !== 'account') continue;
    const { email, createdAt, lastServerTime } = line;
    accounts.push({ email, createdAt, lastServerTime });
  }
  return accounts;
}

/** Only the database that a backup came from has seen every deletion since. */
export async function knowsDeletions({ queries }: Database, accounts: AccountOrigin[]) {
  for (const account of accounts) if (!(await cameFromHere(queries, account))) return false;
  return true;
}

/**
 * Adds what a backup has and the database lacks, leaving out the diaries deleted since: those that
 * this database knows of, and those `listed`. Nothing newer than the backup is touched. It works in
 * short transactions beside running servers, and if it is cut short it can be run again.
 */
export async function restore(database: Database, lines: Lines, listed: DeletionRequest[] = []) {
  const totals = { accounts: 0, records: 0, deletions: 0 };
  await finishDeletions(database);
  for (const request of listed) await repeatDeletion(database, request);

  let account: BackupAccount | undefined;
  let isDeleted: (row: BackupRow) => boolean;
  for await (const line of readBackup(lines)) {
    if (line.type === 'account') {
      account = line;
      isDeleted = deletedRowTest(line);
      const { email, deletionRequestedAt } = line;
      if (deletionRequestedAt) await repeatDeletion(database, { email, deletionRequestedAt });
      totals.deletions += Number(await database.write((queries) => restoreAccount(queries, line)));
      totals.accounts += 1;
    } else if (line.type === 'records' && account) {
      const rows = line.rows.filter((row) => !isDeleted(row));
      totals.records += await restoreRecords(database, account, rows);
    }
  }
  // Each phone then sends its whole diary, which brings back what the backup lacks too.
  await database.write((queries) =>
    queries.updateTable('diary').set({ syncEpoch: randomUUID() }).execute(),
  );
  return totals;
}
