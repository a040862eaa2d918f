import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { idField } from '@Core/fields';
import { SYNC_LIMITS } from '@Core/limits';
import * as wire from '@Core/wire';
import { JSON_TYPE, type Api } from '../http/api';
import { HttpError } from '../http/errors';
import { describeRoute } from '../http/openApi';
import type { Services } from '../services';
import { findChange } from './findRecords';
import { puller } from './pull';
import { push } from './push';
import { wholeItemSchema } from './pushItems';

const items = z.array(wholeItemSchema).check(z.maxLength(SYNC_LIMITS.pushItems));
const wholePushSchema = z.extend(wire.pushRequestSchema, { items });

/** 413 and not the schema's 400, since the sender should split the batch and go on. */
async function refuseLongBatch({ body }: FastifyRequest) {
  const items = (body as { items?: unknown } | null)?.items;
  if (Array.isArray(items) && items.length > SYNC_LIMITS.pushItems) {
    throw new HttpError(413, 'too_large', `A push may have at most ${SYNC_LIMITS.pushItems} items`);
  }
}

export function syncRoutes(api: Api, services: Services) {
  const pull = puller(services);

  api.post(
    '/sync/push',
    {
      bodyLimit: SYNC_LIMITS.pushBytes,
      preValidation: refuseLongBatch,
      config: { swaggerTransform: describeRoute({ body: wholePushSchema }) },
      schema: {
        summary: 'Merge a batch of outbox items',
        body: wire.pushRequestSchema,
        response: { 200: wire.pushResponseSchema, 409: wire.erasedResponseSchema },
      },
    },
    ({ userId, body }) => push(services, userId, body),
  );

  api.get(
    '/sync/pull',
    {
      schema: {
        summary: 'A page of the records changed since a cursor, tombstones included',
        querystring: wire.pullQuerySchema,
        response: { 200: wire.pullResponseSchema, 409: wire.erasedResponseSchema },
      },
    },
    // The page is already JSON text, which the typed reply would not take.
    async ({ userId, query }, reply) =>
      reply.type(JSON_TYPE).send((await pull(userId, query)) as never),
  );

  api.get(
    '/sync/records/:id',
    {
      schema: {
        summary: "The server's copy of one record",
        params: z.object({ id: idField }),
        response: { 200: wire.recordResponseSchema },
      },
    },
    async ({ userId, params }) => ({
      change: await findChange(services.database.queries, userId, params.id),
    }),
  );
}
