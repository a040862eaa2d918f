import { useRef } from 'react';
import { useStore } from 'zustand';
import { tickClock } from '@Stores/clockStore';
import { dayStoreOf, type DayState, type DayStore } from '@Stores/dayStore';
import { revealHour } from '@Stores/gridStore';
import { keepIfEqual } from '@Utils/changedFields';
import { useDiary } from './useAccount';

export function useDayStore(): DayStore {
  return dayStoreOf(useDiary());
}

/** Repaints only when the selected part changes. */
export function useDay<T>(select: (state: DayState) => T): T {
  return useStore(useDayStore().state, select);
}

/** For a value that `derive` builds anew each time. Repaints only when something in it differs. */
export function useDerivedFromDay<T>(derive: (state: DayState) => T): T {
  const held = useRef<T>(undefined);
  return useDay((state) => (held.current = keepIfEqual(held.current, derive(state))));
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
