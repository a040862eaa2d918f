import { sql, SqliteIntrospector, type ColumnDefinitionBuilder, type SchemaModule } from 'kysely';
import type { Queries } from './database';

// SQLite leaves copies of rows in the pages that they have moved out of. A page belongs to one
// table, so each diary gets tables of its own: emptying them frees, and so zeroes, every page that
// can hold its text, and touches nobody else's. On PostgreSQL all diaries share each table.

export const hasTablePerDiary = (queries: Queries) =>
  queries.introspection instanceof SqliteIntrospector;

const tableNamed =
  <Name extends string>(name: Name) =>
  (queries: Queries, userId: string) =>
    (hasTablePerDiary(queries) ? `${name}_${userId.replace(/\W/g, '')}` : name) as Name;

export const recordTable = tableNamed('record');
export const platformTable = tableNamed('platformData');

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** The first migration uses this too, so give it a copy before changing the columns. */
export async function createRecordTable(schema: SchemaModule, name: string) {
  await schema
    .createTable(name)
    .ifNotExists()
    .addColumn('userId', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('entity', 'text', required)
    .addColumn('serverTime', 'bigint', required)
    .addColumn('body', 'text', required)
    .addColumn('appliedItems', 'text', required)
    .addPrimaryKeyConstraint(`${name}_key`, ['userId', 'key'])
    .execute();
  const index = (suffix: string) => schema.createIndex(`${name}_${suffix}`).ifNotExists().on(name);
  await index('by_time').columns(['userId', 'serverTime']).execute();
  await index('by_entity')
    .columns(['userId', 'entity'])
    .where('entity', '<>', sql.lit('DiaryEntry'))
    .execute();
}

async function createPlatformTable(schema: SchemaModule, name: string) {
  await schema
    .createTable(name)
    .ifNotExists()
    .addColumn('userId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .addPrimaryKeyConstraint(`${name}_key`, ['userId', 'kind'])
    .modifyEnd(sql`without rowid`)
    .execute();
}

/** Gives a diary its tables, if it needs its own and has none yet. */
export async function prepareRecordTable(queries: Queries, userId: string) {
  if (!hasTablePerDiary(queries)) return;
  await createRecordTable(queries.schema, recordTable(queries, userId));
  await createPlatformTable(queries.schema, platformTable(queries, userId));
}
