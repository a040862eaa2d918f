import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { v5 } from 'uuid';
import * as z from 'zod/mini';
import type { Queries } from '../database/database';
import { prepareRecordTable } from '../database/recordTables';

// Part of the stored format: changing it would part every user from their diary.
const USER_NAMESPACE = '7b0f4a0e-5d0c-4f0b-9b58-2f6c1f3a8e41';

/** An address in the one form that we store: no surrounding spaces, lower case. */
export const emailSchema = z.pipe(
  z.string().check(z.normalize('NFKC'), z.trim(), z.toLowerCase(), z.maxLength(254)),
  z.email('Must be an email address'),
);

/**
 * A phone files its diary under the user id. Deriving the id from the address means that the phone
 * finds its account again even if the server is restored from before that account was made.
 */
export const userIdFor = (email: string) => v5(email, USER_NAMESPACE);

export function findAccount(queries: Queries, userId: string) {
  return queries
    .selectFrom('user')
    .select(['id', 'email', 'name as displayName'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

export async function openDiary(queries: Queries, userId: string) {
  await prepareRecordTable(queries, userId);
  await queries
    .insertInto('diary')
    .values({ userId, syncEpoch: randomUUID(), lastServerTime: 0, deletionRequestedAt: null })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Creates the account unless it exists, and returns its id. */
export async function setUpAccount(queries: Queries, email: string, displayName?: string) {
  const id = userIdFor(email);
  const createdAt = new Date().toISOString();
  await queries
    .insertInto('user')
    // Every way of signing in proves the address, so the account need not wait to be claimed.
    .values({ id, email, name: '', emailVerified: sql`true`, createdAt, updatedAt: createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await openDiary(queries, id);
  if (displayName !== undefined) {
    await queries.updateTable('user').set({ name: displayName }).where('id', '=', id).execute();
  }
  return id;
}
