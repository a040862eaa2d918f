import * as z from 'zod/mini';
import { refreshTokenRequestSchema as body, tokensResponseSchema } from '@Core/wire';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { endSession, refreshSession } from './deviceSessions';

export function sessionRoutes(api: Api, services: Services) {
  api.post(
    '/auth/session/refresh',
    {
      schema: {
        summary: 'Trade a refresh token for new tokens',
        body,
        response: { 200: tokensResponseSchema },
      },
    },
    (request) => refreshSession(services, request.body.refreshToken),
  );

  api.post(
    '/auth/signout',
    { schema: { summary: "End one phone's session", body, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await endSession(services, request.body.refreshToken);
      return reply.code(204).send();
    },
  );
}
