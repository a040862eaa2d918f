import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from './SqlConnection';

const SETTINGS = [
  // A commit then costs one flush. The web build has no shared memory, so WAL needs the lock.
  'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL',
  // Ids are random, so a long download touches all of their index. 16 MB holds ten years of it.
  'PRAGMA cache_size = -16000',
].join('; ');

export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  try {
    await database.execAsync(SETTINGS);
  } catch (error) {
    // A damaged file can be deleted only once it is closed.
    await database.closeAsync();
    throw error;
  }
  // Preparing and finalising each cost a trip to the database thread, so statements are kept.
  const statements = new Map<string, SQLiteStatement>();

  async function execute<Row>(sql: string, values: SqlValue[]) {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      return await statement.executeAsync<Row>(values);
    } catch (error) {
      // A failed statement reports its error again when it is next reset or finalised.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, ...values) => void (await execute(sql, values)),
    all: async <Row>(sql: string, ...values: SqlValue[]) =>
      (await execute<Row>(sql, values)).getAllAsync(),
    async close() {
      await Promise.all([...statements.values()].map((statement) => statement.finalizeAsync()));
      await database.closeAsync();
    },
  };
}
