import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';
import { LOCK_WAIT_MS, type Database, type Queries } from './database';
import { groupCommits } from './groupCommits';
import { withoutWaiting } from './sqliteLocks';
import { freeBytesBeside, LOG_BYTES, requireRoom } from './sqliteRoom';

/** Kysely assumes that SQLite cannot undo a schema change, and would leave half a migration. */
class Dialect extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

function truncateLog(sqlite: Sqlite.Database): boolean {
  const isInUse = withoutWaiting(sqlite, () =>
    sqlite.pragma('main.wal_checkpoint(TRUNCATE)', { simple: true }),
  );
  return !isInUse;
}

/** Opens the embedded database. `:memory:` gives one that lasts until it is closed. */
export function openSqlite(file: string, { readonly = false } = {}): Database {
  const sqlite = new Sqlite(file, { readonly, timeout: LOCK_WAIT_MS });
  // Twice the default, for fewer reads and writes in a long sync. An existing file keeps its own.
  sqlite.pragma('page_size = 8192');
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('temp_store = MEMORY');
  // Each user's pushes change the same few pages, so a longer log saves copying them over and over.
  sqlite.pragma('wal_autocheckpoint = 1900');
  sqlite.pragma(`journal_size_limit = ${LOG_BYTES}`);

  // Statements for whole batches take much memory, so fewer of them are kept.
  const [short, long] = [new LruMap<Sqlite.Statement>(200), new LruMap<Sqlite.Statement>(20)];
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
    // Taking the connection puts it between transactions.
    emptyLog: () => queries.connection().execute(async () => !sqlite.open || truncateLog(sqlite)),
    // Deleting zeroes a row, but not the copies that it left behind when it moved between pages.
    async compact() {
      // VACUUM builds a working copy, which may not fit in memory, and then writes it to the log.
      await requireRoom(queries, 2, 'Compacting');
      await sql`pragma temp_store = FILE`.execute(queries);
      await sql`vacuum`.execute(queries);
    },
    async check() {
      await queries.selectFrom('diary').select('userId').limit(1).execute();
      const free = sqlite.memory ? Infinity : await freeBytesBeside(file);
      if (free >= LOG_BYTES) return;
      throw new Sqlite.SqliteError(`The disk is full: ${free} bytes are free`, 'SQLITE_FULL');
    },
    close: () => queries.connection().execute(async () => void sqlite.close()),
  };
}
