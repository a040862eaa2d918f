import { usePlatformStore } from '@Stores/platformStore';
import { useSyncStore } from '@Stores/syncStore';

/** Whether the platform's data on screen may be out of date, for want of the server. */
export function useIsPlatformDataStale(): boolean {
  const refreshFailed = usePlatformStore((data) => data.refreshFailed);
  const offline = useSyncStore((status) => status.problem === 'offline');
  return refreshFailed || offline;
}
