import { isUtf8 } from 'node:buffer';
import type { Api } from './api';
import { HttpError } from './errors';

/** More than the largest record has bytes, so a sender can always split its push to fit. */
const MOST_MARKS = 256 * 1024;

const [COMMA, BRACKET, BRACE] = Buffer.from(',[{');

/** Counts values without parsing, since a million tiny ones would take 80 MB once parsed. */
function hasTooManyMarks(bytes: Buffer): boolean {
  if (bytes.length <= MOST_MARKS) return false;
  let marks = 0;
  for (let index = 0; index < bytes.length && marks <= MOST_MARKS; index++) {
    const byte = bytes[index];
    if (byte === COMMA || byte === BRACKET || byte === BRACE) marks++;
  }
  return marks > MOST_MARKS;
}

function problemWith(bytes: Buffer): HttpError | undefined {
  if (hasTooManyMarks(bytes)) {
    const message = `The request body may have at most ${MOST_MARKS} commas and opening brackets`;
    return new HttpError(413, 'too_large', message);
  }
  if (isUtf8(bytes)) return undefined;
  return new HttpError(400, 'invalid_request', 'The body is not valid UTF-8. Encode it as UTF-8.');
}

/** Fastify's own JSON parser, after the checks that cannot be made once it has run. */
export function parseJsonBodies(api: Api) {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      const problem = problemWith(bytes);
      return problem ? done(problem) : parse(request, bytes.toString(), done);
    },
  );
}
