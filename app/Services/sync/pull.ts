import isEqual from 'fast-deep-equal';
import type { EntityRecord, SyncedRecord } from '@Core/entities';
import type { Stamp } from '@Core/stamps';
import { pullResponseSchema } from '@Core/wire';
import type { Writer } from '@Services/database/Diary';
import { putRecords, selectData } from '@Services/database/records';
import { waitingAmong } from './outbox';
import { followEpoch } from './restore';
import type { SyncLink } from './SyncLink';
import { readSyncState, syncState, type SyncState } from './syncState';

function pullPath({ since, deletionRequestedAt }: SyncState): string {
  const query = { ...(since && { since }), ...(deletionRequestedAt && { deletionRequestedAt }) };
  return `/sync/pull?${new URLSearchParams(query)}`;
}

/** Pulls page after page. It stops early after a restore, when the phone must push first. */
export async function pullChanges(link: SyncLink): Promise<'finished' | 'restored'> {
  const { diary, api } = link;
  const state = await diary.read(readSyncState);
  const askAfter = (since?: Stamp) =>
    api.call({ path: pullPath({ ...state, since }), answer: pullResponseSchema });

  for (let done = 0, page = askAfter(state.since); ;) {
    const { syncEpoch, since, remaining, changes } = await page;
    // The next page downloads while this one is stored. If it fails, that counts at its turn.
    if (remaining > 0) void Promise.allSettled([(page = askAfter(since))]);
    const restored = await diary.write(async (writer) => {
      if (await followEpoch(writer, syncEpoch)) return true;
      await takeRows(writer, changes);
      const lastSyncedAt = remaining > 0 ? state.lastSyncedAt : writer.now().toISOString();
      await syncState.set(writer, { ...state, since, lastSyncedAt });
      return false;
    });
    if (restored) return 'restored';
    if (remaining === 0) return 'finished';
    done += changes.length;
    await link.onProgress({ done, total: done + remaining });
  }
}

/**
 * Stores the server's rows, except where an item waits in the outbox: pushing that item brings the
 * merged row back. The outbox is read here because an edit may have come after the request.
 */
async function takeRows(writer: Writer, changes: EntityRecord[]): Promise<void> {
  if (changes.length === 0) return;
  const ids = changes.map(({ record }) => record.id);
  const waiting = await waitingAmong(writer, ids);
  const query = 'SELECT data FROM records WHERE id IN (SELECT value FROM json_each(?))';
  const held = await selectData<SyncedRecord>(writer, query, JSON.stringify(ids));
  const stored = new Map(held.map((record) => [record.id, record]));
  const news = changes.filter(
    ({ record }) => !waiting.has(record.id) && !isEqual(record, stored.get(record.id)),
  );
  if (news.length > 0) await putRecords(writer, news);
}
