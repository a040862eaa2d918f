import { randomUUID } from 'node:crypto';
import { userIdFor } from '../accounts/accounts';
import type { DeletionRequest } from '../accounts/deletion';
import type { Database } from '../database/database';
import { finishDeletions } from '../database/erasedRecords';
import { prepareRecordTable } from '../database/recordTables';
import { readBackup, type BackupAccount, type Lines } from './backupFormat';
import { repeatDeletion } from './repeatDeletion';
import { hasFollowed, restoreAccount } from './restoreAccount';
import { restoreRecords } from './restoreRecords';

const TABLE_BATCH_MS = 500;

/** Reads a backup to its end without changing anything. Throws unless all of it can be restored. */
export async function examineBackup({ queries }: Database, lines: Lines) {
  let knowsDeletions = true;
  const userIds: string[] = [];
  for await (const line of readBackup(lines)) {
    if (line.type !== 'account') continue;
    knowsDeletions &&= await hasFollowed(queries, line);
    userIds.push(userIdFor(line.email));
  }
  return { knowsDeletions, userIds };
}

/** A running server rereads SQLite's whole schema after each change, so tables come in batches. */
export async function prepareTables(database: Database, userIds: string[]) {
  const waiting = [...userIds];
  while (waiting.length > 0) {
    await database.write(async (queries) => {
      const end = performance.now() + TABLE_BATCH_MS;
      for (let userId; performance.now() < end && (userId = waiting.pop());) {
        await prepareRecordTable(queries, userId);
      }
    });
  }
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
  for await (const line of readBackup(lines)) {
    if (line.type === 'account') {
      account = line;
      const { email, deletionRequestedAt } = line;
      if (deletionRequestedAt) await repeatDeletion(database, { email, deletionRequestedAt });
      totals.deletions += Number(await database.write((queries) => restoreAccount(queries, line)));
      totals.accounts += 1;
    } else if (line.type === 'records' && account) {
      totals.records += await restoreRecords(database, account, line.rows);
    }
  }
  // Each phone then sends its whole diary, which brings back what the backup lacks too.
  await database.write((queries) =>
    queries.updateTable('diary').set({ syncEpoch: randomUUID() }).execute(),
  );
  await database.scrub();
  return totals;
}
