import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** Fastify, with each request typed by its route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** From the bearer token alone. Empty if the request has no valid one. */
    userId: string;
    /** A deletion ended the token's session, so `requireSession` lets it reach no handler. */
    isErased: boolean;
  }
}

export const JSON_TYPE = 'application/json; charset=utf-8';
