import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type * as z from 'zod/mini';

interface ZodTypes extends FastifyTypeProvider {
  validator: this['schema'] extends z.ZodMiniType ? z.output<this['schema']> : unknown;
  serializer: unknown;
}

/** Fastify, with each request typed by its route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypes
>;

export type Caller = 'accessToken' | 'serviceKey';

declare module 'fastify' {
  interface FastifyRequest {
    /** From the bearer token alone. Empty if the request has no valid one. */
    userId: string;
  }
  interface FastifySchema {
    /** Puts the route in the OpenAPI description. */
    summary?: string;
    /** Set by `requireCaller`. */
    caller?: Caller;
  }
}

export const JSON_TYPE = 'application/json; charset=utf-8';
