import { randomUUID } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { digest } from '../secrets';
import type { Services } from '../services';

// Counted in the database, so that more instances do not mean more guesses.
const WINDOW_MS = 60 * 60 * 1000;
export const UNUSED_CODE_LIMITS = { address: 10, client: 60 } as const;

/** Counts a request for a code. Gives its id if the code may be sent, or else how long to wait. */
export function admitCodeRequest(
  { database, now }: Services,
  email: string,
  clientAddress: string,
): Promise<{ id: string } | { waitSeconds: number }> {
  const keys = { address: digest(email), client: digest(normalizeIP(clientAddress)) };
  const requestedAt = now().getTime();
  const windowStart = requestedAt - WINDOW_MS;

  return database.writeAlone('codeRequest', async (queries) => {
    await queries.deleteFrom('codeRequest').where('requestedAt', '<=', windowStart).execute();
    for (const by of ['address', 'client'] as const) {
      const oldestAllowed = await queries
        .selectFrom('codeRequest')
        .select('requestedAt')
        .where(by, '=', keys[by])
        .orderBy('requestedAt', 'desc')
        .limit(1)
        .offset(UNUSED_CODE_LIMITS[by] - 1)
        .executeTakeFirst();
      if (oldestAllowed) {
        return { waitSeconds: Math.ceil((oldestAllowed.requestedAt - windowStart) / 1000) };
      }
    }
    const id = randomUUID();
    await queries
      .insertInto('codeRequest')
      .values({ id, ...keys, requestedAt })
      .execute();
    return { id };
  });
}

/** A code that could not be sent gives nobody a guess, so it does not count. */
export async function cancelCodeRequest({ database }: Services, id: string) {
  await database.queries.deleteFrom('codeRequest').where('id', '=', id).execute();
}

/** Signing in shows that the codes were wanted, so they stop counting. */
export async function forgetCodeRequests({ database }: Services, email: string) {
  await database.queries.deleteFrom('codeRequest').where('address', '=', digest(email)).execute();
}
