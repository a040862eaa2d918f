import type { Entity } from '@Core/entities';
import { foldText } from '@Core/text';
import { HAS_OLD_NOTES, upgradeNotes } from '@Core/upgradeNotes';
import { inTransaction, type SqlConnection } from './SqlConnection';

/** Migration n takes `user_version` from n - 1 to n. A released one never changes. */
const MIGRATIONS = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY,
     entity TEXT NOT NULL,
     scope TEXT NOT NULL,
     phrase TEXT,
     data TEXT NOT NULL
   );
   CREATE INDEX records_by_scope ON records (entity, scope);
   CREATE INDEX records_by_phrase ON records (phrase, scope) WHERE phrase IS NOT NULL;
   CREATE INDEX records_by_task ON records (data ->> 'taskId') WHERE data ->> 'taskId' IS NOT NULL;
   CREATE INDEX open_cycles ON records (scope) WHERE entity = 'Cycle' AND data ->> 'status' = 'open';

   CREATE TABLE outbox (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     entity TEXT NOT NULL,
     record_id TEXT NOT NULL,
     op TEXT NOT NULL,
     payload TEXT NOT NULL,
     queued_at TEXT NOT NULL,
     attempts INTEGER NOT NULL DEFAULT 0,
     next_try_at TEXT,
     rejection TEXT
   );
   CREATE INDEX outbox_by_record ON outbox (record_id);

   CREATE TABLE drafts (record_id TEXT PRIMARY KEY, scope TEXT NOT NULL, data TEXT NOT NULL);

   CREATE TABLE routine_visits (
     date TEXT NOT NULL,
     routine_id TEXT NOT NULL,
     PRIMARY KEY (date, routine_id)
   ) WITHOUT ROWID;

   CREATE TABLE stored_values (name TEXT PRIMARY KEY, data TEXT NOT NULL);`,

  `CREATE INDEX records_with_other_texts ON records (scope)
     WHERE data ->> '$.otherTexts[0]' IS NOT NULL;

   CREATE TABLE typing (
     position INTEGER PRIMARY KEY,
     text TEXT NOT NULL,
     typed_over TEXT NOT NULL,
     typed_at INTEGER NOT NULL
   );
   -- An unsent entry counts as typed, unless its text was taken out of another slot.
   INSERT INTO typing (text, typed_over, typed_at)
     SELECT payload ->> 'text', coalesce(payload ->> '$.replaces[0]', ''), unixepoch(queued_at) * 1000
     FROM outbox WHERE entity = 'DiaryEntry' AND op = 'upsert'
       AND payload ->> 'fromRoutineId' IS NULL AND payload ->> 'text' NOT IN (
         SELECT value FROM outbox AS other, json_each(other.payload, '$.replaces'))
     ORDER BY position;

   DROP TABLE routine_visits;
   UPDATE records SET scope = data ->> 'updatedAt' WHERE entity = 'Routine' AND data ->> 'deleted';
  `,

  async (sql: SqlConnection) => {
    await sql.exec(MOVE_TYPING);
    await dropChecksums(sql);
    await refoldPhrases(sql);
  },
];

const MOVE_TYPING = `
  ALTER TABLE outbox ADD typed TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE drafts ADD typed TEXT NOT NULL DEFAULT '[]';
  CREATE INDEX typing_by_text ON typing (text);
  UPDATE outbox SET typed = (SELECT json_group_array(json_object('text', text, 'at', typed_at))
    FROM typing WHERE text IN (SELECT atom FROM json_each(payload)));
  UPDATE drafts SET typed = (SELECT json_group_array(json_object('text', text, 'at', typed_at))
    FROM typing WHERE text IN (SELECT trim(atom) FROM json_tree(data, '$.values')));
  DROP TABLE typing;`;

async function dropChecksums(sql: SqlConnection): Promise<void> {
  const rows = await sql.all<{ id: string; entity: Entity; data: string }>(
    'SELECT id, entity, data FROM records WHERE data LIKE ?',
    HAS_OLD_NOTES,
  );
  await sql.run(
    'UPDATE records SET data = one.value ->> 1 FROM json_each(?) AS one WHERE records.id = one.value ->> 0',
    JSON.stringify(rows.map(({ id, entity, data }) => [id, upgradeNotes(entity, data)])),
  );
  // An item also names what it replaces by its words, which the server goes by.
  await sql.exec("UPDATE outbox SET payload = json_remove(payload, '$.sync.fates')");
}

/** Rebuilds the keys by which entries are searched. Plain letters and digits fold as they did. */
async function refoldPhrases(sql: SqlConnection): Promise<void> {
  const rows = await sql.all<{ id: string; text: string }>(
    `SELECT id, data ->> 'text' AS text FROM records
     WHERE phrase IS NOT NULL AND data ->> 'text' GLOB '*[^A-Za-z0-9 ,.]*'`,
  );
  await sql.run(
    'UPDATE records SET phrase = one.value ->> 1 FROM json_each(?) AS one WHERE records.id = one.value ->> 0',
    JSON.stringify(rows.map(({ id, text }) => [id, foldText(text)])),
  );
}

/** The database was written by a later release, and has been left untouched. */
export class NewerDatabaseError extends Error {}

export async function migrate(sql: SqlConnection): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, async () => {
      await (typeof migration === 'string' ? sql.exec(migration) : migration(sql));
      await sql.exec(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
