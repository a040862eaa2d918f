import { daysBetween, mondayOf, shiftDate, type CalendarDate } from '@Core/calendar';
import { dateLabel } from './dateLabels';

/** "4–10 January", or "28 Dec – 3 Jan" across two months. */
export function weekLabel(weekStart: CalendarDate): string {
  const sunday = shiftDate(weekStart, 6);
  return dateLabel(weekStart, 'M') === dateLabel(sunday, 'M')
    ? `${dateLabel(weekStart, 'd')}–${dateLabel(sunday, 'd MMMM')}`
    : `${dateLabel(weekStart, 'd MMM')} – ${dateLabel(sunday, 'd MMM')}`;
}

export function relativeWeekLabel(weekStart: CalendarDate, today: CalendarDate): string {
  const weeks = daysBetween(mondayOf(today), weekStart) / 7;
  if (Math.abs(weeks) <= 1)
    return weeks === 0 ? 'This week' : weeks < 0 ? 'Last week' : 'Next week';
  const distance = weeks < 0 ? `${-weeks} weeks ago` : `In ${weeks} weeks`;
  const year = dateLabel(shiftDate(weekStart, 6), 'yyyy');
  return year === dateLabel(today, 'yyyy') ? distance : `${distance}, ${year}`;
}
