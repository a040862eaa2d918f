import { removeItems, setRejection, waitingAmong, type OutboxItem } from './outbox';
import { takeRows } from './pull';
import { followEpoch } from './restore';
import type { SyncLink } from './SyncLink';
import { readSyncState } from './syncState';
import { scopeOf } from '@Core/entities';
import { meResponseSchema, recordResponseSchema } from '@Core/wire';
import type { Diary, Writer } from '@Services/database/Diary';

export function releaseRejected(diary: Diary, item: OutboxItem): Promise<void> {
  return diary.write((writer) => setRejection(writer, item.id, null));
}

/** Drops a rejected item and takes the server's row, which pulls have been skipping. */
export async function discardRejected({ diary, api }: SyncLink, item: OutboxItem): Promise<void> {
  const { change } = await api.call({
    path: `/sync/records/${item.recordId}`,
    answer: recordResponseSchema,
  });
  // A row from a restored backup must not replace the phone's before that has been sent again.
  const server = await api.call({ path: '/me', answer: meResponseSchema });

  await diary.write(async (writer) => {
    const { deletionRequestedAt } = await readSyncState(writer);
    const wasErased = (server.deletionRequestedAt ?? '') > (deletionRequestedAt ?? '');
    if (!wasErased) await followEpoch(writer, server.syncEpoch);
    await removeItems(writer, [item.id]);
    writer.touch('Rejections');
    await (change ? takeRows(writer, [change]) : forgetRecord(writer, item));
  });
}

async function forgetRecord(writer: Writer, { entity, recordId, payload }: OutboxItem) {
  if ((await waitingAmong(writer, [recordId])).size > 0) return;
  await writer.sql.run('DELETE FROM records WHERE id = ?', recordId);
  writer.touch(entity, scopeOf({ entity, record: payload }));
}
