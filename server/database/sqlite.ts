import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';
import type { Database, Queries } from './database';
import { groupCommits } from './groupCommits';
import { scrubber } from './scrubber';

/** Opens the embedded database. `:memory:` gives one that lasts until it is closed. */
export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file);
  // Twice the default, for fewer reads and writes in a long sync. An existing file keeps its own.
  sqlite.pragma('page_size = 8192');
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');

  const statements = new LruMap<Sqlite.Statement>(100);
  function prepare(query: string) {
    let statement = statements.get(query);
    if (!statement) statements.set(query, (statement = sqlite.prepare(query)));
    return statement;
  }

  const queries: Queries = new Kysely({
    dialect: new SqliteDialect({ database: { prepare, close: () => sqlite.close() } }),
  });
  const write = groupCommits(queries, (query) => prepare(query).run());
  const { scrub, finish } = scrubber(sqlite, queries, console.error);

  return {
    engine: 'sqlite',
    queries,
    write,
    writeAlone: (_, work) => write(work),
    snapshot: (work) => queries.transaction().execute(work),
    setUp: (work) => work(),
    undecoded: (text) => sql`cast(${text} as blob)`,
    scrub: sqlite.memory ? async () => undefined : scrub,
    async close() {
      await finish();
      sqlite.close();
    },
  };
}
