import { createHmac } from 'node:crypto';
import type { TokensResponse } from '@Core/wire';
import type { Queries } from '../database/database';
import { HttpError } from '../http/errors';
import { digest } from '../secrets';
import type { Services } from '../services';
import { lockDiary, readDiary } from '../sync/diaries';
import { signAccessToken, type DeviceSession } from './accessTokens';
import { ACCESS_TOKEN_SECONDS } from './createAuth';
import { diaryDeletedSince, labelToken } from './tokenLabels';

// One phone's session is one row, which only a sign-in creates. Every token is checked against that
// row, so nothing that races with a sign-out or a deletion can outlive it.

const REFRESH_TOKEN_MS = 90 * 24 * 60 * 60 * 1000;

function findToken(queries: Queries, refreshToken: string) {
  return queries
    .selectFrom('refreshToken')
    .innerJoin('deviceSession', 'deviceSession.id', 'refreshToken.sessionId')
    .select(['id', 'userId', 'erased', 'spent', 'expiresAt'])
    .where('digest', '=', digest(refreshToken))
    .executeTakeFirst();
}

/** Makes a refresh token from a secret, and returns it. */
async function issueToken(queries: Queries, session: DeviceSession, secret: string) {
  const refreshToken = labelToken(await readDiary(queries, session.userId), secret);
  const fresh = { spent: 0 as const, expiresAt: Date.now() + REFRESH_TOKEN_MS };
  await queries
    .insertInto('refreshToken')
    .values({ digest: digest(refreshToken), sessionId: session.id, ...fresh })
    .onConflict((conflict) => conflict.column('digest').doUpdateSet(fresh))
    .execute();
  return refreshToken;
}

/** Returns the session's first refresh token, if given a secret for one. */
export async function saveSession(queries: Queries, session: DeviceSession, secret?: string) {
  await queries
    .insertInto('deviceSession')
    .values({ ...session, erased: 0 })
    .execute();
  return secret && issueToken(queries, session, secret);
}

/** Takes a finished sign-in over from better-auth, unless a deletion has cancelled it meanwhile. */
export function startSession({ database, now }: Services, session: DeviceSession, secret?: string) {
  return database.write(async (queries) => {
    await lockDiary(queries, session.userId, now());
    await queries.deleteFrom('oauthRefreshToken').where('sessionId', '=', session.id).execute();
    await queries
      .deleteFrom('session')
      .where('id', '=', session.id)
      .returning('id')
      .executeTakeFirstOrThrow(() => new HttpError(400, 'invalid_grant', 'Sign in again'));
    return saveSession(queries, session, secret);
  }, session.userId);
}

function sessionEnded(details = {}) {
  return new HttpError(401, 'session_ended', 'This session has ended. Sign in again.', details);
}

async function requireUsable(queries: Queries, refreshToken: string, now: Date) {
  const token = await findToken(queries, refreshToken);
  const deletedDiary = token
    ? token.erased && (await readDiary(queries, token.userId))
    : await diaryDeletedSince(queries, refreshToken);
  if (deletedDiary) {
    const { deletionRequestedAt, syncEpoch } = deletedDiary;
    const serverNow = now.toISOString();
    throw sessionEnded({ reason: 'account_erased', deletionRequestedAt, serverNow, syncEpoch });
  }
  if (!token || token.spent || token.expiresAt <= Date.now()) throw sessionEnded();
  return token;
}

/**
 * A token has exactly one successor, and works until that has been used, which proves that the
 * phone got it. So a lost answer can be asked for again, and a session can never fork.
 */
export async function refreshSession(
  { auth, config, database, now }: Services,
  refreshToken: string,
): Promise<TokensResponse> {
  const session = await requireUsable(database.queries, refreshToken, now());
  const nextSecret = createHmac('sha256', config.authSecret)
    .update(`refresh token after ${refreshToken}`)
    .digest('base64url');

  const successor = await database.write(async (queries) => {
    const { id, userId } = session;
    // Locks the session, so that the check below stays true until the commit.
    await queries.updateTable('deviceSession').set({ userId }).where('id', '=', id).execute();
    await requireUsable(queries, refreshToken, now());
    await queries
      .updateTable('refreshToken')
      .set({ spent: 1 })
      .where('sessionId', '=', id)
      .where('spent', '=', 0)
      .where('digest', '<>', digest(refreshToken))
      .execute();
    return issueToken(queries, session, nextSecret);
  }, session.userId);

  const accessToken = await signAccessToken(auth, session);
  return { accessToken, refreshToken: successor, expiresIn: ACCESS_TOKEN_SECONDS };
}

/** Any of the session's refresh tokens will do, spent or not. */
export async function endSession({ database }: Services, refreshToken: string) {
  const session = await findToken(database.queries, refreshToken);
  if (!session) return;
  await database.write(
    (queries) => queries.deleteFrom('deviceSession').where('id', '=', session.id).execute(),
    session.userId,
  );
}

/** For a deletion. The sessions stay on record, so that each phone can be told why it ended. */
export async function endAllSessions(queries: Queries, userId: string) {
  await queries
    .updateTable('deviceSession')
    .set({ erased: 1 })
    .where('userId', '=', userId)
    .execute();
  for (const table of ['oauthRefreshToken', 'session', 'account'] as const) {
    await queries.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

/** A session's last tokens stay after they expire: a phone idle for years must hear of a deletion. */
export async function sweepExpired(queries: Queries) {
  await queries
    .deleteFrom('refreshToken')
    .where('spent', '=', 1)
    .where('expiresAt', '<', Date.now())
    .execute();
  for (const table of ['oauthRefreshToken', 'session', 'verification'] as const) {
    await queries.deleteFrom(table).where('expiresAt', '<', new Date().toISOString()).execute();
  }
}
