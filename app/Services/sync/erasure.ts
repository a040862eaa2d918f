import { mergeRecord } from '@Core/merge';
import type { DiaryEntry } from '@Core/records';
import { UNTYPED_STAMP } from '@Core/stamps';
import type { ErasedResponse } from '@Core/wire';
import type { Diary, Topic, Writer } from '@Services/database/Diary';
import { queueRecord } from '@Services/database/edits';
import { getRecord, putRecords } from '@Services/database/records';
import { listOutbox, type OutboxItem } from './outbox';
import { syncState } from './syncState';

/**
 * Follows a deletion requested on another phone: only unsent entries typed after it stay.
 * `askedAt` is what this phone's clock read when the server's read `serverNow`.
 */
export async function followErasure(diary: Diary, erased: ErasedResponse, askedAt: Date) {
  const { deletionRequestedAt, syncEpoch, serverNow } = erased;
  const clockError = askedAt.getTime() - Date.parse(serverNow);
  const erasedAt = Date.parse(deletionRequestedAt) + clockError;

  await diary.write(async (writer) => {
    const typedSince = (await listOutbox(writer)).filter(
      ({ entity, payload, queuedAt }) =>
        entity === 'DiaryEntry' &&
        payload.updatedAt !== UNTYPED_STAMP &&
        Date.parse(queuedAt) > erasedAt,
    );
    await wipe(writer);
    await replay(writer, typedSince);
    await syncState.set(writer, { deletionRequestedAt, syncEpoch });
  });
  // The write-ahead log still holds the erased pages.
  await diary.read(({ sql }) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)'));
}

async function wipe({ sql, touch }: Writer): Promise<void> {
  const shown = await sql.all<{ topic: Topic; scope: string }>(
    `SELECT entity AS topic, scope FROM records
     UNION SELECT 'Drafts', scope FROM drafts
     UNION VALUES ('Outbox', ''), ('Rejections', '')`,
  );
  for (const { topic, scope } of shown) touch(topic, scope);
  await sql.exec(
    `DELETE FROM records; DELETE FROM outbox; DELETE FROM drafts; DELETE FROM routine_visits;
     DELETE FROM stored_values`,
  );
}

/** Writes the items again, without the erased texts and links that they mention. */
async function replay(writer: Writer, items: OutboxItem[]): Promise<void> {
  const entity = 'DiaryEntry';
  const typed = new Set<string>();
  const isTyped = (text: string) => typed.has(text);

  for (const { payload, queuedAt } of items) {
    const { replaces = [], ...entry } = payload as DiaryEntry & { replaces?: string[] };
    const stored = await getRecord(writer, entity, entry.id);
    if (entry.deleted && !stored) continue;
    const record = {
      ...entry,
      text: entry.deleted ? '' : entry.text,
      otherTexts: entry.otherTexts.filter(isTyped),
      taskId: null,
      fromRoutineId: null,
    };
    const replaced = replaces.filter(isTyped);
    typed.add(record.text);
    await putRecords(writer, [{ entity, record: mergeRecord(entity, stored, record, replaced) }]);
    await queueRecord({ ...writer, now: () => new Date(queuedAt) }, { entity, record }, replaced);
  }
}
