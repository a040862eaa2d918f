import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database, Queries } from './database';

const SET_UP_LOCK = 20_270_106;

export function openPostgres(url: string, log: (line: string) => void): Database {
  const types = new pg.TypeOverrides();
  // Our 64-bit columns hold milliseconds and counts, which a number keeps exactly.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000 });
  // With no listener, a dropped connection would end the process. The pool reconnects by itself.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log(`Lost a database connection: ${error.message}`));

  const queries: Queries = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const write: Database['write'] = (work) =>
    queries.transaction().setIsolationLevel('read committed').execute(work);

  return {
    engine: 'postgres',
    queries,
    write,
    writeAlone: (table, work) =>
      write(async (transaction) => {
        await sql`lock table ${sql.table(table)} in exclusive mode`.execute(transaction);
        return work(transaction);
      }),
    snapshot: (work) => queries.transaction().setIsolationLevel('repeatable read').execute(work),
    setUp: (work) =>
      write(async (transaction) => {
        await sql`select pg_advisory_xact_lock(${SET_UP_LOCK})`.execute(transaction);
        return work();
      }),
    // Bytes would cross the wire in hex.
    undecoded: (text) => text,
    // Autovacuum reclaims deleted rows.
    scrub: async () => undefined,
    close: () => pool.end(),
  };
}
