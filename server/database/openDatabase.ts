import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Storage } from '../config';
import { OperatorError } from '../operatorError';
import type { Database } from './database';
import { LATEST_SCHEMA, readSchema } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'diary.sqlite');

/** Opens the configured database as it is, without migrating it. */
export function openDatabase({ databaseUrl, dataDir }: Storage, { readonly = false } = {}) {
  if (databaseUrl) return openPostgres(databaseUrl, console.error);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFileIn(dataDir), { readonly });
}

export async function withDatabase<T>(
  storage: Storage,
  access: 'read' | 'write',
  work: (database: Database) => Promise<T>,
) {
  const database = openDatabase(storage, { readonly: access === 'read' });
  return work(database).finally(() => database.close());
}

/**
 * Whether the configured database has been created. It refuses one from another release: that
 * release may still be serving it, so only starting the server upgrades a database.
 */
export async function hasDatabase(storage: Storage): Promise<boolean> {
  if (!storage.databaseUrl && !existsSync(sqliteFileIn(storage.dataDir))) return false;
  const schema = await withDatabase(storage, 'read', readSchema);
  if (schema && schema !== LATEST_SCHEMA) {
    throw new OperatorError(
      'This database is from an earlier release, and was not changed. Run the command with that ' +
        'release, or first upgrade as CHANGELOG.md says.',
    );
  }
  return schema !== undefined;
}

export async function requireDatabase(storage: Storage) {
  if (await hasDatabase(storage)) return;
  const place = storage.databaseUrl ? 'DATABASE_URL' : storage.dataDir;
  throw new OperatorError(`${place} holds no database. Check DATA_DIR and DATABASE_URL.`);
}
