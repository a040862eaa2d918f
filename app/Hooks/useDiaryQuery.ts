import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { shiftDate, type CalendarDate } from '@Core/calendar';
import type { Reader, Topic } from '@Services/database/Diary';
import { readWrittenDates } from '@Services/entries/overview';
import { listRoutines } from '@Services/routines/routines';
import { keptTexts } from '@Services/sync/erasure';
import { queriesOf } from '@Stores/queries';
import { useDiary } from './useAccount';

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

export const useKeptTexts = () =>
  useDiaryQuery(
    ['keptTexts'],
    ['KeptTexts'],
    async (reader) => (await keptTexts.get(reader)) ?? [],
  ).data?.map(({ text }) => text) ?? [];

export const useRoutines = () => useDiaryQuery(['routines'], ['Routine'], listRoutines);

/** Which of `days` dates, from `first` on, the user wrote in. */
export function useWrittenDates(first: CalendarDate, days: number): CalendarDate[] {
  const { data = [] } = useDiaryQuery(['writtenDates', first, days], ['DiaryEntry'], (reader) =>
    readWrittenDates(reader, first, shiftDate(first, days - 1)),
  );
  return data;
}
