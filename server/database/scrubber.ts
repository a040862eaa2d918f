import type Sqlite from 'better-sqlite3';
import type { Queries } from './database';
import { BusyError, isBusy } from './outages';
import { withoutWaiting } from './sqliteLocks';

const RETRY_MS = { inUse: 1000, failed: 60_000 };

/** Names are the one erased text in a shared table. It has a short row for each account. */
function rewriteUsers(sqlite: Sqlite.Database) {
  // Other tables' rows would otherwise be deleted with their user.
  sqlite.pragma('foreign_keys = OFF');
  try {
    const rewrite = () =>
      sqlite.exec(`create temp table copy as select * from user;
        delete from user;
        insert into user select * from copy;
        drop table copy`);
    sqlite.transaction(rewrite).immediate();
  } finally {
    sqlite.pragma('foreign_keys = ON');
  }
}

/** The write-ahead log keeps deleted pages whole. A backup under way still reads them. */
function emptyLog(sqlite: Sqlite.Database) {
  const isInUse = sqlite.pragma('main.wal_checkpoint(TRUNCATE)', { simple: true });
  if (isInUse) throw new BusyError('The log is in use');
}

/** Clears what a deletion has left outside the diary's own tables, trying until it succeeds. */
export function scrubber(sqlite: Sqlite.Database, queries: Queries, log: (line: string) => void) {
  const due = new Set<typeof emptyLog>();
  let retry: NodeJS.Timeout | undefined;

  async function runDueSteps() {
    for (const step of sqlite.open ? due : []) {
      withoutWaiting(sqlite, () => step(sqlite));
      due.delete(step);
    }
  }

  async function attempt() {
    try {
      // Taking the connection puts the steps between transactions.
      await queries.connection().execute(runDueSteps);
    } catch (error) {
      if (!isBusy(error))
        log(`Could not clear deleted text from the disk, and will try again. ${error}`);
      clearTimeout(retry);
      retry = setTimeout(attempt, isBusy(error) ? RETRY_MS.inUse : RETRY_MS.failed).unref();
    }
  }

  return () => {
    due.clear();
    due.add(rewriteUsers).add(emptyLog);
    return attempt();
  };
}
