import type Sqlite from 'better-sqlite3';
import { LOCK_WAIT_MS } from './database';

/** SQLite waits for another process by sleeping, which would stop every request in this one. */
export function withoutWaiting<T>(sqlite: Sqlite.Database, step: () => T): T {
  sqlite.exec('pragma busy_timeout = 0');
  try {
    return step();
  } finally {
    sqlite.exec(`pragma busy_timeout = ${LOCK_WAIT_MS}`);
  }
}
