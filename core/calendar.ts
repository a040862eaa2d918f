import { lightFormat } from 'date-fns/lightFormat';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** A day on the calendar as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type CalendarDate = string;

// Hermes's `Date` keeps the time zone that the app started in, but its `Intl` asks the system.
// Asking is slow, so the answer is kept until `followTimeZone` is called.
const systemZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
let zone = systemZone();

export function followTimeZone(): void {
  zone = systemZone();
}

/** What a clock on the wall shows at a moment. Use it only to read or format the date and time. */
export const wallClockOf = (moment: Date): Date => toZonedTime(moment, zone);

/** The local date of a moment. */
export const calendarDateOf = (moment: Date): CalendarDate => localTimeOf(moment).today;

/** The local date and hour, which is all that the diary's rules need of a clock. */
export interface LocalTime {
  today: CalendarDate;
  hour: number;
}

export function localTimeOf(moment: Date): LocalTime {
  const clock = wallClockOf(moment);
  return { today: lightFormat(clock, 'yyyy-MM-dd'), hour: clock.getHours() };
}

/** An hour is logged once it has begun, and planned until then. */
export function hasBegun({ date, hour }: { date: CalendarDate; hour: number }, now: LocalTime) {
  return date === now.today ? hour <= now.hour : date < now.today;
}

/** The moment of the date's local noon. */
export const noonOf = (date: CalendarDate): Date => fromZonedTime(`${date}T12:00:00`, zone);

// A date alone is parsed as UTC, where every day has this length.
const DAY_MS = 86_400_000;

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Positive when `to` is after `from`. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function mondayOf(date: CalendarDate): CalendarDate {
  return shiftDate(date, 1 - weekdayOf(date));
}

/** Monday to Sunday of the week that holds the date. */
export function weekOf(date: CalendarDate): CalendarDate[] {
  const monday = mondayOf(date);
  return Array.from({ length: 7 }, (_, offset) => shiftDate(monday, offset));
}
