import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';

/** A day on the calendar as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type CalendarDate = string;

/** The local date of a moment. */
export function calendarDateOf(moment: Date): CalendarDate {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** The local date and hour, which is all that the diary's rules need of a clock. */
export interface LocalTime {
  today: CalendarDate;
  hour: number;
}

export const localTimeOf = (moment: Date): LocalTime => ({
  today: calendarDateOf(moment),
  hour: moment.getHours(),
});

/** The date's local noon, an hour that no daylight saving change skips or repeats. */
export function noonOf(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return calendarDateOf(addDays(noonOf(date), days));
}

/** Positive when `to` is after `from`. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return getISODay(noonOf(date));
}

export function mondayOf(date: CalendarDate): CalendarDate {
  return shiftDate(date, 1 - weekdayOf(date));
}

/** Monday to Sunday of the week that holds the date. */
export function weekOf(date: CalendarDate): CalendarDate[] {
  const monday = mondayOf(date);
  return Array.from({ length: 7 }, (_, offset) => shiftDate(monday, offset));
}
