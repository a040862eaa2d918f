import { verifyOAuthQueryParams } from '@better-auth/oauth-provider';
import * as z from 'zod/mini';
import { findAccount, userIdFor } from '../accounts/accounts';
import { forgetCodeRequests, UNUSED_CODE_LIMITS } from '../auth/codeRequests';
import { AUTH_PATH, SIGN_IN_PATH } from '../auth/createAuth';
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
async function issueCode({ auth }: Services, email: string): Promise<string> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } });
    } catch (error) {
      if (attempt === UNUSED_CODE_LIMITS.address) throw error;
    }
  }
}

/** Returns false if the mail server would not take it. An address with no account gets none. */
export async function sendSignInCode(services: Services, email: string): Promise<boolean> {
  const { config, database, log } = services;
  if (!config.openSignUp && !(await findAccount(database.queries, userIdFor(email)))) return true;

  const code = await issueCode(services, email);
  try {
    await services.sendCode(email, code);
    return true;
  } catch (error) {
    log(`Could not send a sign-in code: ${String(error).replaceAll(email, '<address>')}`);
    return false;
  }
}

/** Gives the `url` that returns to the app, or the library's `code` for what was wrong. */
export async function signInWithCode(services: Services, flow: string, email: string, otp: string) {
  const outcome = await post(services, '/sign-in/email-otp', { email, otp, oauth_query: flow });
  if (outcome.url) await forgetCodeRequests(services, email);
  return outcome;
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
