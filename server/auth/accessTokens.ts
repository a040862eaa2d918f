import { createLocalJWKSet, errors, jwtVerify } from 'jose';
import { LruMap } from 'toad-cache';
import { prepared } from '../database/prepared';
import type { Services } from '../services';
import { ACCESS_TOKEN_SECONDS, API_RESOURCE, type Auth } from './createAuth';

export interface DeviceSession {
  id: string;
  userId: string;
}

/** `sid` names the session and `sub` its user. */
export interface AccessClaims {
  sid: string;
  sub: string;
  exp: number;
}

export async function signAccessToken(auth: Auth, { id, userId }: DeviceSession): Promise<string> {
  const iat = Math.floor(Date.now() / 1000);
  const payload = { sid: id, sub: userId, aud: API_RESOURCE, iat, exp: iat + ACCESS_TOKEN_SECONDS };
  return (await auth.api.signJWT({ body: { payload } })).token;
}

const findSession = prepared((queries, [{ id }]: [{ id: string }, ...{ id: string }[]]) =>
  queries.selectFrom('deviceSession').select(['userId', 'erased']).where('id', '=', id),
);

/** Returns a function that finds an access token's session, unless it has expired or ended. */
export function accessTokenReader({ auth, database }: Services) {
  // Checking a signature costs more than a whole push, and a phone sends one token for minutes.
  const verified = new LruMap<AccessClaims>(10_000);

  async function verify(token: string) {
    try {
      const { payload } = await jwtVerify<AccessClaims>(
        token,
        async (header) => createLocalJWKSet(await auth.api.getJwks())(header),
        { audience: API_RESOURCE, algorithms: ['EdDSA'], requiredClaims: ['sid', 'exp'] },
      );
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return async (token: string) => {
    const claims = token && (verified.get(token) ?? (await verify(token)));
    if (!claims || claims.exp * 1000 <= Date.now()) return undefined;
    // Never cached: another instance may have ended the session.
    const [session] = await findSession(database.queries, [{ id: claims.sid }]);
    return session;
  };
}
