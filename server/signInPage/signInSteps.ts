import { randomInt } from 'node:crypto';
import { verifyOAuthQueryParams } from '@better-auth/oauth-provider';
import * as z from 'zod/mini';
import { findAccount, userIdFor } from '../accounts/accounts';
import { forgetCodeRequests, UNUSED_CODE_LIMITS } from '../auth/codeRequests';
import { AUTH_PATH, CODE_TRIES, SIGN_IN_PATH } from '../auth/createAuth';
import type { Services } from '../services';

// `flow` is the app's authorization request, as the signed query that better-auth gives the page.

const outcomeSchema = z.object({ url: z.optional(z.string()), code: z.optional(z.string()) });

async function post({ auth, origin }: Services, path: string, body: object) {
  const response = await auth.handler(
    new Request(origin + AUTH_PATH + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', origin },
      body: JSON.stringify(body),
    }),
  );
  if (response.status >= 500) throw new Error(`${path} answered ${response.status}`);
  return { ...outcomeSchema.parse(await response.json()), headers: response.headers };
}

export function isLiveFlow({ config }: Services, flow: string): Promise<boolean> {
  return verifyOAuthQueryParams(flow, config.authSecret);
}

/** The library fails when another request for the address replaces its code half-way. */
async function storeCode({ auth }: Services, email: string, code: string) {
  const request = { body: { email, type: 'sign-in' as const }, headers: { code } };
  for (let attempt = 1; ; attempt++) {
    try {
      return await auth.api.createVerificationOTP(request);
    } catch (error) {
      if (attempt === UNUSED_CODE_LIMITS.address) throw error;
    }
  }
}

/**
 * Returns false if the mail server would not take it, and the last code then still works. An address
 * with no account has a code too, never sent, so that the page's answers do not give it away.
 */
export async function sendSignInCode(services: Services, email: string): Promise<boolean> {
  const { config, database, log } = services;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const maySignIn = config.openSignUp || (await findAccount(database.queries, userIdFor(email)));
  try {
    if (maySignIn) await services.sendCode(email, code);
  } catch (error) {
    log(`Could not send a sign-in code: ${String(error).replace(/\S+@\S+/g, '<address>')}`);
    return false;
  }
  await storeCode(services, email, code);
  return true;
}

/** The library calls a code wrong even when no code could work any more. */
async function explainWrongCode({ auth }: Services, email: string) {
  const { internalAdapter } = await auth.$context;
  const stored = await internalAdapter.findVerificationValue(`sign-in-otp-${email}`);
  if (!stored) return 'NO_CODE';
  const wrongTries = Number(stored.value.split(':').at(-1));
  return wrongTries < CODE_TRIES ? 'INVALID_OTP' : 'TOO_MANY_ATTEMPTS';
}

/** Gives the `url` that returns to the app, or the `code` for what was wrong. */
export async function signInWithCode(services: Services, flow: string, email: string, otp: string) {
  const { url, code } = await post(services, '/sign-in/email-otp', {
    email,
    otp,
    oauth_query: flow,
  });
  if (url) await forgetCodeRequests(services, email);
  return { url, code: code === 'INVALID_OTP' ? await explainWrongCode(services, email) : code };
}

/** Gives Google's `url`, and the cookie that ties its answer to this browser. */
export async function startGoogleSignIn(services: Services, flow: string) {
  const { url, headers } = await post(services, '/sign-in/social', {
    provider: 'google',
    oauth_query: flow,
    errorCallbackURL: `${SIGN_IN_PATH}?${new URLSearchParams({ flow })}`,
  });
  return { url, cookies: headers.getSetCookie() };
}
