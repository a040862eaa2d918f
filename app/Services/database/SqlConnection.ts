export type SqlValue = string | number | null;

/** What the diary needs of SQLite: expo-sqlite in the app, better-sqlite3 in tests. */
export interface SqlConnection {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, ...values: SqlValue[]): Promise<void>;
  all<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export async function inTransaction<T>(sql: SqlConnection, work: () => Promise<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one to report.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
