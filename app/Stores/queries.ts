import { QueryClient, queryOptions } from '@tanstack/react-query';
import type { OpenAccount } from '@Services/account/OpenAccount';
import type { Topic } from '@Services/database/Diary';
import { perDiary } from './diaryStore';

declare module '@tanstack/react-query' {
  interface Register {
    /** A write to any of these topics makes the query read again. */
    queryMeta: { topics: readonly Topic[] };
  }
}

export const queriesOf = perDiary((diary) => {
  const client = new QueryClient({
    // By default the library waits for a network, which a read of the phone's database must not.
    // Nothing is kept for a screen that has closed, so a form always opens on what is stored now.
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
  });
  diary.subscribe((changes) => {
    void client.invalidateQueries({
      predicate: ({ meta }) => meta?.topics.some((topic) => changes.has(topic)) ?? false,
    });
  });
  return client;
});

export const platformQuery = ({ platform }: OpenAccount) =>
  queryOptions({ queryKey: ['platform'], queryFn: () => platform.refresh(), gcTime: Infinity });

/** Never rejects: the outcome is the state of `platformQuery`. */
export const refreshPlatform = (account: OpenAccount) =>
  queriesOf(account.diary).prefetchQuery(platformQuery(account));

/** Fetches the platform's data now, and again when a sync succeeds after either has failed. */
export function followPlatform(account: OpenAccount): () => void {
  const { queryKey } = platformQuery(account);
  void refreshPlatform(account);
  return account.sync.status.subscribe((status, before) => {
    if (!before.running || status.running || status.problem) return;
    const hasFailed = queriesOf(account.diary).getQueryState(queryKey)?.status === 'error';
    if (hasFailed || before.problem) void refreshPlatform(account);
  });
}
