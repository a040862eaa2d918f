import { useCallback, useState } from 'react';
import type { CalendarDate } from '@Core/calendar';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import type { Reader } from '@Services/database/Diary';
import { PLANNING_TOPICS } from '@Services/planning/cyclePlan';
import { readWeekView } from '@Services/planning/weekView';

/** The week on show. It follows the current one until another is chosen. */
export function useWeekView(today: CalendarDate) {
  const [chosenWeek, setChosenWeek] = useState<CalendarDate>();
  const query = useCallback(
    (reader: Reader) => readWeekView(reader, today, chosenWeek),
    [today, chosenWeek],
  );
  const latest = useDiaryQuery(query, PLANNING_TOPICS);

  // The last week stays up while the next is read, so that browsing does not flash a spinner.
  const [result, setResult] = useState(latest);
  if (latest.status !== 'loading' && latest !== result) setResult(latest);

  return {
    result,
    showWeek: (week?: CalendarDate) =>
      setChosenWeek(week === result.data?.currentWeek ? undefined : week),
  };
}
