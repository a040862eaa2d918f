import { useContext } from 'react';
import { useStore } from 'zustand';
import type { OpenAccount } from '@Services/account/OpenAccount';
import type { SyncStatus } from '@Services/sync/syncStatus';
import { AccountContext } from '@Stores/accountStore';

/** The signed-in account. Its `profile` has the id, email and display name. */
export function useAccount(): OpenAccount {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs a signed-in account');
  return account;
}

export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  return useStore(useAccount().sync.status, select);
}

export const useDiary = () => useAccount().diary;
