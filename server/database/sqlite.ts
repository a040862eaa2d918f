import { statfs } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';
import { LOCK_WAIT_MS, type Database, type Queries } from './database';
import { groupCommits } from './groupCommits';
import { scrubber } from './scrubber';

/** The size that the write-ahead log shrinks back to, and so the room that it must be left. */
const LOG_BYTES = 16 * 1024 * 1024;

async function checkRoom(file: string) {
  const { bavail, bsize } = await statfs(file);
  if (bavail * bsize >= LOG_BYTES) return;
  throw new Sqlite.SqliteError(`The disk is full: ${bavail * bsize} bytes are free`, 'SQLITE_FULL');
}

/** Kysely assumes that SQLite cannot undo a schema change, and would leave half a migration. */
class Dialect extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

/** Opens the embedded database. `:memory:` gives one that lasts until it is closed. */
export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  // Twice the default, for fewer reads and writes in a long sync. An existing file keeps its own.
  sqlite.pragma('page_size = 8192');
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('temp_store = MEMORY');
  // Each user's pushes change the same few pages, so a longer log saves copying them over and over.
  sqlite.pragma('wal_autocheckpoint = 1900');
  sqlite.pragma(`journal_size_limit = ${LOG_BYTES}`);

  // Each active diary has a few short statements of its own. Those for whole batches are large.
  const [short, long] = [new LruMap<Sqlite.Statement>(1000), new LruMap<Sqlite.Statement>(20)];
  function prepare(query: string) {
    const statements = query.length < 1000 ? short : long;
    let statement = statements.get(query);
    if (!statement) statements.set(query, (statement = sqlite.prepare(query)));
    return statement;
  }

  const queries: Queries = new Kysely({
    dialect: new Dialect({ database: { prepare, close: () => sqlite.close() } }),
  });
  const write = groupCommits(sqlite, queries, (query) => prepare(query).run());

  return {
    engine: 'sqlite',
    queries,
    write,
    writeAlone: (_, work) => write(work),
    snapshot: (work) => queries.transaction().execute(work),
    setUp: (work) => work(),
    undecoded: (text) => sql`cast(${text} as blob)`,
    scrub: sqlite.memory ? async () => undefined : scrubber(sqlite, queries, console.error),
    async check() {
      await queries.selectFrom('diary').select('userId').limit(1).execute();
      if (!sqlite.memory) await checkRoom(file);
    },
    close: () => queries.connection().execute(async () => void sqlite.close()),
  };
}
