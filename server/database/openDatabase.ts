import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Storage } from '../config';
import type { Database } from './database';
import { migrate } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'diary.sqlite');

/** Opens the configured database, creating or migrating its tables. */
export async function openDatabase({ databaseUrl, dataDir }: Storage): Promise<Database> {
  if (!databaseUrl) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = databaseUrl
    ? openPostgres(databaseUrl, console.error)
    : openSqlite(sqliteFileIn(dataDir));
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
