import { useCallback, useState } from 'react';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { searchEntries } from '@Services/entries/searchEntries';

const FIRST_HOURS = 30;

/** The entries that match, with more of them each time that the end of the list is reached. */
export function useSearch(typed: string) {
  const [asked, setAsked] = useState({ typed, hours: FIRST_HOURS });
  const result = useDiaryQuery(['search', asked], ['DiaryEntry'], (reader) =>
    searchEntries(reader, asked.typed, asked.hours),
  );
  // One search at a time, so that quick typing does not queue one up for every letter.
  const isSearching = result.isPending || result.isPlaceholderData;
  if (asked.typed !== typed && !isSearching) setAsked({ typed, hours: FIRST_HOURS });

  const hasMore = result.data?.hasMore;
  const findMore = useCallback(() => {
    if (hasMore) setAsked((last) => ({ ...last, hours: 2 * last.hours }));
  }, [hasMore]);
  return { result, findMore };
}
