import { oauthProvider } from '@better-auth/oauth-provider';
import { betterAuth } from 'better-auth';
import { emailOTP, genericOAuth, jwt, type GenericOAuthConfig } from 'better-auth/plugins';
import { OAUTH_CLIENT } from '@Core/oauthClient';
import { emailSchema, openDiary, userIdFor } from '../accounts/accounts';
import type { Config } from '../config';
import type { Dependencies } from '../dependencies';
import { OperatorError } from '../operatorError';
import { digest } from '../secrets';

export const AUTH_PATH = '/api/auth';
export const SIGN_IN_PATH = '/sign-in';
export const CODE_MINUTES = 10;
export const CODE_TRIES = 3;

/** The audience of access tokens. It names no host, so sessions survive a change of address. */
export const API_RESOURCE = 'urn:hourly-diary:api';

const HOUR = 60 * 60;
export const ACCESS_TOKEN_SECONDS = 15 * 60;

/** Where the web app can be open. On loopback that is under either name. */
export function webOriginsOf({ config, origin }: Dependencies): string[] {
  if (config.deployed) return [origin];
  const { port } = new URL(origin);
  const aliases = ['localhost', '127.0.0.1'].map((host) => new URL(`http://${host}:${port}`));
  return [...new Set([origin, ...aliases.map((alias) => alias.origin)])];
}

function authorizationServer(dependencies: Dependencies) {
  const redirects = new Set([
    OAUTH_CLIENT.phoneRedirectUri,
    ...webOriginsOf(dependencies).map((origin) => origin + OAUTH_CLIENT.webRedirectPath),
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
  });
}

function googleSignIn({ google }: Config) {
  const providers = (google ? [google] : []).map((settings): GenericOAuthConfig => ({
    ...settings,
    providerId: 'google',
    scopes: ['openid', 'email', 'profile'],
    prompt: 'select_account',
    requireIdTokenVerification: true,
    mapProfileToUser: ({ email }) => ({ email: emailSchema.safeParse(email).data }),
  }));
  // The plugin's own `init` waits for Google without a limit. Listed as pending, Google is looked up
  // when someone first chooses it, for at most 10 s, and again after a failure.
  const genericOAuthPendingDiscovery = new Map(providers.map((one) => [one.providerId, one]));
  return {
    ...genericOAuth({ config: providers }),
    init: () => ({ context: { genericOAuthPendingDiscovery } }),
  };
}

function configure(dependencies: Dependencies) {
  const { config, database, origin, log } = dependencies;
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
    // A database's failure then reaches our own error handler. Refusals are still answered.
    onAPIError: { errorURL: SIGN_IN_PATH, throw: true },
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
        allowedAttempts: CODE_TRIES,
        disableSignUp: !config.openSignUp,
        storeOTP: 'encrypted',
        // A code is mailed before it is stored, so `storeCode` brings its own.
        generateOTP: (_, context) => context?.headers?.get('code') ?? undefined,
        sendVerificationOTP: ({ email, otp }) => dependencies.sendCode(email, otp),
      }),
      googleSignIn(config),
      authorizationServer(dependencies),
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

export function createAuth(dependencies: Dependencies): Promise<Auth> {
  return dependencies.database.setUp(async () => {
    const auth = configure(dependencies);
    await registerApp(auth);
    await prepareSigningKey(auth);
    return auth;
  });
}
