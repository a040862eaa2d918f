import { AppState } from 'react-native';
import { create } from 'zustand';
import { calendarDateOf, type CalendarDate } from '@Core/calendar';

interface Clock {
  today: CalendarDate;
  hour: number;
}

// Polling, unlike a timer set for the next hour, also follows a change of time or zone.
const POLL_MS = 5000;

function readClock(): Clock {
  const now = new Date();
  return { today: calendarDateOf(now), hour: now.getHours() };
}

export const useClockStore = create<Clock>(readClock);

/** Brings the store up to the moment, and returns it. */
export function tickClock(): Clock {
  useClockStore.setState(readClock());
  return useClockStore.getState();
}

export function followClock(): () => void {
  const timer = setInterval(tickClock, POLL_MS);
  const subscription = AppState.addEventListener('change', tickClock);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
