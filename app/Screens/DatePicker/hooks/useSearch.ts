import { useCallback, useState } from 'react';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { searchEntries } from '@Services/entries/searchEntries';
import { useClockStore } from '@Stores/clockStore';

const FIRST_DAYS = 10;

/** The blocks that match. `showEarlier` doubles how many dates are listed. */
export function useSearch(typed: string, days = FIRST_DAYS) {
  const now = useClockStore();
  const [asked, setAsked] = useState({ typed, days });
  const result = useDiaryQuery(
    ['search', asked, now],
    ['DiaryEntry', 'Routine'],
    async (reader) => ({
      ...asked,
      ...(await searchEntries(reader, asked.typed, now, asked.days)),
    }),
  );
  // One search at a time, so that quick typing does not queue one up for every letter.
  const isSearching = result.isPending || result.isPlaceholderData;
  if (asked.typed !== typed && !isSearching) setAsked({ typed, days: FIRST_DAYS });

  const showEarlier = useCallback(() => setAsked((last) => ({ ...last, days: 2 * last.days })), []);
  return { result, showEarlier };
}

export type SearchAnswer = NonNullable<ReturnType<typeof useSearch>['result']['data']>;
