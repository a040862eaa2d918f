import { format } from 'date-fns/format';
import { daysBetween, noonOf, type CalendarDate } from '@Core/calendar';

/** Formats a date with a date-fns pattern. */
export const dateLabel = (date: CalendarDate, pattern: string) => format(noonOf(date), pattern);

/** "Wed 6 January", with the year when it is not this one. */
export function dayLabel(date: CalendarDate, today: CalendarDate): string {
  return dateLabel(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMMM' : 'EEE d MMM yyyy');
}

export function relativeDayLabel(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, date);
  if (Math.abs(days) <= 1) return days === 0 ? 'Today' : days < 0 ? 'Yesterday' : 'Tomorrow';
  return days < 0 ? `${-days} days ago` : `In ${days} days`;
}

/** "6 Jan 2027, 13:20" in local time. */
export const momentLabel = (stamp: string) => format(new Date(stamp), 'd MMM yyyy, HH:mm');

export const hourLabel = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
