import type { Stamp } from '@Core/stamps';
import type { Reader } from '@Services/database/Diary';
import { storedValue } from '@Services/database/storedValues';

/** What the phone last knew of the server's restores and of the account's deletions. */
export interface ServerMarks {
  syncEpoch: string;
  deletionRequestedAt: Stamp | null;
}

export interface SyncState extends ServerMarks {
  /** The pull cursor, in the server's time. */
  since?: Stamp;
  /** When a pull last reached the end, by the phone's clock. */
  lastSyncedAt?: Stamp;
}

export const syncState = storedValue<SyncState>('sync');

export async function readSyncState(reader: Reader): Promise<SyncState> {
  const state = await syncState.get(reader);
  if (!state) throw new Error('This database has not been signed in to');
  return state;
}
