import type { Stamp } from '@Core/stamps';
import { setUpAccount, userIdFor } from '../accounts/accounts';
import { eraseUserData, type DeletionRequest } from '../accounts/deletion';
import { endAllSessions } from '../auth/deviceSessions';
import type { Database, Queries } from '../database/database';
import { removeErasedRecords } from '../database/erasedRecords';
import { recordPages } from '../database/recordPages';
import { lockDiary } from '../sync/diaries';

/**
 * Narrows a deletion to what is older than it. The user may have started again on this database,
 * so what arrived later stays, unless it is old writing from a phone that had not been told.
 */
async function spareLaterRecords(queries: Queries, userId: string, deletedAt: Stamp) {
  const erasedUpTo = Date.parse(deletedAt);
  await queries.updateTable('diary').set({ erasedUpTo }).where('userId', '=', userId).execute();
  for await (const rows of recordPages(queries, userId, erasedUpTo)) {
    const oldKeys = rows
      // An open cycle has no stamp of its own and no text, and newer goals may hang from it.
      .filter(({ entity, body }) => entity !== 'Cycle' && JSON.parse(body).updatedAt <= deletedAt)
      .map(({ key }) => key);
    if (oldKeys.length === 0) continue;
    await queries
      .deleteFrom('record')
      .where('userId', '=', userId)
      .where('key', 'in', oldKeys)
      .execute();
  }
}

/** Carries out a deletion that was requested of another database, unless this one knows of it. */
export async function repeatDeletion(database: Database, request: DeletionRequest) {
  const { email, deletionRequestedAt } = request;
  const userId = userIdFor(email);
  const isNews = await database.write(async (queries) => {
    await setUpAccount(queries, email);
    const diary = await lockDiary(queries, userId, new Date());
    if ((diary.deletionRequestedAt ?? '') >= deletionRequestedAt) return false;

    const sentLater = await queries
      .selectFrom('platformData')
      .selectAll()
      .where('userId', '=', userId)
      .where('kind', '<>', 'subscription')
      .where('updatedAt', '>', Date.parse(deletionRequestedAt))
      .execute();
    await eraseUserData(queries, userId, deletionRequestedAt);
    if (sentLater.length > 0) await queries.insertInto('platformData').values(sentLater).execute();
    await spareLaterRecords(queries, userId, deletionRequestedAt);
    await endAllSessions(queries, userId);
    return true;
  });
  if (isNews) await removeErasedRecords(database, userId);
}
