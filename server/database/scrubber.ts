import type Sqlite from 'better-sqlite3';
import type { Queries } from './database';
import { withoutWaiting } from './sqliteLocks';

const RETRY_MS = 1000;

/**
 * Empties the write-ahead log, which keeps deleted pages whole. A backup under way still reads
 * those pages, so this tries again until it has ended.
 */
export function scrubber(sqlite: Sqlite.Database, queries: Queries, log: (line: string) => void) {
  let retry: NodeJS.Timeout | undefined;

  function emptyLog() {
    clearTimeout(retry);
    if (!sqlite.open) return;
    const checkpoint = () => sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true });
    const isInUse = withoutWaiting(sqlite, checkpoint);
    if (isInUse) retry = setTimeout(scrub, RETRY_MS).unref();
  }

  async function scrub() {
    try {
      // Taking the connection puts this between transactions.
      await queries.connection().execute(async () => emptyLog());
    } catch (error) {
      // The deletion itself has succeeded, and the server's next sweep scrubs again.
      log(`Could not clear deleted text from the database's log, and will try again. ${error}`);
    }
  }

  return scrub;
}
