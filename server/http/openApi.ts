import { STATUS_CODES } from 'node:http';
import type { RouteOptions } from 'fastify';
import * as z from 'zod/mini';
import { errorResponseSchema } from '@Core/wire';
import type { Api } from './api';

/** A schema whose parts are checked one by one, and a fuller one to describe it with. */
export const describedAs = new Map<unknown, z.ZodMiniType>();

function jsonSchemaOf(schema: unknown, io: 'input' | 'output') {
  const described = describedAs.get(schema) ?? (schema as z.ZodMiniType);
  return { ...z.toJSONSchema(described, { io }), $schema: undefined };
}

const contentOf = (schema: unknown, io: 'input' | 'output') => ({
  'application/json': { schema: jsonSchemaOf(schema, io) },
});

function parametersOf(schema: unknown, place: 'path' | 'query') {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchemaOf(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function operationOf({ schema = {} }: RouteOptions) {
  const responses = Object.entries(schema.response ?? { 204: undefined }).map(([status, body]) => [
    status,
    { description: STATUS_CODES[status], content: body && contentOf(body, 'output') },
  ]);
  const failure = { description: 'An error', content: contentOf(errorResponseSchema, 'output') };
  return {
    summary: schema.summary,
    security: schema.caller ? [{ [schema.caller]: [] }] : [],
    parameters: [
      ...parametersOf(schema.params, 'path'),
      ...parametersOf(schema.querystring, 'query'),
    ],
    requestBody: schema.body && { content: contentOf(schema.body, 'input') },
    responses: { ...Object.fromEntries(responses), default: failure },
  };
}

function describeRoutes(routes: RouteOptions[], origin: string) {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    if (!route.schema?.summary || route.method === 'HEAD') continue;
    const path = route.url.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [String(route.method).toLowerCase()]: operationOf(route) };
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Hourly Diary', version: '1' },
    servers: [{ url: origin }],
    components: { securitySchemes: { accessToken: bearer, serviceKey: bearer } },
    paths,
  };
}

/** Serves a description of the routes added after this call, made from their zod schemas. */
export function serveOpenApi(api: Api, origin: string) {
  const routes: RouteOptions[] = [];
  api.addHook('onRoute', (route) => void routes.push(route as RouteOptions));
  let description: object;
  api.get('/openapi.json', async () => (description ??= describeRoutes(routes, origin)));
}
