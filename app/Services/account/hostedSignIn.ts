import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';
import * as z from 'zod/mini';
import { OAUTH_CLIENT, type SignInMethod } from '@Core/oauthClient';
import { aboutResponseSchema, meResponseSchema, tokensResponseSchema } from '@Core/wire';
import { tokensFrom, type Tokens } from '@Services/api/ApiClient';
import { SignInExpiredError, UnreachableError } from '@Services/api/failures';
import type { Network } from '@Services/api/Network';
import { request, withTimeout } from '@Services/api/request';
import { keychainValue, sessionFrom, type Device, type Session } from './Device';
import { redirectUri } from './host';

/** For each wait on the server. The time that the user spends on the hosted page has no limit. */
const PATIENCE_MS = 15_000;

/** Each try can leave a tab open, and the user may finish in any of them. */
const KEPT_TRIES = 5;

interface BegunSignIn {
  method: SignInMethod;
  state: string;
  codeVerifier: string;
}

/** What the hosted page sent back for a sign-in that this phone began. */
export interface SignInAnswer extends BegunSignIn {
  code: string | null;
  /** What the code was exchanged for. It works only once, so a retry goes on from these. */
  tokens?: Tokens;
}

// Stored, since the system may end the app while the user is fetching the emailed code.
const begunSignIns = keychainValue<BegunSignIn[]>('begun-sign-ins');

/**
 * Shows the server's own page in the system browser, and resolves to the link that it returns with.
 * Null means that the user left the page. On Android it stays open, and its link may still come.
 */
export async function openHostedPage(device: Device, method: SignInMethod): Promise<string | null> {
  const { apiUrl, clock } = device;
  // Asked first, because the app cannot see a browser that fails to load the page.
  await withTimeout(clock, PATIENCE_MS, () =>
    request(device, { path: '/health', answer: z.unknown() }),
  );

  const authRequest = new AuthRequest({
    clientId: OAUTH_CLIENT.id,
    scopes: [...OAUTH_CLIENT.scopes],
    redirectUri,
    // Otherwise the browser's cookie would sign the last user back in.
    prompt: Prompt.Login,
    extraParams: { resource: apiUrl, method },
  });
  const endpoints = { authorizationEndpoint: `${apiUrl}/api/auth/oauth2/authorize` };
  await authRequest.makeAuthUrlAsync(endpoints);
  const { state, codeVerifier = '' } = authRequest;
  const tries = [...((await begunSignIns.get(device)) ?? []), { method, state, codeVerifier }];
  await begunSignIns.set(device, tries.slice(-KEPT_TRIES));

  // Only Google gains from the browser's cookies, and sharing them costs a dialog on iOS.
  const result = await authRequest.promptAsync(endpoints, {
    preferEphemeralSession: method === 'email',
  });
  return 'url' in result ? result.url : null;
}

/** Undefined unless the link answers a sign-in that this phone began and has not finished. */
export async function answerIn(device: Device, link: string): Promise<SignInAnswer | undefined> {
  if (!link.startsWith(`${redirectUri}?`)) return undefined;
  const query = new URL(link).searchParams;
  const begun = (await begunSignIns.get(device))?.find(({ state }) => state === query.get('state'));
  return begun && { ...begun, code: query.get('code') };
}

async function exchange({ apiUrl, clock }: Network, { code, codeVerifier }: SignInAnswer) {
  if (!code) throw new Error('The hosted page returned no code');
  const granted = await exchangeCodeAsync(
    {
      clientId: OAUTH_CLIENT.id,
      code,
      redirectUri,
      extraParams: { code_verifier: codeVerifier, resource: apiUrl },
    },
    { tokenEndpoint: `${apiUrl}/api/auth/oauth2/token` },
  ).catch((cause: unknown) => {
    if (!(cause instanceof TokenError))
      throw new UnreachableError('The exchange failed', { cause });
    throw cause.code === 'invalid_grant' ? new SignInExpiredError() : cause;
  });
  return tokensFrom(tokensResponseSchema.parse(granted), clock.now());
}

export async function redeem(device: Device, answer: SignInAnswer): Promise<Session> {
  const session = await withTimeout(device.clock, PATIENCE_MS, async () => {
    const tokens = (answer.tokens ??= await exchange(device, answer));
    const askedAt = device.clock.now();
    const me = await request(device, { path: '/me', answer: meResponseSchema }, tokens.accessToken);
    return sessionFrom(me, tokens, askedAt);
  });
  await begunSignIns.clear(device);
  return session;
}

export async function fetchPrivacyPolicyUrl(network: Network): Promise<string | null> {
  return (await request(network, { path: '/about', answer: aboutResponseSchema })).privacyPolicyUrl;
}
