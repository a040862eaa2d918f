import { useState } from 'react';
import { mondayOf, shiftDate, type CalendarDate } from '@Core/calendar';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { PLANNING_TOPICS } from '@Services/planning/cyclePlan';
import { readWeekView } from '@Services/planning/weekView';

/** The week on show: the current one, or one that was chosen today. */
export function useWeekView(today: CalendarDate) {
  const [choice, setChoice] = useState<{ week: CalendarDate; madeOn: CalendarDate }>();
  const chosenWeek = choice?.madeOn === today ? choice.week : undefined;
  const result = useDiaryQuery(['week', today, chosenWeek], PLANNING_TOPICS, (reader) =>
    readWeekView(reader, today, chosenWeek),
  );
  const currentWeek = result.data?.currentWeek ?? mondayOf(today);

  /** Counts from the choice, not from what has been read so far, so that no quick tap is lost. */
  function step(weeks: number) {
    const week = shiftDate(chosenWeek ?? currentWeek, 7 * weeks);
    setChoice(week === currentWeek ? undefined : { week, madeOn: today });
  }
  return { result, step, showCurrent: () => setChoice(undefined) };
}
