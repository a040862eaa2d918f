import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';
import type { Database, Queries } from './database';
import { groupCommits } from './groupCommits';
import { scrubber } from './scrubber';

/** Opens the embedded database. `:memory:` gives one that lasts until it is closed. */
export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');

  const statements = new LruMap<Sqlite.Statement>(100);
  function prepare(sql: string) {
    let statement = statements.get(sql);
    if (!statement) statements.set(sql, (statement = sqlite.prepare(sql)));
    return statement;
  }

  const queries: Queries = new Kysely({
    dialect: new SqliteDialect({ database: { prepare, close: () => sqlite.close() } }),
  });
  const write = groupCommits(queries, (sql) => prepare(sql).run());
  const { scrub, finish } = scrubber(sqlite, queries, console.error);

  return {
    engine: 'sqlite',
    queries,
    write,
    writeAlone: (_, work) => write(work),
    snapshot: (work) => queries.transaction().execute(work),
    setUp: (work) => work(),
    scrub: sqlite.memory ? async () => undefined : scrub,
    async close() {
      await finish();
      sqlite.close();
    },
  };
}
