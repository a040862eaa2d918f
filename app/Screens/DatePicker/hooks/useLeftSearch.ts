import { useCallback, useState } from 'react';
import { createStore } from 'zustand';
import type { CalendarDate } from '@Core/calendar';
import { useDiary } from '@Hooks/useAccount';
import { useDayStore } from '@Hooks/useDay';
import { perDiary } from '@Stores/diaryStore';
import type { StackRoutes } from '@Types/navigation';

/** A search as it stood when the user went to one of its results. */
export interface LeftSearch {
  typed: string;
  /** How many dates were listed. */
  days: number;
  /** The result's date, and its place in the list. */
  date: CalendarDate;
  row: number;
  /** How far the list had been scrolled. */
  offset: number;
}

const storeOf = perDiary(() => createStore<{ search?: LeftSearch }>(() => ({})));

/**
 * The search that the picker opens on. Day's search button always leads back to it, and the date
 * does while Day still shows the result. Looking for a day to copy is a search of its own.
 */
export function useLeftSearch({ search: isAskedFor, copyTo }: StackRoutes['DatePicker'] = {}) {
  const store = storeOf(useDiary());
  const days = useDayStore();
  const [left] = useState(() => {
    const { search } = store.getState();
    const isOnResult = search?.date === days.state.getState().date;
    return !copyTo && (isAskedFor || isOnResult) ? search : undefined;
  });
  const keep = useCallback(
    (search: LeftSearch | undefined) => {
      if (!copyTo) store.setState({ search });
    },
    [copyTo, store],
  );
  return { left, keep };
}
