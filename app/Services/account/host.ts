import { addEventListener, getLinkingURL } from 'expo-linking';
import { OAUTH_CLIENT } from '@Core/oauthClient';

export const apiSetting: string = process.env.EXPO_PUBLIC_API_URL ?? '';

export const redirectUri: string = OAUTH_CLIENT.phoneRedirectUri;

/** Passes on the link that last opened the app, and each one after it. */
export function watchSignInLinks(listener: (link: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => listener(url));
  // `getInitialURL` would miss the link when Android revives a killed app with its first intent.
  const link = getLinkingURL();
  if (link) listener(link);
  return () => subscription.remove();
}

/** Resolves once this copy of the app may use the database. A phone runs only one. */
export async function becomeOnlyCopy(_onWaiting: () => void): Promise<void> {}

/** A phone never clears an app's documents by itself. */
export function askToKeepStorage(): void {}
