import { useEffect, useState } from 'react';
import { SIGN_IN } from '@Constants/Wording/signIn';
import type { SignInMethod } from '@Core/oauthClient';
import { TimedOutError, UnreachableError } from '@Services/api/failures';
import { watchConnection } from '@Services/sync/deviceEvents';
import { currentAccount, signIn } from '@Stores/accountStore';
import { showToast } from '@Utils/toasts';

interface Attempt {
  method: SignInMethod;
  /** Undefined while the attempt is running. */
  failure?: string;
}

function failureMessage(error: unknown): string {
  if (error instanceof TimedOutError) return SIGN_IN.slow;
  if (error instanceof UnreachableError) return SIGN_IN.connect;
  if (!(error instanceof Error)) return SIGN_IN.failed(String(error));
  const isBlocked = 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';
  return isBlocked ? SIGN_IN.popupBlocked : SIGN_IN.failed(error.message);
}

export function useSignIn() {
  const [attempt, setAttempt] = useState<Attempt>();
  const [connected, setConnected] = useState(true);
  useEffect(() => watchConnection(setConnected), []);

  async function start(method: SignInMethod) {
    const previous = currentAccount()?.profile;
    setAttempt({ method });
    try {
      const session = await signIn(method);
      setAttempt(undefined);
      if (previous && session && session.account.id !== previous.id) {
        showToast(SIGN_IN.otherAccount(previous.email));
      }
    } catch (error) {
      setAttempt({ method, failure: failureMessage(error) });
    }
  }

  return { attempt, connected, start };
}
