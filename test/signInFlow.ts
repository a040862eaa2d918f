import { createHash, randomUUID } from 'node:crypto';
import { OAUTH_CLIENT } from '@Core/oauthClient';

/**
 * The app's and the browser's steps through the hosted sign-in, over any fetch. Each returns the
 * server's response with redirects not followed.
 */
export function signInFlow(url: string, send: typeof fetch = fetch) {
  const verifier = randomUUID() + randomUUID();
  const get = (path: string) => send(new URL(path, url), { redirect: 'manual' });
  const post = (path: string, fields: Record<string, string>) =>
    send(url + path, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
  const app = { client_id: OAUTH_CLIENT.id, redirect_uri: OAUTH_CLIENT.phoneRedirectUri as string };
  let flow = '';

  function authorizeUrl(overrides: Record<string, string> = {}) {
    app.redirect_uri = overrides.redirect_uri ?? app.redirect_uri;
    const query = new URLSearchParams({
      ...app,
      response_type: 'code',
      scope: OAUTH_CLIENT.scopes.join(' '),
      state: 'app-state',
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
      resource: url,
      prompt: 'login',
      method: 'email',
      ...overrides,
    });
    return `${url}/api/auth/oauth2/authorize?${query}`;
  }

  return {
    get,
    authorizeUrl,
    async open(overrides?: Record<string, string>) {
      const response = await get(authorizeUrl(overrides));
      flow = new URL(response.headers.get('location') ?? '', url).search.slice(1);
      return response;
    },
    sendCode: (email: string) => post('/sign-in/email', { flow, email }),
    resendCode: (email: string) => post('/sign-in/email', { flow, email, resend: 'yes' }),
    enterCode: (email: string, code: string) => post('/sign-in/code', { flow, email, code }),
    /** Takes the address that the page sent the browser back to. */
    exchange: (redirect: string, overrides: Record<string, string> = {}) =>
      post('/api/auth/oauth2/token', {
        ...app,
        grant_type: 'authorization_code',
        code: new URL(redirect).searchParams.get('code') ?? '',
        code_verifier: verifier,
        resource: url,
        ...overrides,
      }),
  };
}

export interface Session {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

/** Signs in by emailed code, from the authorization request to `/me`. */
export async function signInByEmail(
  url: string,
  email: string,
  readCode: () => string | Promise<string>,
  send: typeof fetch = fetch,
): Promise<Session> {
  const flow = signInFlow(url, send);
  await flow.open();
  await flow.sendCode(email);
  const page = await flow.enterCode(email, await readCode());
  const redirect = page.headers.get('location');
  if (!redirect) throw new Error(`Sign-in stopped with ${page.status}: ${await page.text()}`);
  const tokens = await (await flow.exchange(redirect)).json();
  const headers = { authorization: `Bearer ${tokens.access_token}` };
  const me = await (await send(`${url}/me`, { headers })).json();
  if (!me.id) throw new Error(`No session: ${JSON.stringify({ tokens, me })}`);
  return { userId: me.id, accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}
