import { oauthProvider } from '@better-auth/oauth-provider';
import { betterAuth } from 'better-auth';
import { emailOTP, genericOAuth, jwt } from 'better-auth/plugins';
import { OAUTH_CLIENT } from '@Core/oauthClient';
import { openDiary, userIdFor } from '../accounts/accounts';
import { OperatorError } from '../operatorError';
import { digest } from '../secrets';
import type { Surroundings } from '../services';

export const AUTH_PATH = '/api/auth';
export const SIGN_IN_PATH = '/sign-in';
export const CODE_MINUTES = 10;

/** The audience of access tokens. It names no host, so sessions survive a change of address. */
export const API_RESOURCE = 'urn:hourly-diary:api';

const HOUR = 60 * 60;
const ACCESS_TOKEN_SECONDS = 15 * 60;
const REFRESH_TOKEN_SECONDS = 90 * 24 * HOUR;

/** Where the web app can be open. On loopback that is under either name. */
export function webOriginsOf({ config, origin }: Surroundings): string[] {
  if (config.deployed) return [origin];
  const { port } = new URL(origin);
  const aliases = ['localhost', '127.0.0.1'].map((host) => new URL(`http://${host}:${port}`));
  return [...new Set([origin, ...aliases.map((alias) => alias.origin)])];
}

function authorizationServer(surroundings: Surroundings) {
  const redirects = new Set([
    OAUTH_CLIENT.phoneRedirectUri,
    ...webOriginsOf(surroundings).map((origin) => origin + OAUTH_CLIENT.webRedirectPath),
  ]);
  return oauthProvider({
    loginPage: SIGN_IN_PATH,
    consentPage: SIGN_IN_PATH,
    signedQueryExpiresIn: HOUR,
    scopes: [...OAUTH_CLIENT.scopes],
    grantTypes: ['authorization_code', 'refresh_token'],
    resources: [API_RESOURCE],
    enforcePerClientResources: false,
    cachedTrustedClients: new Set([OAUTH_CLIENT.id]),
    validateRedirectUri: (uri) => redirects.has(uri),
    storeTokens: { hash: digest },
    accessTokenExpiresIn: ACCESS_TOKEN_SECONDS,
    refreshTokenExpiresIn: REFRESH_TOKEN_SECONDS,
    // Past this interval the library answers a reused token by signing out all of the user's
    // phones. deviceSessions.ts retires old tokens instead, one phone at a time.
    refreshTokenReuseInterval: REFRESH_TOKEN_SECONDS,
  });
}

function configure(surroundings: Surroundings) {
  const { config, database, origin, log } = surroundings;
  const google = config.google && {
    ...config.google,
    providerId: 'google',
    scopes: ['openid', 'email', 'profile'],
    prompt: 'select_account' as const,
    requireIdTokenVerification: true,
  };
  return betterAuth({
    baseURL: origin,
    basePath: AUTH_PATH,
    secret: config.authSecret,
    database: { db: database.queries, type: database.engine },
    telemetry: { enabled: false },
    // Our own limits apply, by the client address that Fastify has worked out.
    rateLimit: { enabled: false },
    advanced: { ipAddress: { disableIpTracking: true } },
    logger: { level: 'error', log: (_, message) => log(`Sign-in: ${message}`) },
    onAPIError: { errorURL: SIGN_IN_PATH },
    // The library's own session only has to last until the app has fetched its tokens.
    session: { expiresIn: HOUR },
    account: { encryptOAuthTokens: true },
    user: {
      validateUserInfo({ user, source }) {
        if (!user.emailVerified) return { error: 'email_not_verified' };
        if (source.action === 'create-user' && !config.openSignUp) return { error: 'no_account' };
      },
    },
    databaseHooks: {
      user: {
        create: { before: async (user) => ({ data: { ...user, id: userIdFor(user.email) } }) },
      },
      session: { create: { before: ({ userId }) => openDiary(database.queries, userId) } },
    },
    plugins: [
      jwt({ disableSettingJwtHeader: true }),
      emailOTP({
        expiresIn: CODE_MINUTES * 60,
        storeOTP: 'encrypted',
        sendVerificationOTP: ({ email, otp }) => surroundings.sendCode(email, otp),
      }),
      genericOAuth({ config: google ? [google] : [] }),
      authorizationServer(surroundings),
    ],
  });
}

export type Auth = ReturnType<typeof configure>;

async function registerApp(auth: Auth) {
  const { adapter } = await auth.$context;
  const where = [{ field: 'clientId', value: OAUTH_CLIENT.id }];
  if (await adapter.findOne({ model: 'oauthClient', where })) return;
  await adapter.create({
    model: 'oauthClient',
    data: {
      clientId: OAUTH_CLIENT.id,
      applicationType: 'native',
      redirectUris: [OAUTH_CLIENT.phoneRedirectUri],
      grantTypes: ['authorization_code', 'refresh_token'],
      tokenEndpointAuthMethod: 'none',
      requirePKCE: true,
      skipConsent: true,
    },
  });
}

/** Signing once creates the key that all instances share, or shows that we cannot unlock it. */
async function prepareSigningKey(auth: Auth) {
  try {
    await auth.api.signJWT({ body: { payload: {} } });
  } catch (cause) {
    throw new OperatorError(
      'Cannot unlock the signing key. Set AUTH_SECRET to the secret that this database was ' +
        'first used with, or empty its "jwks" table to start with a new key.',
      { cause },
    );
  }
}

export function createAuth(surroundings: Surroundings): Promise<Auth> {
  return surroundings.database.setUp(async () => {
    const auth = configure(surroundings);
    await registerApp(auth);
    await prepareSigningKey(auth);
    return auth;
  });
}
