import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { LOCK_WAIT_MS, type Database, type Queries, type Work } from './database';
import { queuesByKey } from './queuesByKey';

const SET_UP_LOCK = 20_270_106;

/** With these, an instance that freezes or vanishes mid-transaction soon loses its locks. */
const TIMEOUTS_MS = {
  lock_timeout: LOCK_WAIT_MS,
  statement_timeout: 8000,
  idle_in_transaction_session_timeout: 8000,
  tcp_user_timeout: 8000,
};

const SET_TIMEOUTS = Object.entries(TIMEOUTS_MS).map(([name, ms]) => `set ${name} = ${ms};`);

/** Lets one transaction take as long as it needs, as a migration or a backup must. */
export async function liftTimeouts(transaction: Queries) {
  const settings = Object.keys(TIMEOUTS_MS).map((name) => `set local ${name} = 0;`);
  await sql.raw(settings.join('')).execute(transaction);
}

export function openPostgres(url: string, log: (line: string) => void): Database {
  const types = new pg.TypeOverrides();
  // Our 64-bit columns hold milliseconds and counts, which a number keeps exactly.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    onConnect: (client) => client.query(SET_TIMEOUTS.join('')),
  });
  // With no listener, a dropped connection would end the process. The pool reconnects by itself.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log(`Lost a database connection: ${error.message}`));

  const queries: Queries = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const transact = <T>(work: Work<T>) =>
    queries.transaction().setIsolationLevel('read committed').execute(work);
  const inOrder = queuesByKey(TIMEOUTS_MS.statement_timeout);

  return {
    engine: 'postgres',
    queries,
    write: (work, userId) => (userId ? inOrder(userId, () => transact(work)) : transact(work)),
    writeAlone: (table, work) =>
      inOrder(table, () =>
        transact(async (transaction) => {
          await sql`lock table ${sql.table(table)} in exclusive mode`.execute(transaction);
          return work(transaction);
        }),
      ),
    snapshot: (work) =>
      queries
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(async (transaction) => {
          await liftTimeouts(transaction);
          return work(transaction);
        }),
    setUp: (work) =>
      transact(async (transaction) => {
        await liftTimeouts(transaction);
        await sql`select pg_advisory_xact_lock(${SET_UP_LOCK})`.execute(transaction);
        return work();
      }),
    // Bytes would cross the wire in hex.
    undecoded: (text) => text,
    // PostgreSQL recycles its own log.
    emptyLog: async () => true,
    // Autovacuum alone would wait until a fifth of a table had changed.
    compact: () =>
      queries.connection().execute(async (connection) => {
        await sql`set statement_timeout = 0`.execute(connection);
        await sql`vacuum record, "platformData", "user", account`.execute(connection);
      }),
    async check() {
      await queries.selectFrom('diary').select('userId').limit(1).execute();
    },
    close: () => pool.end(),
  };
}
