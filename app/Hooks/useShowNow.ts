import { tickClock } from '@Stores/clockStore';
import { revealHour } from '@Stores/gridStore';
import { useDayStore } from './useDay';

/** Turns Day to today, with the current hour in view. */
export function useShowNow(): () => Promise<void> {
  const days = useDayStore();
  return async () => {
    const { today, hour } = tickClock();
    await days.show(today);
    revealHour(hour);
  };
}
