import { useStore } from 'zustand';
import { tickClock } from '@Stores/clockStore';
import { dayStoreOf, type DayState, type DayStore } from '@Stores/dayStore';
import { revealHour } from '@Stores/gridStore';
import { useDiary } from './useAccount';

export function useDayStore(): DayStore {
  return dayStoreOf(useDiary());
}

/** Repaints only when the selected part changes. */
export function useDay<T>(select: (state: DayState) => T): T {
  return useStore(useDayStore().state, select);
}

/** Turns Day to today, with the current hour in view. */
export function useShowNow(): () => Promise<void> {
  const days = useDayStore();
  return async () => {
    const { today, hour } = tickClock();
    await days.show(today);
    revealHour(hour);
  };
}
