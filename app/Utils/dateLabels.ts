import { format } from 'date-fns/format';
import { DAY } from '@Constants/Wording/day';
import { daysBetween, noonOf, type CalendarDate } from '@Core/calendar';
import type { SlotPosition } from '@Core/slots';

/** Formats a date with a date-fns pattern. */
export const dateLabel = (date: CalendarDate, pattern: string) => format(noonOf(date), pattern);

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
export const momentLabel = (stamp: string) => format(new Date(stamp), 'd MMM yyyy, HH:mm');

export const hourLabel = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** "09:00 slot A". */
export const slotLabel = ({ hour, slot }: SlotPosition) => DAY.slotName(hourLabel(hour), slot);
