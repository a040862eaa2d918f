import { randomUUID } from 'node:crypto';
import { domainToASCII, domainToUnicode } from 'node:url';
import { sql } from 'kysely';
import { v5 } from 'uuid';
import * as z from 'zod/mini';
import type { Queries } from '../database/database';

// Part of the stored format: changing it would part every user from their diary.
const USER_NAMESPACE = '7b0f4a0e-5d0c-4f0b-9b58-2f6c1f3a8e41';

// RFC 6531's unquoted addresses, in any script. Quotes, brackets, commas and invisible characters
// stay out, so that an address cannot be read as two, or as part of a mail header.
const WORD = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN = '([a-z0-9][a-z0-9-]*\\.)+([a-z]{2,}|xn--[a-z0-9-]+)';
const ADDRESS = new RegExp(`^${WORD}(\\.${WORD})*@${DOMAIN}$`, 'u');

const INTERNATIONAL_DOMAIN = /(?<=@)(?=.*\P{ASCII})[\P{ASCII}a-z0-9.-]+$/u;
const withinLimit = z.maxLength(254, { abort: true });

/** An address in the one form that we store: trimmed, in lower case, with its domain in ASCII. */
export const emailSchema = z.pipe(
  z.string().check(
    z.normalize('NFKC'),
    z.trim(),
    z.toLowerCase(),
    withinLimit,
    z.overwrite((email: string) =>
      email.replace(INTERNATIONAL_DOMAIN, (name) => domainToASCII(name)),
    ),
  ),
  z.email({ pattern: ADDRESS, error: 'Must be an email address' }).check(withinLimit),
);

/** A stored address as its owner writes it. */
export const readableEmail = (email: string) =>
  email.replace(/[^@]+$/, (name) => domainToUnicode(name) || name);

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
  await queries
    .insertInto('diary')
    .values({ userId, tag: randomUUID(), syncEpoch: randomUUID(), lastServerTime: 0 })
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
