import { useState } from 'react';
import type { CalendarDate } from '@Core/calendar';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { PLANNING_TOPICS } from '@Services/planning/cyclePlan';
import { readWeekView } from '@Services/planning/weekView';

/** The week on show. It follows the current one until another is chosen. */
export function useWeekView(today: CalendarDate) {
  const [chosenWeek, setChosenWeek] = useState<CalendarDate>();
  const result = useDiaryQuery(['week', today, chosenWeek], PLANNING_TOPICS, (reader) =>
    readWeekView(reader, today, chosenWeek),
  );

  return {
    result,
    showWeek: (week?: CalendarDate) =>
      setChosenWeek(week === result.data?.currentWeek ? undefined : week),
  };
}
