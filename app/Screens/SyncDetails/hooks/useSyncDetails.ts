import { useState } from 'react';
import { useAccount, useSyncStatus } from '@Hooks/useAccount';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { CONFLICT_TOPICS, listConflicts } from '@Services/sync/conflicts';
import { listRejected } from '@Services/sync/outbox';

/** The next ones move up as these are dealt with. */
const CONFLICTS_SHOWN = 50;

export function useSyncDetails() {
  const { sync, profile } = useAccount();
  const status = useSyncStatus((whole) => whole);
  const rejected = useDiaryQuery(['rejected'], ['Rejections'], listRejected).data ?? [];
  const all = useDiaryQuery(['conflicts'], CONFLICT_TOPICS, listConflicts).data ?? [];
  const conflicts = all.slice(0, CONFLICTS_SHOWN);
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow() {
    setIsSyncing(true);
    await sync.syncNow();
    setIsSyncing(false);
  }

  return { status, email: profile.email, rejected, conflicts, isSyncing, syncNow };
}
