export type SqlValue = string | number | null;

/** What the diary needs of SQLite: expo-sqlite in the app, better-sqlite3 in tests. */
export interface SqlConnection {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, ...values: SqlValue[]): Promise<void>;
  all<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
