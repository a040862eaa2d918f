import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../server/database/database';
import { openPostgres } from '../server/database/postgres';
import { openSqlite } from '../server/database/sqlite';
import { startStandIn, type StandIn, type StandInOptions } from './standIn';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** PostgreSQL joins in when TEST_DATABASE_URL is set, as scripts/with-postgres.sh does. */
export const ENGINES = POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export async function askPostgres(statement: string, url = POSTGRES_URL) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

const created: string[] = [];
const folders: string[] = [];
afterAll(async () => {
  for (const folder of folders) rmSync(folder, { recursive: true });
  for (const name of created) await askPostgres(`drop database ${name} with (force)`);
});

/** The address of a new, empty database, which goes when the test file ends. */
export async function newPostgresUrl() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await askPostgres(`create database ${name}`);
  created.push(name);
  return Object.assign(new URL(POSTGRES_URL ?? ''), { pathname: name }).href;
}

/** Where a server can keep its database on disk, until the test file ends. */
export async function newStorage(engine: string) {
  const dataDir = mkdtempSync(join(tmpdir(), 'diary-'));
  folders.push(dataDir);
  const databaseUrl = engine === 'postgres' ? await newPostgresUrl() : undefined;
  return { dataDir, databaseUrl, settings: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl } };
}

export async function newDatabase(engine: string) {
  if (engine === 'sqlite') return openSqlite(':memory:');
  return openPostgres(await newPostgresUrl(), () => undefined);
}

/** Every row of the database, as one text. */
export async function everyTable({ queries }: Database) {
  const rows = [];
  for (const { name } of await queries.introspection.getTables()) {
    rows.push((await sql`select * from ${sql.table(name)}`.execute(queries)).rows);
  }
  return JSON.stringify(rows);
}

/** A stand-in for the tests of the enclosing block. It is filled in before they run. */
export function serverOn(engine: string, options: StandInOptions = {}) {
  const server = {} as StandIn;
  beforeAll(async () => {
    Object.assign(server, await startStandIn({ database: await newDatabase(engine), ...options }));
  });
  afterAll(() => server.close());
  return server;
}

/** A signed-in phone's calls. */
export async function signedIn(server: StandIn, email = `${randomUUID()}@example.com`) {
  const session = await server.quickSignIn(email);
  const call = (method: string, path: string, body?: unknown) =>
    server.call(session.accessToken, method, path, body);
  const pull = (query = {}) => call('GET', `/sync/pull?${new URLSearchParams(query)}`);
  return {
    ...session,
    email,
    call,
    pull,
    get: async (path: string) => (await call('GET', path)).body,
    push: (items: unknown[], rest = {}) => call('POST', '/sync/push', { items, ...rest }),
    records: async (query = {}) =>
      (await pull(query)).body.changes.map(({ record }: { record: unknown }) => record),
    refresh: () => call('POST', '/auth/session/refresh', { refreshToken: session.refreshToken }),
  };
}
