import { shiftDate, type CalendarDate } from '@Core/calendar';
import { readDateMarks } from '@Services/entries/overview';
import { useDiaryQuery } from './useDiaryQuery';

/** What each of `days` dates holds, from `first` on. Undefined until that has been read. */
export function useDateMarks(first: CalendarDate, days: number) {
  return useDiaryQuery(['dateMarks', first, days], ['DiaryEntry', 'Drafts'], (reader) =>
    readDateMarks(reader, first, shiftDate(first, days - 1)),
  ).data;
}
