import { sql, SqliteIntrospector, type ColumnDefinitionBuilder } from 'kysely';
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

/** Gives a diary its tables, if it needs its own and has none yet. */
export async function prepareRecordTable(queries: Queries, userId: string) {
  if (!hasTablePerDiary(queries)) return;
  const records = recordTable(queries, userId);
  // The columns are the shared tables', in order. Rows lie by `serverTime`, as a pull reads them.
  const statements = [
    `create table if not exists ${records} (
      userId text not null, key text not null, entity text not null, serverTime integer primary key,
      body text not null, appliedItems text not null, unique (key, userId))`,
    `create index if not exists ${records}_by_entity on ${records} (entity)
      where entity <> 'DiaryEntry'`,
    `create table if not exists ${platformTable(queries, userId)} (
      userId text not null, kind text not null, body text not null, updatedAt integer not null,
      primary key (userId, kind)) without rowid`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(queries);
}
