import { useCallback, useEffect, useState } from 'react';
import type { Reader, Topic } from '@Services/database/Diary';
import { useDiary } from './useDiary';

export type QueryResult<T> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; retry: () => void }
  | { status: 'ready'; data: T };

const LOADING = { status: 'loading' } as const;

/**
 * Reads from the local database, and again after each write to one of `topics`. Both arguments
 * must keep their identity between renders; a new `query` starts again from loading.
 */
export function useDiaryQuery<T>(
  query: (reader: Reader) => Promise<T>,
  topics: readonly Topic[],
): QueryResult<T> {
  const diary = useDiary();
  const [latest, setLatest] = useState<{ query: typeof query; result: QueryResult<T> }>();
  const [attempt, setAttempt] = useState(0);
  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  useEffect(() => {
    let current = true;
    const show = (result: QueryResult<T>) => current && setLatest({ query, result });
    const load = () =>
      void diary.read(query).then(
        (data) => show({ status: 'ready', data }),
        () => show({ status: 'failed', retry }),
      );
    load();
    const unsubscribe = diary.subscribe((changes) => {
      if (topics.some((topic) => changes.has(topic))) load();
    });
    return () => {
      current = false;
      unsubscribe();
    };
  }, [diary, query, topics, attempt, retry]);

  return latest?.query === query ? latest.result : LOADING;
}
