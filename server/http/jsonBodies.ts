import { isUtf8 } from 'node:buffer';
import type { Api } from './api';
import { HttpError } from './errors';

/** Fastify's own JSON parser, which alone would turn bytes that are not UTF-8 into U+FFFD. */
export function parseJsonBodies(api: Api) {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      if (isUtf8(bytes)) return parse(request, bytes.toString(), done);
      done(
        new HttpError(400, 'invalid_request', 'The body is not valid UTF-8. Encode it as UTF-8.'),
      );
    },
  );
}
