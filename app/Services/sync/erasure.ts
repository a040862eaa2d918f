import type { Erasure } from '@Services/api/failures';
import type { Diary, Reader, Writer } from '@Services/database/Diary';
import { syncState } from './syncState';
import { gatherTypedSince, writeBack } from './typedSince';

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

async function erase(writer: Writer, { erasedAt, ...marks }: Erasure): Promise<void> {
  const typedSince = await gatherTypedSince(writer, erasedAt);
  await wipe(writer);
  await writeBack(writer, typedSince);
  await syncState.set(writer, marks);
}

/**
 * Empties the diary of all but the words typed after a deletion, and resolves to whether there are
 * any. It closes straight after, so that a screen that is still open cannot write old words back.
 */
export async function eraseAndClose(diary: Diary, erasure: Erasure): Promise<boolean> {
  const [left] = await Promise.all([
    diary.write(async (writer) => {
      if (await isNews(writer, erasure)) await erase(writer, erasure);
      return writer.sql.all('SELECT 1 FROM records UNION ALL SELECT 1 FROM drafts LIMIT 1');
    }),
    // The write-ahead log still holds the erased pages.
    diary.read(({ sql }) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)')),
    diary.close(),
  ]);
  return left.length > 0;
}
