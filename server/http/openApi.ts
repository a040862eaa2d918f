import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorResponseSchema } from '@Core/wire';
import type { Api } from './api';

/**
 * Describes the routes that have a summary. A route whose handler checks more than its schema does
 * passes the `fuller` parts, as `config: { swaggerTransform: describeRoute(fuller) }`.
 */
export function describeRoute(fuller: FastifySchema = {}): SwaggerTransform {
  return ({ schema = {}, ...route }) => {
    const response = { ...(schema.response as object), default: errorResponseSchema };
    const described = { ...schema, ...fuller, response, hide: !schema.summary };
    return jsonSchemaTransform({ ...route, schema: described });
  };
}

/** Serves a description of the routes added after this call. */
export async function serveOpenApi(api: Api, origin: string) {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hourly Diary', version: '1' },
      servers: [{ url: origin }],
      components: { securitySchemes: { accessToken: bearer, serviceKey: bearer } },
    },
    transform: describeRoute(),
  });
  api.get('/openapi.json', async () => api.swagger());
}
