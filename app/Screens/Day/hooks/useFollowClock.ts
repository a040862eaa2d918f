import { useEffect } from 'react';
import { wakingDate } from '@Core/catchUp';
import { FIRST_HOUR, LAST_HOUR } from '@Core/slots';
import { useDayStore } from '@Hooks/useDay';
import { useEditorStore } from '@Hooks/useEditor';
import { tickClock, useClockStore } from '@Stores/clockStore';
import type { DayState } from '@Stores/dayStore';
import { revealHour } from '@Stores/gridStore';

/** Turning to the days ahead shows the morning, and turning back from them the current hour. */
function scrollForDate({ date }: DayState, before: DayState): void {
  const now = useClockStore.getState();
  const [isAhead, wasAhead] = [date, before.date].map((one) => one > wakingDate(now));
  if (isAhead && !wasAhead) revealHour(FIRST_HOUR);
  if (wasAhead && !isAhead) revealHour(now.hour < FIRST_HOUR ? LAST_HOUR : now.hour);
}

/** Turns Day to today at midnight if it showed today, and each morning, but never under the editor. */
export function useFollowClock(): void {
  const days = useDayStore();
  const { view } = useEditorStore();

  useEffect(() => {
    let isEditing = Boolean(view.getState().editor.visit);
    const stops = [
      days.state.subscribe(scrollForDate),
      view.subscribe(({ editor }) => {
        // The clock is polled. A midnight not yet noticed would turn the date just after a save.
        if (isEditing && !editor.visit) tickClock();
        isEditing = Boolean(editor.visit);
      }),
      useClockStore.subscribe((now, before) => {
        const wasOnToday = days.state.getState().date === before.today;
        // More than one hour at a step means that the app was away.
        const hasJumped = now.today !== before.today || Math.abs(now.hour - before.hour) > 1;
        const isNewMorning = wakingDate(now) !== wakingDate(before);
        if (isEditing || !(isNewMorning || (wasOnToday && hasJumped))) return;
        void days.show(now.today);
        revealHour(now.hour);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [days, view]);
}
