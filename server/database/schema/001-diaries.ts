import { sql, type ColumnDefinitionBuilder } from 'kysely';
import type { Queries } from '../database';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function createContentTables({ schema }: Queries) {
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
}

export async function createDiaries(queries: Queries) {
  await queries.schema
    .createTable('diary')
    .addColumn('userId', 'text', (column) => column.primaryKey().references('user.id'))
    .addColumn('syncEpoch', 'text', required)
    .addColumn('lastServerTime', 'bigint', required)
    .addColumn('deletionRequestedAt', 'text')
    .execute();
  await createContentTables(queries);
  await queries.schema
    .createTable('codeRequest')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('address', 'text', required)
    .addColumn('client', 'text', required)
    .addColumn('requestedAt', 'bigint', required)
    .execute();
}
