/**
 * The app as the server's public OAuth client: authorization code with PKCE. The token endpoint
 * takes codes only; refresh tokens go to `POST /auth/session/refresh`.
 */
export const OAUTH_CLIENT = {
  id: 'hourly-diary-app',
  scopes: ['openid', 'email', 'offline_access'],
  phoneRedirectUri: 'app.hourlydiary:/signed-in',
  webRedirectPath: '/signed-in',
} as const;

export const SIGN_IN_METHODS = ['email', 'google'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];
