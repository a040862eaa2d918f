import { OAUTH_CLIENT } from '@Core/oauthClient';

export const apiSetting: string = process.env.EXPO_PUBLIC_API_URL ?? '';

export const redirectUri: string = OAUTH_CLIENT.phoneRedirectUri;

/** Resolves once this copy of the app may use the database. A phone runs only one. */
export async function becomeOnlyCopy(_onWaiting: () => void): Promise<void> {}

/** A phone never clears an app's documents by itself. */
export function askToKeepStorage(): void {}
