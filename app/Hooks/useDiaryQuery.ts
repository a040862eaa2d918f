import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import type { Reader, Topic } from '@Services/database/Diary';
import { queriesOf } from '@Stores/queries';
import { useDiary } from './useDiary';

/**
 * Reads from the phone's database, and again after each write to one of `topics`. `queryKey` names
 * the read and its arguments. When it changes, the last answer stays up until the next has come.
 */
export function useDiaryQuery<T>(
  queryKey: QueryKey,
  topics: readonly Topic[],
  read: (reader: Reader) => Promise<T>,
) {
  const diary = useDiary();
  const queryFn = () => diary.read(read);
  return useQuery(
    { queryKey, queryFn, meta: { topics }, placeholderData: keepPreviousData },
    queriesOf(diary),
  );
}
