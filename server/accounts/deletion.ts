import * as z from 'zod/mini';
import { stampField } from '@Core/fields';
import { stampEdit, type Stamp } from '@Core/stamps';
import { endAllSessions } from '../auth/deviceSessions';
import type { Queries } from '../database/database';
import { removeErasedRecords } from '../database/erasedRecords';
import type { Services } from '../services';
import { lockDiary } from '../sync/diaries';
import { emailSchema } from './accounts';

/** What the platform is told, and what a restore takes as the deletions to repeat. */
export const deletionListSchema = z.object({
  deletionRequests: z.array(z.object({ email: emailSchema, deletionRequestedAt: stampField })),
});

export type DeletionRequest = z.infer<typeof deletionListSchema>['deletionRequests'][number];

/**
 * Erases what the server received up to the time `upTo`, and ends every session. The address and the
 * subscription stay, so that the platform can be told and a paying client can start again. Records
 * are only marked: call `removeErasedRecords` once this has committed.
 */
export async function eraseUserData(
  queries: Queries,
  userId: string,
  deletionRequestedAt: Stamp,
  upTo = Number.MAX_SAFE_INTEGER,
) {
  await queries
    .updateTable('diary')
    .set({ deletionRequestedAt, erasedUpTo: upTo })
    .where('userId', '=', userId)
    .execute();
  await queries
    .deleteFrom('platformData')
    .where('userId', '=', userId)
    .where('kind', '<>', 'subscription')
    .where('updatedAt', '<=', upTo)
    .execute();
  await queries
    .updateTable('user')
    .set({ name: '', image: null })
    .where('id', '=', userId)
    .execute();
  await endAllSessions(queries, userId);
}

export async function requestDeletion({ database, now }: Services, userId: string): Promise<Stamp> {
  const requestedAt = await database.write(async (queries) => {
    const diary = await lockDiary(queries, userId, now());
    const stamp = stampEdit(now(), diary.deletionRequestedAt ?? undefined);
    await eraseUserData(queries, userId, stamp);
    return stamp;
  }, userId);
  await removeErasedRecords(database, userId);
  return requestedAt;
}

/** Each account's latest request, oldest first. */
export function listDeletionRequests(queries: Queries, since = '') {
  return queries
    .selectFrom('diary')
    .innerJoin('user', 'user.id', 'diary.userId')
    .select(['email', 'deletionRequestedAt'])
    .where('deletionRequestedAt', '>=', since)
    .orderBy('deletionRequestedAt')
    .$narrowType<{ deletionRequestedAt: Stamp }>()
    .execute();
}
