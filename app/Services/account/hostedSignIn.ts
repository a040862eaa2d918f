import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import * as z from 'zod/mini';
import { OAUTH_CLIENT, type SignInMethod } from '@Core/oauthClient';
import { meResponseSchema, tokensResponseSchema } from '@Core/wire';
import { tokensFrom } from '@Services/api/ApiClient';
import type { Network } from '@Services/api/Network';
import { request, withTimeout } from '@Services/api/request';
import { sessionFrom, type Session } from './Device';
import { redirectUri } from './host';

/** For each wait on the server. The time that the user spends on the hosted page has no limit. */
const PATIENCE_MS = 15_000;

/** Signs in on the server's own page, in the system browser. Null means that the user closed it. */
export async function hostedSignIn(network: Network, method: SignInMethod) {
  const { apiUrl, clock } = network;
  const authRequest = new AuthRequest({
    clientId: OAUTH_CLIENT.id,
    scopes: [...OAUTH_CLIENT.scopes],
    redirectUri,
    // Otherwise the browser's cookie would sign the last user back in.
    prompt: Prompt.Login,
    extraParams: { resource: apiUrl, method },
  });
  // Asked first, because the app cannot see a browser that fails to load the page.
  await withTimeout(clock, PATIENCE_MS, () =>
    request(network, { path: '/health', answer: z.unknown() }),
  );

  const result = await authRequest.promptAsync(
    { authorizationEndpoint: `${apiUrl}/api/auth/oauth2/authorize` },
    // Only Google gains from the browser's cookies, and sharing them costs a dialog on iOS.
    { preferEphemeralSession: method === 'email' },
  );
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;
  return withTimeout(clock, PATIENCE_MS, () => redeem(network, authRequest, result.params.code));
}

async function redeem(network: Network, authRequest: AuthRequest, code = ''): Promise<Session> {
  const { apiUrl, clock } = network;
  const granted = await exchangeCodeAsync(
    {
      clientId: OAUTH_CLIENT.id,
      code,
      redirectUri,
      extraParams: { code_verifier: authRequest.codeVerifier ?? '', resource: apiUrl },
    },
    { tokenEndpoint: `${apiUrl}/api/auth/oauth2/token` },
  );
  const tokens = tokensFrom(tokensResponseSchema.parse(granted), clock.now());
  const me = await request(network, { path: '/me', answer: meResponseSchema }, tokens.accessToken);
  return sessionFrom(me, tokens);
}
