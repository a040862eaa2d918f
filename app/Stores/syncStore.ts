import { create } from 'zustand';
import { INITIAL_STATUS, type SyncStatus } from '@Services/sync/syncStatus';

/** The open account's sync status. `accountStore` keeps it current. */
export const useSyncStore = create<SyncStatus>(() => INITIAL_STATUS);
