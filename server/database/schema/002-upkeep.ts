import { sql } from 'kysely';
import type { Queries } from '../database';
import { required } from './001-diaries';

interface LibraryToken {
  token: string;
  userId: string;
  sessionId: string;
  expiresAt: string | Date;
}

/** Moves phones' sessions out of better-auth's table, still signed in. */
async function createSessionTables(queries: Queries) {
  await queries.schema
    .createTable('deviceSession')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) =>
      column.notNull().references('user.id').onDelete('cascade'),
    )
    .addColumn('erased', 'integer', required)
    .execute();
  await queries.schema
    .createIndex('deviceSession_by_user')
    .on('deviceSession')
    .column('userId')
    .execute();
  await queries.schema
    .createTable('refreshToken')
    .addColumn('digest', 'text', (column) => column.primaryKey())
    .addColumn('sessionId', 'text', (column) =>
      column.notNull().references('deviceSession.id').onDelete('cascade'),
    )
    .addColumn('spent', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await queries.schema
    .createIndex('refreshToken_by_session')
    .on('refreshToken')
    .columns(['sessionId', 'spent'])
    .execute();

  // Access tokens name the library's `sessionId`, which it forgets an hour after the sign-in.
  const { rows } = await sql<LibraryToken>`
    delete from "oauthRefreshToken" returning
      token, "userId", "expiresAt", coalesce("sessionId", "authorizationCodeId") as "sessionId"
  `.execute(queries);
  for (const { token, userId, sessionId, expiresAt } of rows) {
    await queries
      .insertInto('deviceSession')
      .values({ id: sessionId, userId, erased: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await queries
      .insertInto('refreshToken')
      .values({ digest: token, sessionId, spent: 0, expiresAt: new Date(expiresAt).getTime() })
      .execute();
  }
}

export async function datePlatformData({ schema }: Queries) {
  await schema
    .alterTable('platformData')
    .addColumn('updatedAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
}

export async function addUpkeep(queries: Queries) {
  await queries.schema.alterTable('diary').addColumn('erasedUpTo', 'bigint').execute();
  await queries.schema.alterTable('diary').addColumn('storedBytes', 'bigint').execute();
  await datePlatformData(queries);
  await createSessionTables(queries);
}
