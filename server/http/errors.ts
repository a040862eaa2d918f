import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { cannotStore, isBusy } from '../database/outages';

/** A request that we turn down. It is answered as `{error, message}`, with any details. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly body: object;

  constructor(statusCode: number, error: string, message: string, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.body = { error, message, ...details };
  }
}

interface Issue {
  path: PropertyKey[];
  message?: string;
}

/** The first few things wrong with a value, each after the name of its field. */
export function describeIssues({ issues }: { issues: Issue[] }): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

function httpErrorFor(error: FastifyError, request: FastifyRequest): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error.validation) {
    const issues = error.validation.map(({ instancePath, message }) => ({
      path: instancePath.split('/').filter(Boolean),
      message,
    }));
    return new HttpError(400, 'invalid_request', describeIssues({ issues }));
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new HttpError(413, 'too_large', `The request body may have at most ${limit} bytes`);
  }
  if (statusCode >= 500) return undefined;
  const name = STATUS_CODES[statusCode]?.toLowerCase().replaceAll(' ', '_');
  return new HttpError(statusCode, name ?? 'bad_request', error.message);
}

function serverErrorFor(error: unknown) {
  if (isBusy(error)) return new HttpError(503, 'busy', 'Try again in a moment');
  if (cannotStore(error)) {
    return new HttpError(503, 'cannot_store', "The server's disk is full or cannot be written");
  }
  return new HttpError(500, 'server_error', 'Something went wrong on the server. Try again.');
}

export function answerErrors(log: (line: string) => void) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    let answer = httpErrorFor(error, request);
    if (!answer) {
      // The stack alone: a database error's other fields can quote the row.
      log(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
      answer = serverErrorFor(error);
    }
    // Fastify would hang up mid-upload, which a proxy reports as 502 in place of this answer.
    if (answer.statusCode === 413) reply.removeHeader('connection');
    if (answer.statusCode === 401) reply.header('www-authenticate', 'Bearer');
    void reply.code(answer.statusCode).type('application/json').send(answer.body);
  };
}
