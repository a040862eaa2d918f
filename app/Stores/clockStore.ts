import { AppState } from 'react-native';
import { create } from 'zustand';
import { followTimeZone, localTimeOf, type LocalTime } from '@Core/calendar';

// Polling, unlike a timer set for the next hour, also follows a change of time or zone.
const POLL_MS = 5000;

const readClock = () => localTimeOf(new Date());

export const useClockStore = create(readClock);

/** Brings the store up to the moment, and returns it. */
export function tickClock(): LocalTime {
  followTimeZone();
  useClockStore.setState(readClock());
  return useClockStore.getState();
}

export function followClock(): () => void {
  // On Android the screens can be mounted again days after they went, in the same JavaScript.
  tickClock();
  const timer = setInterval(tickClock, POLL_MS);
  const subscription = AppState.addEventListener('change', tickClock);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
