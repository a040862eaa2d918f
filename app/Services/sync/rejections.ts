import { isKnownEntity, scopeOf, type Entity, type SyncedRecord } from '@Core/entities';
import { mergeRecord } from '@Core/merge';
import { meResponseSchema, recordResponseSchema } from '@Core/wire';
import type { Diary, Writer } from '@Services/database/Diary';
import { putRecords } from '@Services/database/records';
import { listItemsFor, removeItems, setRejection, type OutboxItem } from './outbox';
import { resendIfRestored } from './restore';
import type { SyncLink } from './SyncLink';
import { readSyncState } from './syncState';

export function releaseRejected(diary: Diary, item: OutboxItem): Promise<void> {
  return diary.writeQuietly((writer) => setRejection(writer, item.id, null));
}

/** Drops a rejected item and takes the server's row in its place. */
export async function discardRejected({ diary, api }: SyncLink, item: OutboxItem): Promise<void> {
  const { change } = await api.call({
    path: `/sync/records/${item.recordId}`,
    answer: recordResponseSchema,
  });
  // A row from a restored backup must not replace the phone's before that has been sent again.
  const server = await api.call({ path: '/me', answer: meResponseSchema });

  await diary.writeQuietly(async (writer) => {
    const { deletionRequestedAt } = await readSyncState(writer);
    const wasErased = (server.deletionRequestedAt ?? '') > (deletionRequestedAt ?? '');
    if (!wasErased) await resendIfRestored(writer, server.syncEpoch);
    await removeItems(writer, [item.id]);
    writer.touch('Rejections');
    const { entity, recordId, payload } = item;
    writer.touch(entity, scopeOf({ entity, record: payload }));
    await rebuildRecord(writer, entity, recordId, change?.record);
  });
}

/** Makes the phone's record the server's row plus whatever items still wait for it. */
export async function rebuildRecord(
  writer: Writer,
  entity: Entity,
  recordId: string,
  serverRow?: SyncedRecord,
) {
  let record = serverRow;
  for (const { id, payload } of await listItemsFor(writer, recordId)) {
    const { replaces, ...edit } = payload;
    record = isKnownEntity(entity)
      ? mergeRecord(entity, record, edit, { id, replaces })
      : (record ?? edit);
  }
  if (record) await putRecords(writer, [{ entity, record }]);
  else await writer.sql.run('DELETE FROM records WHERE id = ?', recordId);
}
