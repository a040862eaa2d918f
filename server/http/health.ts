import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import * as z from 'zod/mini';
import { SYNC_LIMITS } from '@Core/limits';
import type { Database } from '../database/database';
import { BusyError, cannotStore, isBusy } from '../database/outages';
import type { Services } from '../services';
import type { Api } from './api';

const READ_WAIT_MS = 3000;

/** Writes a row and takes it back. Its text is random so that the database cannot compress it. */
function tryWriting(database: Database, bytes: number) {
  const row = {
    id: randomUUID(),
    address: randomBytes(bytes / 2).toString('hex'),
    client: '',
    requestedAt: 0,
  };
  return database.write(async (queries) => {
    await queries.insertInto('codeRequest').values(row).execute();
    await queries.deleteFrom('codeRequest').where('id', '=', row.id).execute();
  });
}

/**
 * Healthy means that the database answers and has room. Once any request has failed to store
 * something, it stays unhealthy until the largest push would fit again.
 */
export function serveHealth(api: Api, { database }: Services) {
  let storageFailure: unknown;
  let trial: Promise<void> | undefined;

  api.addHook('onError', async (_request, _reply, error) => {
    if (cannotStore(error)) storageFailure = error;
  });

  async function seeIfRecovered() {
    try {
      await tryWriting(database, SYNC_LIMITS.pushBytes);
      storageFailure = undefined;
    } catch (error) {
      if (!isBusy(error)) storageFailure = error;
    }
    trial = undefined;
  }

  const response = { 200: z.object({ status: z.literal('ok') }) };
  api.get('/health', { schema: { summary: 'Whether the server is ready', response } }, async () => {
    const answer = await Promise.race([
      database.check(),
      pause(READ_WAIT_MS, 'late', { ref: false }),
    ]);
    if (answer === 'late') throw new BusyError('The database does not answer');
    if (storageFailure) await (trial ??= seeIfRecovered());
    if (storageFailure) throw storageFailure;
    return { status: 'ok' as const };
  });
}
