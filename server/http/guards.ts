import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { OAUTH_CLIENT } from '@Core/oauthClient';
import { accessTokenReader } from '../auth/accessTokens';
import { webOriginsOf } from '../auth/createAuth';
import type { Services } from '../services';
import type { Api } from './api';
import { HttpError } from './errors';

export const bearerOf = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

function contentPolicy(services: Services) {
  return {
    defaultSrc: ["'self'"],
    // The web app runs SQLite as WebAssembly, and react-native-web writes its styles inline.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
    // Browsers also hold the redirect that follows a form to this list.
    formAction: [
      "'self'",
      new URL(OAUTH_CLIENT.phoneRedirectUri).protocol,
      ...webOriginsOf(services),
    ],
  };
}

/** What every request passes through: security headers, the bearer token and the rate limit. */
export async function guardRequests(api: Api, services: Services) {
  const { config } = services;
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(services) },
    // It would cut the sign-in popup off from the app that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: config.deployed && { includeSubDomains: false },
  });

  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  const sessionOf = accessTokenReader(services);
  api.decorateRequest('userId', '');
  api.decorateRequest('isErased', false);
  api.addHook('onRequest', async (request) => {
    const session = await sessionOf(bearerOf(request));
    request.userId = session?.userId ?? '';
    request.isErased = session?.erased === 1;
  });

  await api.register(rateLimit, {
    max: config.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.userId || normalizeIP(request.ip),
    errorResponseBuilder: (_, { after }) =>
      new HttpError(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
  });
}

const CREDENTIALS = { accessToken: 'a valid access token', serviceKey: 'the service key' };

/** Answers 401 on every route of this scope unless `allowed`, before reading any body. */
export function requireCaller(
  api: Api,
  caller: keyof typeof CREDENTIALS,
  allowed: (request: FastifyRequest) => boolean,
) {
  const security = [{ [caller]: [] }];
  api.addHook('onRoute', (route) => void (route.schema = { ...route.schema, security }));
  api.addHook('preParsing', (request, _reply, _payload, done) => {
    done(
      allowed(request) ? null : new HttpError(401, 'unauthorized', `Send ${CREDENTIALS[caller]}`),
    );
  });
}
