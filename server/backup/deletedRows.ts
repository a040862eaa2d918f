import type { BackupAccount, BackupRow } from './backupFormat';

/**
 * A backup that release 0.2.0 took during a deletion holds rows of the deleted diary, and does not
 * say so. Returns a function that recognises them. Give it the account's rows in the file's order.
 */
export function deletedRowTest({ deletionRequestedAt, sessions }: BackupAccount) {
  // Release 0.1.0, which lists no sessions, deleted in one transaction.
  if (!deletionRequestedAt || !sessions) return () => false;
  const isSignedInAgain = sessions.some(({ erased }) => !erased);
  let lastDeleted = Date.parse(deletionRequestedAt) - 1;

  return ({ serverTime, entity, body }: BackupRow) => {
    if (serverTime === undefined) return false;
    if (serverTime <= lastDeleted) {
      // A long upload runs ahead of the clock by 1 ms a row, so it can end "after" the deletion.
      lastDeleted = Math.max(lastDeleted, serverTime + 1);
      return true;
    }
    // The start of such an upload may be gone already. That leaves the phone's own stamp to go by,
    // which an open cycle lacks.
    if (isSignedInAgain || entity === 'Cycle') return false;
    return JSON.parse(body).updatedAt < deletionRequestedAt;
  };
}
