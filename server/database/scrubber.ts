import type Sqlite from 'better-sqlite3';
import type { Queries } from './database';

/** A rewrite holds up the server, so each is followed by a rest this many times as long. */
const REST_FACTOR = 20;
const RETRY_MS = 60_000;

/**
 * Rewrites the SQLite file without what was deleted. `secure_delete` alone misses the copies that
 * rows leave behind when they move between pages, and the write-ahead log keeps old pages whole.
 */
export function scrubber(sqlite: Sqlite.Database, queries: Queries, log: (line: string) => void) {
  let restUntil = 0;
  let due: NodeJS.Timeout | undefined;

  function emptyLog() {
    if (sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true }))
      throw new Error('It is in use');
  }

  function rewriteLater(delay: number) {
    due ??= setTimeout(() => void alone(rewrite), delay).unref();
  }

  function rewrite() {
    clearTimeout(due);
    due = undefined;
    const start = performance.now();
    sqlite.exec('vacuum');
    restUntil = performance.now() + REST_FACTOR * (performance.now() - start);
    emptyLog();
  }

  /** Runs between transactions. The deletion itself has succeeded, so a failure is only retried. */
  async function alone(step: () => void) {
    try {
      await queries.connection().execute(async () => step());
    } catch (error) {
      log(`Could not clear deleted text from the database file, and will try again. ${error}`);
      restUntil = performance.now() + RETRY_MS;
      rewriteLater(RETRY_MS);
    }
  }

  return {
    scrub: () =>
      alone(() => {
        const rest = restUntil - performance.now();
        if (rest <= 0) return rewrite();
        rewriteLater(rest);
        emptyLog();
      }),
    async finish() {
      if (due) await alone(rewrite);
      clearTimeout(due);
    },
  };
}
