import { shiftDate } from '@Core/calendar';
import type { RoutineFields } from '@Core/routines';
import { dateLabel, hourLabel } from './dateLabels';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const ANY_SUNDAY = '2023-12-31';

/** Names a weekday, 1 for Monday, with a date-fns pattern. */
export const weekdayLabel = (weekday: number, pattern = 'EEE') =>
  dateLabel(shiftDate(ANY_SUNDAY, weekday), pattern);

/** "Mon–Wed, Fri, Sat": three or more days in a row make a range. */
export function weekdaysLabel(weekdays: readonly number[]): string {
  const ranges: string[][] = [];
  for (const day of WEEKDAYS.filter((each) => weekdays.includes(each))) {
    if (!weekdays.includes(day - 1)) ranges.push([]);
    ranges.at(-1)?.push(weekdayLabel(day));
  }
  if (ranges[0]?.length === WEEKDAYS.length) return 'Every day';
  return ranges
    .flatMap((range) => (range.length > 2 ? `${range[0]}–${range.at(-1)}` : range))
    .join(', ');
}

type WeeklyHours = Pick<RoutineFields, 'hour' | 'hours' | 'weekdays'>;

/** "09:00–11:00 (Mon–Fri)". */
export const weeklyHoursLabel = ({ hour, hours, weekdays }: WeeklyHours) =>
  `${hourLabel(hour)}–${hourLabel(hour + hours)} (${weekdaysLabel(weekdays)})`;
