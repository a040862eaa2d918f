import type { Writer } from '@Services/database/Diary';
import { readSyncState, syncState } from './syncState';

/**
 * A new epoch means that the server went back to a backup. Every record is then queued again as it
 * stands, and pulling starts over. Returns whether that happened.
 */
export async function resendIfRestored(writer: Writer, syncEpoch: string): Promise<boolean> {
  const state = await readSyncState(writer);
  if (state.syncEpoch === syncEpoch) return false;

  const records = await writer.sql.all<{ id: string }>('SELECT id FROM records');
  await writer.sql.run(
    `INSERT INTO outbox (id, entity, record_id, op, payload, queued_at)
     SELECT item.value, entity, records.id, iif(data ->> 'deleted', 'delete', 'upsert'),
       json_insert(data, '$.sync.asOf', data ->> 'updatedAt'), ?
     FROM json_each(?) AS item JOIN records ON records.id = item.key`,
    writer.now().toISOString(),
    JSON.stringify(Object.fromEntries(records.map(({ id }) => [id, writer.newId()]))),
  );
  await syncState.set(writer, { ...state, syncEpoch, since: undefined });
  writer.touch('Outbox');
  return true;
}
