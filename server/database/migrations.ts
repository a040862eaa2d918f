import { oauthProvider } from '@better-auth/oauth-provider';
import { getMigrations } from 'better-auth/db/migration';
import { jwt } from 'better-auth/plugins';
import { Migrator, sql, type ColumnDefinitionBuilder, type Migration } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Database } from './database';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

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
};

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
  });
}
