import { shiftDate, weekdayOf, type CalendarDate, type LocalTime } from './calendar';
import { isEmptyHour, slotToOpen, type DaySlots } from './day';
import { FIRST_HOUR, HOURS, LAST_HOUR, nearestRow, type SlotPosition } from './slots';

/** The first and the last hour that hold an entry on a date. */
export interface LoggedDay {
  date: CalendarDate;
  first: number;
  last: number;
}

const DAYS_TO_A_HABIT = 3;
/** Until the diary shows a habit, a day is taken to have started by this hour. */
const LATEST_START = 9;
const EVENING = 18;

const isWeekend = (date: CalendarDate) => weekdayOf(date) > 5;

const median = (hours: number[]) =>
  hours.sort((a, b) => a - b)[Math.floor((hours.length - 1) / 2)] ?? FIRST_HOUR;

/** When days like this one start and end. Weekends are told from weekdays once there are enough. */
function usualHours(date: CalendarDate, history: readonly LoggedDay[]) {
  const others = history.filter((day) => day.date !== date);
  const alike = others.filter((day) => isWeekend(day.date) === isWeekend(date));
  const days = alike.length >= DAYS_TO_A_HABIT ? alike : others;
  const firsts = days.map(({ first }) => first);
  return days.length >= DAYS_TO_A_HABIT
    ? { first: median(firsts), last: median(days.map(({ last }) => last)) }
    : { first: Math.min(LATEST_START, ...firsts), last: LAST_HOUR };
}

/** The day that the user is living. Until the first row's hour, that is the one just ended. */
export function wakingDate({ today, hour }: LocalTime): CalendarDate {
  return hour < FIRST_HOUR ? shiftDate(today, -1) : today;
}

/** The first empty hour that has passed, within the user's day. */
export function firstGapOn(
  date: CalendarDate,
  slots: DaySlots,
  history: readonly LoggedDay[],
  now: LocalTime,
): number | undefined {
  const usual = usualHours(date, history);
  const used = HOURS.filter((hour) => !isEmptyHour(slots, hour));
  const first = Math.min(usual.first, ...used);
  const last = date === now.today ? now.hour - 1 : Math.max(usual.last, ...used);
  return HOURS.find((hour) => hour >= first && hour <= last && isEmptyHour(slots, hour));
}

/** Where "+" leads among the slots of the waking date. */
export function slotToLog(slots: DaySlots, clockHour: number): SlotPosition {
  if (clockHour >= FIRST_HOUR) return slotToOpen(slots, nearestRow(clockHour));
  const gap = HOURS.find((hour) => hour >= EVENING && isEmptyHour(slots, hour));
  if (gap === undefined) return slotToOpen(slots, LAST_HOUR);
  // A diary that stops in the afternoon goes on from there.
  const stop = HOURS.filter((hour) => hour >= 12 && hour < gap && !isEmptyHour(slots, hour)).at(-1);
  return slotToOpen(slots, stop === undefined ? gap : stop + 1);
}
