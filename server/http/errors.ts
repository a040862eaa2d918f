import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod/mini';

/** A request that we turn down. It is answered as `{error, message}`, with any details. */
export class Refusal extends Error {
  readonly statusCode: number;
  readonly body: object;

  constructor(statusCode: number, error: string, message: string, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.body = { error, message, ...details };
  }
}

/** The first few things wrong with a value, each after the name of its field. */
export function describeIssues({ issues }: z.core.$ZodError): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new Refusal(413, 'too_large', `The request body may have at most ${limit} bytes`);
  }
  if (statusCode >= 500) return undefined;
  const name = STATUS_CODES[statusCode]?.toLowerCase().replaceAll(' ', '_');
  return new Refusal(statusCode, name ?? 'bad_request', error.message);
}

export function answerErrors(log: (line: string) => void) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    let refusal = refusalFor(error, request);
    if (!refusal) {
      // The stack alone: a database error's other fields can quote the row.
      log(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
      refusal = new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
    }
    // Fastify would hang up mid-upload, which a proxy reports as 502 in place of this answer.
    if (refusal.statusCode === 413) reply.removeHeader('connection');
    if (refusal.statusCode === 401) reply.header('www-authenticate', 'Bearer');
    void reply.code(refusal.statusCode).type('application/json').send(refusal.body);
  };
}
