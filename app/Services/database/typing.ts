import type { Typing } from '@Core/newWords';
import type { Diary, Reader, Writer } from './Diary';

// The `typing` table notes what the keyboard has written since the last sync. If the next one
// reports a deletion, it tells the words typed since from old ones that were moved or copied.

/** The fields of records and drafts that hold a user's words. */
export const TEXT_FIELDS = ['text', 'title', 'target', 'note', 'wentWell', 'didnt', 'change'];

function textIn(fields: object | null | undefined, name: string): string | undefined {
  const value: unknown = fields && Reflect.get(fields, name);
  return typeof value === 'string' ? value.trim() : undefined;
}

/** Notes each text in `fields` that differs from the first of `before` to have that field. */
export async function noteTyping(
  writer: Writer,
  fields: object,
  ...before: (object | null | undefined)[]
): Promise<void> {
  for (const name of TEXT_FIELDS) {
    const text = textIn(fields, name);
    const typedOver = before.map((old) => textIn(old, name)).find((old) => old !== undefined) ?? '';
    if (!text || text === typedOver) continue;
    const query = 'INSERT INTO typing (text, typed_over, typed_at) VALUES (?, ?, ?)';
    await writer.sql.run(query, text, typedOver, writer.now().getTime());
  }
}

export function listTypingAfter({ sql }: Reader, time: number): Promise<Typing[]> {
  return sql.all<Typing>(
    `SELECT text, typed_over AS typedOver, typed_at AS typedAt FROM typing
     WHERE typed_at > ? ORDER BY position`,
    time,
  );
}

/** Once a sync succeeds, what was typed before it began is older than any deletion still to come. */
export async function forgetTypingAfter(diary: Diary, sync: () => Promise<void>): Promise<void> {
  const [last] = await diary.read(({ sql }) =>
    sql.all<{ position: number }>('SELECT position FROM typing ORDER BY position DESC LIMIT 1'),
  );
  await sync();
  if (!last) return;
  await diary.write(({ sql }) => sql.run('DELETE FROM typing WHERE position <= ?', last.position));
}
