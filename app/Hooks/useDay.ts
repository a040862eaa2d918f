import { useStore } from 'zustand';
import { dayStoreOf, type DayState, type DayStore } from '@Stores/dayStore';
import { useDiary } from './useDiary';

export function useDayStore(): DayStore {
  return dayStoreOf(useDiary());
}

/** Repaints only when the selected part changes. */
export function useDay<T>(select: (state: DayState) => T): T {
  return useStore(useDayStore().state, select);
}
