import { sql, SqliteIntrospector, type ColumnDefinitionBuilder, type SchemaModule } from 'kysely';
import type { Queries } from './database';

// SQLite leaves copies of rows in the pages that they have moved out of. A page belongs to one
// table, so each diary gets a table of its own: emptying it frees, and so zeroes, every page that
// can hold its text, and touches nobody else's. PostgreSQL keeps all diaries in `record`.

export const hasTablePerDiary = (queries: Queries) =>
  queries.introspection instanceof SqliteIntrospector;

/** The table that holds a user's records. */
export function recordTable(queries: Queries, userId: string) {
  const name = hasTablePerDiary(queries) ? `record_${userId.replace(/\W/g, '')}` : 'record';
  return name as 'record';
}

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** Does nothing if the table exists. Released migrations use it, so its columns are fixed. */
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

export async function prepareRecordTable(queries: Queries, userId: string) {
  if (!hasTablePerDiary(queries)) return;
  await createRecordTable(queries.schema, recordTable(queries, userId));
}
