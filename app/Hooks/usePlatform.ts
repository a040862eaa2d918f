import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { STARTER_SEGMENTS, type Segment } from '@Core/platformData';
import type { Fetched, PlatformData } from '@Services/platform/PlatformCache';
import { platformQuery, queriesOf } from '@Stores/queries';
import { useAccount, useSyncStatus } from './useAccount';

/** Part of the coaching platform's data, as last fetched. */
export function usePlatform<T>(select: (data: PlatformData) => T): T {
  return useStore(useAccount().platform.data, select);
}

/** How the fetching of that data is going. */
export function usePlatformRefresh() {
  const account = useAccount();
  const query = useQuery({ ...platformQuery(account), enabled: false }, queriesOf(account.diary));
  const problem = useSyncStatus((status) => status.problem);
  const [isAskedFor, setAskedFor] = useState(false);
  return {
    isFetching: query.isFetching,
    isAskedFor,
    /** Whether this part may be out of date. Each is fetched, and can fail, by itself. */
    isStale: (part: Fetched<unknown>) =>
      part.hasFailed || problem === 'offline' || problem === 'signInExpired',
    needsSignIn: problem === 'signInExpired',
    async refresh() {
      setAskedFor(true);
      // The sync tells whether the cause of a failure is the network or the sign-in.
      void account.sync.syncNow();
      await query.refetch({ cancelRefetch: false });
      setAskedFor(false);
    },
  };
}

/** The account's segments. The array keeps its identity until they change. */
export const useSegments = () => usePlatform((data) => data.segments?.value ?? STARTER_SEGMENTS);

/** Undefined for no segment, and for one that has vanished from the platform. */
export function useSegment(id: string | null | undefined): Segment | undefined {
  return useSegments().find((segment) => segment.id === id);
}
