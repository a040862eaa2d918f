import { setTimeout as pause } from 'node:timers/promises';
import { isAPIError } from 'better-auth/api';
import { OAUTH_CLIENT } from '@Core/oauthClient';
import { type TokensResponse } from '@Core/wire';
import type { Queries } from '../database/database';
import { HttpError } from '../http/errors';
import { digest } from '../secrets';
import type { Services } from '../services';

// One phone's session is the refresh tokens that descend from one authorization code.

const REFRESH_ATTEMPTS = 10;

function findToken(queries: Queries, refreshToken: string) {
  return queries
    .selectFrom('oauthRefreshToken')
    .select(['id', 'authorizationCodeId'])
    .where('token', '=', digest(refreshToken))
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirst();
}

/**
 * A token works until one issued after it has been used, which proves that the phone got the
 * answer. So a lost answer can be asked for again, however much later.
 */
async function admitToken(queries: Queries, refreshToken: string): Promise<boolean> {
  const token = await findToken(queries, refreshToken);
  if (!token) return false;
  await queries
    .updateTable('oauthRefreshToken')
    .set({ revoked: null })
    .where('id', '=', token.id)
    .execute();
  await queries
    .deleteFrom('oauthRefreshToken')
    .where('authorizationCodeId', '=', token.authorizationCodeId)
    .where('revoked', 'is not', null)
    .where('id', '<>', token.id)
    .execute();
  return true;
}

export async function refreshSession(
  { auth, database }: Services,
  refreshToken: string,
): Promise<TokensResponse> {
  for (let attempt = 1; await database.write((tx) => admitToken(tx, refreshToken)); attempt++) {
    try {
      const tokens = await auth.api.oauth2Token({
        body: {
          grant_type: 'refresh_token',
          client_id: OAUTH_CLIENT.id,
          refresh_token: refreshToken,
        },
      });
      return {
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token ?? refreshToken,
        expiresIn: tokens.expires_in,
      };
    } catch (error) {
      // The library refuses the loser of two simultaneous refreshes. Its session is not over.
      if (!isAPIError(error)) throw error;
      if (attempt === REFRESH_ATTEMPTS) throw new HttpError(503, 'busy', 'Try again in a moment');
      await pause(Math.random() * 20 * attempt);
    }
  }
  throw new HttpError(401, 'session_ended', 'This session has ended. Sign in again.');
}

export async function endSession(queries: Queries, refreshToken: string) {
  const token = await findToken(queries, refreshToken);
  if (!token) return;
  await queries
    .deleteFrom('oauthRefreshToken')
    .where('authorizationCodeId', '=', token.authorizationCodeId)
    .execute();
}

export async function endAllSessions(queries: Queries, userId: string) {
  for (const table of ['oauthRefreshToken', 'session', 'account'] as const) {
    await queries.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

export async function sweepExpired(queries: Queries) {
  for (const table of ['oauthRefreshToken', 'session', 'verification'] as const) {
    await queries.deleteFrom(table).where('expiresAt', '<', new Date().toISOString()).execute();
  }
}
