import { format } from 'date-fns/format';
import { DAY } from '@Constants/Wording/day';
import { daysBetween, mondayOf, shiftDate, wallClockOf, type CalendarDate } from '@Core/calendar';
import type { SlotPosition } from '@Core/slots';

/** Formats a date with a date-fns pattern. No daylight saving change skips noon. */
export const dateLabel = (date: CalendarDate, pattern: string) =>
  format(new Date(`${date}T12:00:00`), pattern);

/** "Wed 6 January", or "Wed 6 Jan" when `brief`, with the year when it is not this one. */
export function dayLabel(date: CalendarDate, today: CalendarDate, brief = false): string {
  if (date.slice(0, 4) === today.slice(0, 4))
    return dateLabel(date, brief ? 'EEE d MMM' : 'EEE d MMMM');
  return dateLabel(date, brief ? 'd MMM yyyy' : 'EEE d MMM yyyy');
}

export function relativeDayLabel(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, date);
  if (Math.abs(days) <= 1) return days === 0 ? 'Today' : days < 0 ? 'Yesterday' : 'Tomorrow';
  return days < 0 ? `${-days} days ago` : `In ${days} days`;
}

/** "6 Jan 2027, 13:20" in local time. */
export const momentLabel = (stamp: string) =>
  format(wallClockOf(new Date(stamp)), 'd MMM yyyy, HH:mm');

export const hourLabel = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** "09:00 slot A". */
export const slotLabel = ({ hour, slot }: SlotPosition) => DAY.slotName(hourLabel(hour), slot);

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
