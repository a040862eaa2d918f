import { randomUUID } from 'node:crypto';
import { setUpAccount, userIdFor } from '../accounts/accounts';
import { eraseUserData, listDeletionRequests, type DeletionRequest } from '../accounts/deletion';
import { endAllSessions } from '../auth/deviceSessions';
import type { Database, Queries } from '../database/database';
import { finishDeletions } from '../database/erasedRecords';
import { recordTable } from '../database/recordTables';
import { OperatorError } from '../operatorError';
import { writePlatformData } from '../platform/platformData';
import { readDiary } from '../sync/diaries';
import { BACKUP_HEADER, backupLineSchema, type BackupLine } from './backupFormat';

type Lines = AsyncIterable<string> | Iterable<string>;

function parseLine(text: string): BackupLine {
  try {
    return backupLineSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new OperatorError('The backup is damaged.', { cause });
  }
}

async function* readBackup(lines: Lines) {
  let started = false;
  let ended = false;
  for await (const text of lines) {
    if (started) {
      const line = parseLine(text);
      ended = line.type === 'end';
      yield line;
    } else if (text.trim() !== BACKUP_HEADER) {
      throw new OperatorError('This is not a backup that this release can read.');
    }
    started = true;
  }
  if (!ended) throw new OperatorError('The backup is cut short.');
}

async function restoreAccount(queries: Queries, line: Extract<BackupLine, { type: 'account' }>) {
  const userId = await setUpAccount(queries, line.email, line.displayName);
  const current = await readDiary(queries, userId);
  await queries
    .updateTable('diary')
    .set({
      lastServerTime: Math.max(line.lastServerTime, current.lastServerTime),
      deletionRequestedAt: line.deletionRequestedAt,
    })
    .where('userId', '=', userId)
    .execute();
  for (const { kind, body } of line.platformData) {
    await writePlatformData(queries, userId, kind, JSON.parse(body));
  }
}

/** Returns whether the backup was older than the request. */
async function repeatDeletion(queries: Queries, { email, deletionRequestedAt }: DeletionRequest) {
  const userId = await setUpAccount(queries, email);
  const diary = await readDiary(queries, userId);
  if ((diary.deletionRequestedAt ?? '') >= deletionRequestedAt) return false;
  await eraseUserData(queries, userId, deletionRequestedAt);
  return true;
}

/**
 * Replaces every diary with the backup's, all or nothing. Accounts made since and open sessions
 * stay, and the new epoch makes each phone send what the backup lacks. Deletions since the backup
 * are repeated: those that this database knows of, and those `listed`.
 */
export async function restore(database: Database, lines: Lines, listed: DeletionRequest[] = []) {
  const totals = { accounts: 0, records: 0, deletions: 0 };
  await database.writeAlone('diary', async (queries) => {
    const known = await listDeletionRequests(queries);
    for (const { userId } of await queries.selectFrom('diary').select('userId').execute()) {
      await queries.deleteFrom(recordTable(queries, userId)).execute();
    }
    await queries.deleteFrom('platformData').execute();

    for await (const line of readBackup(lines)) {
      if (line.type === 'account') {
        await restoreAccount(queries, line);
        totals.accounts += 1;
      } else if (line.type === 'records') {
        const userId = userIdFor(line.email);
        const rows = line.rows.map((row) => ({ userId, ...row }));
        await queries.insertInto(recordTable(queries, userId)).values(rows).execute();
        totals.records += rows.length;
      }
    }

    for (const request of known) totals.deletions += Number(await repeatDeletion(queries, request));
    for (const request of listed) {
      if (!(await repeatDeletion(queries, request))) continue;
      // This database never saw the request, so it has not signed the user's phones out either.
      await endAllSessions(queries, userIdFor(request.email));
      totals.deletions += 1;
    }
    await queries.updateTable('diary').set({ syncEpoch: randomUUID() }).execute();
  });
  await finishDeletions(database);
  return totals;
}
