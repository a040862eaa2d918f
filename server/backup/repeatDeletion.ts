import type { Stamp } from '@Core/stamps';
import { setUpAccount, userIdFor } from '../accounts/accounts';
import { eraseUserData, type DeletionRequest } from '../accounts/deletion';
import type { Database, Queries } from '../database/database';
import { removeErasedRecords } from '../database/erasedRecords';
import { readPage } from '../database/recordPages';
import { lockDiary } from '../sync/diaries';
import { idIn } from '../sync/recordKeys';

async function removeRows(queries: Queries, userId: string, keys: string[]) {
  if (keys.length === 0) return;
  await queries
    .deleteFrom('record')
    .where('userId', '=', userId)
    .where('key', 'in', keys)
    .execute();
}

/**
 * Goes through the records that reached this database after the deletion. The user may have started
 * again here, so it removes only those stamped before it, or unchanged since a backup brought them.
 * Each call of the result handles one page, and says whether there was one.
 */
function oldRecordRemover(userId: string, deletedAt: Stamp) {
  let cursor = Date.parse(deletedAt);
  // An open cycle is stamped 1970, so it waits until we know whether anything newer is in it.
  const oldCycles = new Set<string>();
  const cyclesInUse = new Set<string>();

  return async (queries: Queries): Promise<boolean> => {
    const rows = await readPage(queries, userId, cursor);
    const old = [];
    for (const { key, entity, serverTime, body, backupStamp } of rows) {
      const { id, updatedAt, cycleId } = JSON.parse(body);
      const isNew = updatedAt > deletedAt && updatedAt !== backupStamp;
      if (isNew) cyclesInUse.add(entity === 'Cycle' ? id : cycleId);
      else if (entity === 'Cycle') oldCycles.add(key);
      else old.push(key);
      cursor = serverTime;
    }
    if (rows.length === 0) old.push(...[...oldCycles].filter((key) => !cyclesInUse.has(idIn(key))));
    await removeRows(queries, userId, old);
    return rows.length > 0;
  };
}

/** Carries out a deletion that was requested of another database, unless this one knows of it. */
export async function repeatDeletion(database: Database, request: DeletionRequest) {
  const { email, deletionRequestedAt } = request;
  const userId = userIdFor(email);
  const removeOldPage = oldRecordRemover(userId, deletionRequestedAt);

  async function takeStep(queries: Queries) {
    await setUpAccount(queries, email);
    const diary = await lockDiary(queries, userId, new Date());
    if ((diary.deletionRequestedAt ?? '') >= deletionRequestedAt) return 'known';
    if (await removeOldPage(queries)) return 'more';
    await eraseUserData(queries, userId, deletionRequestedAt, Date.parse(deletionRequestedAt));
    return 'erased';
  }

  let outcome;
  do outcome = await database.write(takeStep);
  while (outcome === 'more');
  if (outcome === 'erased') await removeErasedRecords(database, userId);
}
