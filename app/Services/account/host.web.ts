import { maybeCompleteAuthSession } from 'expo-web-browser';
import { OAUTH_CLIENT } from '@Core/oauthClient';
import { DIARY_LOCK } from './diaryLock';

/** After a reload, the page that has gone may hold the lock for a moment longer. */
const PATIENCE_MS = 700;

export const apiSetting: string = location.origin;

export const redirectUri: string = location.origin + OAUTH_CLIENT.webRedirectPath;

/** Passes on this page's address, and what a sign-in popup reports to a page reloaded meanwhile. */
export function watchSignInLinks(listener: (link: string) => void): () => void {
  function onMessage({ origin, data, source }: MessageEvent<{ url?: unknown } | null>) {
    if (origin !== location.origin || typeof data?.url !== 'string') return;
    listener(data.url);
    (source as Window | null)?.close();
  }
  addEventListener('message', onMessage);
  listener(location.href);
  return () => removeEventListener('message', onMessage);
}

/** Only one tab can open the database. The next waits here until that one has closed. */
export function becomeOnlyCopy(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    // The sign-in popup hands its result to the tab that opened it, which then closes it.
    if (maybeCompleteAuthSession().type === 'success' && window.opener) return;
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    const holdForGood = () => {
      clearTimeout(timer);
      resolve();
      return new Promise<never>(() => undefined);
    };
    navigator.locks.request(DIARY_LOCK, holdForGood).catch(reject);
  });
}

/** A browser short of space may clear a site's files, unless it has agreed to keep them. */
export function askToKeepStorage(): void {
  navigator.storage.persist().catch(() => undefined);
}
