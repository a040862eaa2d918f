import { oauthProvider } from '@better-auth/oauth-provider';
import { getMigrations } from 'better-auth/db/migration';
import { jwt } from 'better-auth/plugins';
import { Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Database } from './database';
import { liftTimeouts } from './postgres';
import {
  hasTablePerDiary,
  platformTable,
  prepareRecordTable,
  recordTable,
  required,
} from './recordTables';
import { createSessionTables } from './sessionTables';

/** Applied in the order of their names. Once released, a migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-diaries': {
    async up({ schema }) {
      await schema
        .createTable('diary')
        .addColumn('userId', 'text', (column) => column.primaryKey().references('user.id'))
        .addColumn('syncEpoch', 'text', required)
        .addColumn('lastServerTime', 'bigint', required)
        .addColumn('deletionRequestedAt', 'text')
        .execute();
      await schema
        .createTable('record')
        .addColumn('userId', 'text', required)
        .addColumn('key', 'text', required)
        .addColumn('entity', 'text', required)
        .addColumn('serverTime', 'bigint', required)
        .addColumn('body', 'text', required)
        .addColumn('appliedItems', 'text', required)
        .addPrimaryKeyConstraint('record_key', ['userId', 'key'])
        .execute();
      await schema
        .createIndex('record_by_time')
        .on('record')
        .columns(['userId', 'serverTime'])
        .execute();
      await schema
        .createIndex('record_by_entity')
        .on('record')
        .columns(['userId', 'entity'])
        .where('entity', '<>', sql.lit('DiaryEntry'))
        .execute();
      await schema
        .createTable('platformData')
        .addColumn('userId', 'text', required)
        .addColumn('kind', 'text', required)
        .addColumn('body', 'text', required)
        .addPrimaryKeyConstraint('platformData_key', ['userId', 'kind'])
        .execute();
      await schema
        .createTable('codeRequest')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('address', 'text', required)
        .addColumn('client', 'text', required)
        .addColumn('requestedAt', 'bigint', required)
        .execute();
    },
  },
  '002-upkeep': {
    async up(queries) {
      const { schema } = queries;
      if (!hasTablePerDiary(queries)) await liftTimeouts(queries);
      await schema.alterTable('diary').addColumn('erasedUpTo', 'bigint').execute();
      await schema.alterTable('diary').addColumn('storedBytes', 'bigint').execute();
      await schema
        .alterTable('platformData')
        .addColumn('updatedAt', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();
      await createSessionTables(queries);
    },
  },
};

/**
 * Moves SQLite's diaries out of the tables that they once shared. Each moves in a transaction of its
 * own, so that the next reuses its space and a start that was cut short carries on.
 */
async function separateDiaries({ queries, write }: Database) {
  const shared = await sql`select 1 from sqlite_master where name = 'record'`.execute(queries);
  if (shared.rows.length === 0) return;
  for (const { userId } of await queries.selectFrom('diary').select('userId').execute()) {
    await write(async (transaction) => {
      await prepareRecordTable(transaction, userId);
      for (const [from, to] of [
        ['record', recordTable(transaction, userId)],
        ['platformData', platformTable(transaction, userId)],
      ] as const) {
        const rows = transaction.selectFrom(from).selectAll().where('userId', '=', userId);
        await transaction.insertInto(to).expression(rows).execute();
        await transaction.deleteFrom(from).where('userId', '=', userId).execute();
      }
    });
  }
  await write(async ({ schema }) => {
    await schema.dropTable('record').execute();
    await schema.dropTable('platformData').execute();
  });
}

async function migrateSignInTables({ queries, engine }: Database) {
  const { runMigrations } = await getMigrations({
    database: { db: queries, type: engine },
    plugins: [jwt(), oauthProvider({ loginPage: '/', consentPage: '/' })],
  });
  await runMigrations();
}

export function migrate(database: Database): Promise<void> {
  return database.setUp(async () => {
    await migrateSignInTables(database);
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db: database.queries, provider }).migrateToLatest();
    if (error) {
      throw new OperatorError(
        `Cannot bring the database up to date. Was it written by a newer release? ${error}`,
      );
    }
    if (hasTablePerDiary(database.queries)) await separateDiaries(database);
  });
}
