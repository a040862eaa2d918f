import type { SyncedRecord } from '@Core/entities';
import type { Erasure } from '@Services/api/failures';
import type { Diary, Reader, Writer } from '@Services/database/Diary';
import { selectData } from '@Services/database/records';
import { storedValue } from '@Services/database/storedValues';
import { textsIn, typedTexts, type TypedText } from '@Services/database/typed';
import { syncState } from './syncState';

/** What was typed on this phone after a deletion. It is never sent, and stays until it is erased. */
export const keptTexts = storedValue<TypedText[]>('kept-texts');

const UNSENT_RECORDS = 'SELECT data FROM records WHERE id IN (SELECT record_id FROM outbox)';
const UNSENT_TYPING = 'SELECT value AS data FROM outbox, json_each(typed) ORDER BY position';

/** The texts typed after this moment that the user has not since cleared or typed over. */
async function typedAfter(writer: Writer, moment: number): Promise<TypedText[]> {
  const records = await selectData<SyncedRecord>(writer, UNSENT_RECORDS);
  const standing = new Set(records.filter(({ deleted }) => !deleted).flatMap(textsIn));
  const saved = await selectData<TypedText>(writer, UNSENT_TYPING);
  const all = [
    ...((await keptTexts.get(writer)) ?? []),
    ...saved.filter(({ text }) => standing.has(text)),
    ...(await typedTexts(writer)),
  ];
  return [...new Map(all.filter(({ at }) => at > moment).map((one) => [one.text, one])).values()];
}

async function wipe({ sql }: Writer): Promise<void> {
  // Asked of SQLite, so that no table added later can be forgotten here.
  const tables = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  await sql.exec(tables.map(({ name }) => `DELETE FROM "${name}";`).join(''));
}

export async function isNews(reader: Reader, { deletionRequestedAt }: Erasure): Promise<boolean> {
  const known = await syncState.get(reader);
  return deletionRequestedAt > (known?.deletionRequestedAt ?? '');
}

// The write-ahead log still holds the erased pages.
const emptyLog = ({ sql }: Reader) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');

async function erase(writer: Writer, { erasedAt, ...marks }: Erasure): Promise<void> {
  const kept = await typedAfter(writer, erasedAt);
  await wipe(writer);
  await keptTexts.set(writer, kept);
  await syncState.set(writer, marks);
}

/**
 * Empties the diary of all but the texts typed after a deletion, and resolves to whether there are
 * any. It closes straight after, so that a screen that is still open cannot write old words back.
 */
export async function eraseAndClose(diary: Diary, erasure: Erasure): Promise<boolean> {
  const [left] = await Promise.all([
    diary.writeQuietly(async (writer) => {
      if (await isNews(writer, erasure)) await erase(writer, erasure);
      const rows = await writer.sql.all(
        'SELECT 1 FROM records UNION ALL SELECT 1 FROM drafts LIMIT 1',
      );
      return [...rows, ...((await keptTexts.get(writer)) ?? [])];
    }),
    diary.read(emptyLog),
    diary.close(),
  ]);
  return left.length > 0;
}

export async function eraseKeptTexts(diary: Diary): Promise<void> {
  await diary.writeQuietly((writer) => {
    writer.touch('KeptTexts');
    return keptTexts.set(writer, []);
  });
  await diary.read(emptyLog);
}
