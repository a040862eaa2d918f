import { create } from 'zustand';
import { SIGN_IN } from '@Constants/Wording/signIn';
import type { SignInMethod } from '@Core/oauthClient';
import { watchSignInLinks } from '@Services/account/host';
import {
  answerIn,
  fetchPrivacyPolicyUrl,
  openHostedPage,
  redeem,
  type SignInAnswer,
} from '@Services/account/hostedSignIn';
import {
  RefusedError,
  SignInExpiredError,
  TimedOutError,
  UnreachableError,
} from '@Services/api/failures';
import { device, openSession } from './accountStore';

interface Attempt {
  method: SignInMethod;
  /** Undefined while the attempt is running. */
  failure?: { message: string; retry: () => void };
}

/** Outside the screens, since the link that finishes a sign-in can come when none is showing. */
export const useSignInStore = create<{ attempt?: Attempt; privacyPolicyUrl?: string | null }>(
  () => ({}),
);

const show = (attempt?: Attempt) => useSignInStore.setState({ attempt });

function messageFor(error: unknown): string {
  if (error instanceof TimedOutError) return SIGN_IN.slow;
  if (error instanceof UnreachableError) return SIGN_IN.connect;
  if (error instanceof RefusedError) return SIGN_IN.serverTrouble;
  if (error instanceof SignInExpiredError) return SIGN_IN.tooLate;
  const isBlocked =
    error instanceof Error && 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';
  return isBlocked ? SIGN_IN.popupBlocked : SIGN_IN.failed;
}

function showFailed(method: SignInMethod, error: unknown, retry = () => startSignIn(method)) {
  show({ method, failure: { message: messageFor(error), retry: () => void retry() } });
}

async function finish(answer: SignInAnswer, isRetry = false): Promise<void> {
  const { method } = answer;
  show({ method });
  try {
    await openSession(await redeem(device, answer));
    show();
  } catch (error) {
    // The server spent the code on an answer that never came, so only a new code will do.
    if (isRetry && error instanceof SignInExpiredError) return startSignIn(method);
    // With no answer from the server the code may be unused, which spares the user a second email.
    const retry = error instanceof UnreachableError ? () => finish(answer, true) : undefined;
    showFailed(method, error, retry);
  }
}

/** A failure that has been seen should not greet the user at some later sign-in. */
export function forgetFailure(): void {
  if (useSignInStore.getState().attempt?.failure) show();
}

let lastLink: string | undefined;

async function followLink(link: string): Promise<void> {
  // The browser session and the system can both report the same link.
  if (link === lastLink) return;
  lastLink = link;
  try {
    const answer = await answerIn(device, link);
    if (answer) await finish(answer);
  } catch (error) {
    showFailed('email', error);
  }
}

export async function startSignIn(method: SignInMethod): Promise<void> {
  const attempt = { method };
  show(attempt);
  try {
    const link = await openHostedPage(device, method);
    if (link) await followLink(link);
    if (useSignInStore.getState().attempt === attempt) show();
  } catch (error) {
    showFailed(method, error);
  }
}

/** Finishes a sign-in from its link, whether that launched the app or comes while it runs. */
export const followSignInLinks = () => watchSignInLinks((link) => void followLink(link));

/** If the server cannot be asked, the address stays as it was. */
export function loadPrivacyPolicyUrl(): Promise<void> {
  return fetchPrivacyPolicyUrl(device).then(
    (privacyPolicyUrl) => useSignInStore.setState({ privacyPolicyUrl }),
    () => undefined,
  );
}
