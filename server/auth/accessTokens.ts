import { createLocalJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import { LruMap } from 'toad-cache';
import { API_RESOURCE, type Auth } from './createAuth';

/** Returns a function that gives an access token's user id, or '' if it is not valid. */
export function accessTokenReader(auth: Auth) {
  // Checking a signature costs more than a whole push, and a phone sends one token for minutes.
  const verified = new LruMap<JWTPayload>(10_000);

  async function verify(token: string) {
    try {
      const { payload } = await jwtVerify(
        token,
        async (header) => createLocalJWKSet(await auth.api.getJwks())(header),
        { audience: API_RESOURCE, typ: 'at+jwt', algorithms: ['EdDSA'] },
      );
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return {};
      throw error;
    }
  }

  return async (token: string): Promise<string> => {
    if (!token) return '';
    const { sub = '', exp = 0 } = verified.get(token) ?? (await verify(token));
    return exp * 1000 > Date.now() ? sub : '';
  };
}
