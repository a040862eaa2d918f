import { HOURS, otherSlot, SLOTS, type SlotAddress, type SlotPosition } from '../slots';
import { dayNumberOf, type DayPhrases, type Habits, type LoggedDay } from './Habits';

/** What was logged at a moment like this one. */
export interface Precedent {
  key: string;
  daysAgo: number;
  /** How long it went on from there. */
  hours: number;
  /** The phrase in the other slot, and how long that went on. */
  beside?: string;
  besideHours: number;
  /** The chance that it goes this way again. */
  chance: number;
}

const DAYS_CONSULTED = 28;
const HALF_LIFE_DAYS = 14;
const SAME_WEEKDAY = 3;
const SAME_DAY_SO_FAR = 6;
const BY_HOURS_APART = [1, 0.4, 0.15, 0.06];
const ANY_OTHER_HOUR = 0.03;
const OTHER_SLOT = 0.1;
/** Added to each kind of evidence, so that one faint precedent does not count as certain. */
const DOUBT = 0.3;
/** A run of this many hours, begun an hour early, is expected to end when it always does. */
const ENDS_BY_THE_CLOCK = 4;
const LATEST_USES = 60;
const FAINT_CHANCE = 0.005;

function lengthFrom(keys: DayPhrases['A'], hour: number): number {
  let hours = 0;
  while (keys[hour] && keys[hour + hours] === keys[hour]) hours += 1;
  return hours;
}

function precedentAt(
  day: LoggedDay,
  { hour, slot }: SlotPosition,
  dayNumber: number,
  chance: number,
): Precedent {
  const [own, other] = [day[slot], day[otherSlot(slot)]];
  return {
    key: own[hour] ?? '',
    daysAgo: dayNumber - day.dayNumber,
    hours: lengthFrom(own, hour),
    beside: other[hour],
    besideHours: lengthFrom(other, hour),
    chance,
  };
}

export const totalChance = (precedents: Precedent[]) =>
  precedents.reduce((sum, { chance }) => sum + chance, 0);

function scaled(precedents: Precedent[], doubt: number): Precedent[] {
  const total = totalChance(precedents) + doubt;
  for (const precedent of precedents) precedent.chance /= total;
  return precedents;
}

/** Days count for more if recent, on the same weekday, or spent alike so far, as a shift is. */
function weighDays(habits: Habits, today: DayPhrases, { date }: SlotAddress) {
  const logged = HOURS.filter((hour) => today.A[hour]);
  const weekday = dayNumberOf(date) % 7;
  return habits.daysAround(date, DAYS_CONSULTED).map((day, age) => {
    const alike = logged.filter((hour) => today.A[hour] === day.A[hour]).length;
    const weight =
      0.5 ** (age / HALF_LIFE_DAYS) *
      (day.dayNumber % 7 === weekday ? SAME_WEEKDAY : 1) *
      (1 + (SAME_DAY_SO_FAR * alike) / Math.max(1, logged.length));
    return { day, weight };
  });
}

/** What other days had at this hour, after the same phrase and beside the same, in equal parts. */
export function precedentsAt(habits: Habits, today: DayPhrases, at: SlotAddress): Precedent[] {
  const before = today[at.slot][at.hour - 1];
  const beside = today[otherSlot(at.slot)][at.hour];
  const dayNumber = dayNumberOf(at.date);
  const atThisHour: Precedent[] = [];
  const afterTheSame: Precedent[] = [];
  const besideTheSame: Precedent[] = [];

  for (const { day, weight } of weighDays(habits, today, at)) {
    for (const slot of SLOTS) {
      const [own, other] = [day[slot], day[otherSlot(slot)]];
      const found = (hour: number) => {
        const nearness = BY_HOURS_APART[Math.abs(hour - at.hour)] ?? ANY_OTHER_HOUR;
        const chance = weight * nearness * (slot === at.slot ? 1 : OTHER_SLOT);
        const precedent = precedentAt(day, { hour, slot }, dayNumber, chance);
        if (hour === at.hour + 1 && precedent.hours >= ENDS_BY_THE_CLOCK) precedent.hours += 1;
        return precedent;
      };
      for (const hour of HOURS) {
        const key = own[hour];
        if (!key) continue;
        if (before && own[hour - 1] === before) afterTheSame.push(found(hour));
        // A run counts once: at this hour if it covers it, or else at its start.
        if (hour !== at.hour && (own[hour - 1] === key || own[at.hour] === key)) continue;
        if (Math.abs(hour - at.hour) < BY_HOURS_APART.length) atThisHour.push(found(hour));
        if (beside && other[hour] === beside) besideTheSame.push(found(hour));
      }
    }
  }
  return scaled(
    [atThisHour, afterTheSame, besideTheSame].flatMap((kind) => scaled(kind, DOUBT)),
    0,
  );
}

/** How a phrase went the last times that it was logged, at whatever hour. */
export function precedentsOf(habits: Habits, key: string, { date }: SlotAddress): Precedent[] {
  const dayNumber = dayNumberOf(date);
  return (habits.phrases.get(key)?.uses ?? []).slice(-LATEST_USES).flatMap((use) => {
    const day = habits.days.get(use.date);
    return day && day[use.slot][use.hour - 1] !== key
      ? [precedentAt(day, use, dayNumber, FAINT_CHANCE)]
      : [];
  });
}
