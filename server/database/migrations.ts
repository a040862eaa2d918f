import { oauthProvider } from '@better-auth/oauth-provider';
import { getMigrations } from 'better-auth/db/migration';
import { jwt } from 'better-auth/plugins';
import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Database, Work } from './database';
import { liftTimeouts } from './postgres';
import { createDiaries } from './schema/001-diaries';
import { addUpkeep } from './schema/002-upkeep';
import { trackDeletions } from './schema/003-deletions';
import { joinDiaries } from './schema/joinDiaries';

/** Applied in the order of their names. What a released migration does must never change. */
const MIGRATIONS: Record<string, Work<void>> = {
  '001-diaries': createDiaries,
  '002-upkeep': addUpkeep,
  '003-deletions': trackDeletions,
};

export const LATEST_SCHEMA = Object.keys(MIGRATIONS).at(-1);

/** The name of the last migration applied, if any. It only reads, and refuses an unknown name. */
export async function readSchema({ queries }: Database): Promise<string | undefined> {
  const tables = await queries.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name desc`.execute(queries);
  const schema = rows[0]?.name;
  if (schema && !(schema in MIGRATIONS)) {
    throw new OperatorError('A newer release has upgraded this database. Use that release.');
  }
  return schema;
}

/** The tables that better-auth owns. It only ever adds to them. */
export function migrateSignInTables(database: Database): Promise<void> {
  return database.setUp(async () => {
    await readSchema(database);
    const { runMigrations } = await getMigrations({
      database: { db: database.queries, type: database.engine },
      plugins: [jwt(), oauthProvider({ loginPage: '/', consentPage: '/' })],
    });
    await runMigrations();
  });
}

/** Our own tables. Earlier releases cannot open the database afterwards. */
export function migrateDiaryTables(database: Database): Promise<void> {
  const { engine, queries } = database;
  const migrations: Record<string, Migration> = {};
  for (const [name, apply] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(transaction) {
        if (engine === 'postgres') await liftTimeouts(transaction);
        await apply(transaction);
      },
    };
  }

  return database.setUp(async () => {
    const schema = await readSchema(database);
    if (schema === LATEST_SCHEMA) return;
    if (engine === 'sqlite' && schema === '002-upkeep') await joinDiaries(database);
    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db: queries, provider }).migrateToLatest();
    if (error) throw new OperatorError(`Cannot bring the database up to date. ${error}`);
  });
}

export async function migrate(database: Database) {
  await migrateSignInTables(database);
  await migrateDiaryTables(database);
}
