import formBody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { decodeJwt } from 'jose';
import * as z from 'zod/mini';
import type { Api } from '../http/api';
import type { Services } from '../services';
import type { AccessClaims } from './accessTokens';
import { API_RESOURCE, AUTH_PATH } from './createAuth';
import { startSession } from './deviceSessions';

// Refresh tokens go to /auth/session/refresh, which keeps each phone's session apart.
const codeExchangeSchema = z.object({
  grant_type: z.literal('authorization_code'),
  client_id: z.string(),
  code: z.string(),
  code_verifier: z.string(),
  redirect_uri: z.string(),
});

const grantSchema = z.looseObject({
  access_token: z.string(),
  refresh_token: z.optional(z.string()),
});

/**
 * Passes on the library's answer without its cookies. The browser never holds a session, so it
 * cannot sign the last user back in.
 */
async function relay(response: Response, reply: FastifyReply) {
  const location = response.headers.get('location');
  if (location) return reply.redirect(location);
  const body = await response.text();
  return reply.code(response.status).type('application/json').send(body);
}

/** The only routes of better-auth that can be reached from outside. */
export async function oauthRoutes(api: Api, services: Services) {
  const { auth, origin, config } = services;
  await api.register(formBody);
  const urlOf = (request: FastifyRequest) => new URL(request.url, origin);

  api.get(`${AUTH_PATH}/oauth2/authorize`, async (request, reply) => {
    const url = urlOf(request);
    url.searchParams.set('resource', API_RESOURCE);
    return relay(await auth.handler(new Request(url)), reply);
  });

  api.post(
    `${AUTH_PATH}/oauth2/token`,
    { schema: { body: codeExchangeSchema } },
    async (request, reply) => {
      const exchange = { method: 'POST', body: new URLSearchParams(request.body) };
      const response = await auth.handler(new Request(urlOf(request), exchange));
      if (!response.ok) return relay(response, reply);
      const grant = grantSchema.parse(await response.json());
      const { sid, sub } = decodeJwt<AccessClaims>(grant.access_token);
      const token = await startSession(services, { id: sid, userId: sub }, grant.refresh_token);
      return { ...grant, refresh_token: token };
    },
  );

  if (!config.google) return;
  api.get(`${AUTH_PATH}/callback/google`, async (request, reply) => {
    const headers = { accept: 'text/html', cookie: request.headers.cookie ?? '' };
    return relay(await auth.handler(new Request(urlOf(request), { headers })), reply);
  });
}
