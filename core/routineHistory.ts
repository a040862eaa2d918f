import { calendarDateOf, localTimeOf, type CalendarDate } from './calendar';
import { ROUTINE_VERSIONS } from './limits';
import type { Routine, RoutineVersion } from './records';
import { compareStamps, compareText, type Stamp } from './stamps';

/** What a routine says: the fields whose past values its history keeps. */
export const TERMS = [
  'text',
  'weekdays',
  'hour',
  'slot',
  'segmentId',
  'active',
  'deleted',
] as const;
export type RoutineTerms = Pick<Routine, (typeof TERMS)[number]>;

/** The rest of a full history is room for edits from offline phones and older releases. */
const VERSIONS_RELIED_ON = 24;

export function termsOf(terms: RoutineTerms): RoutineTerms {
  const { text, weekdays, hour, slot, segmentId, active, deleted } = terms;
  return { text, weekdays, hour, slot, segmentId, active, deleted };
}

/** An hour of the diary as `2027-01-06T14`. It has no time zone, and sorts as text. */
const diaryHour = (date: CalendarDate, hour: number) => `${date}T${String(hour).padStart(2, '0')}`;

/** The next hour that has not begun, or the whole day on which the routine was made. */
export function firstHourAffected(changedAt: Date, createdAt: Stamp): string {
  const { today, hour } = localTimeOf(changedAt);
  const madeOn = calendarDateOf(new Date(createdAt));
  return today <= madeOn ? diaryHour(madeOn, 0) : diaryHour(today, hour + 1);
}

// An edit by a release that keeps no history has only its stamp, read in this phone's time zone.
const startOf = (version: RoutineVersion, { createdAt }: Routine) =>
  version.from ?? firstHourAffected(new Date(version.at), createdAt);

/** A routine's versions, oldest first. An edit that recorded none counts as one. */
export function historyOf(routine: Routine): RoutineVersion[] {
  const { history = [], updatedAt } = routine;
  if (history.some(({ at }) => at === updatedAt)) return history;
  return [...history, { at: updatedAt, ...termsOf(routine) }];
}

/** Keeps the newest versions that either side knows, the same in whatever order phones sync. */
export function withBothHistories(
  merged: Routine,
  stored: Routine | undefined,
  incoming: Routine,
): Routine {
  const versions = [...(stored ? historyOf(stored) : []), ...historyOf(incoming)];
  // After a restore an older release sends a known edit again, without its history.
  const recorded = new Set(versions.flatMap(({ at, from }) => (from ? [at] : [])));
  const distinct = new Map(
    versions
      .filter(({ at, from }) => from || !recorded.has(at))
      .map((one) => [JSON.stringify([one.at, termsOf(one), one.from, one.changed]), one]),
  );
  const history = [...distinct]
    .sort(([a, one], [b, other]) => compareStamps(one.at, other.at) || compareText(a, b))
    .slice(-ROUTINE_VERSIONS)
    .map(([, version]) => version);
  return history.length > 1 ? { ...merged, history } : merged;
}

/** Field by field, as the merge does, since a version may not have seen the one before it. */
function replay(versions: RoutineVersion[], last: RoutineVersion): RoutineVersion {
  const changes = TERMS.flatMap((term) => {
    const tieBreak = (version: RoutineVersion) => JSON.stringify({ [term]: version[term] });
    return versions
      .filter(({ changed }) => changed?.includes(term) ?? true)
      .sort((a, b) => compareStamps(a.at, b.at) || compareText(tieBreak(a), tieBreak(b)))
      .map((version) => [term, version[term]]);
  });
  return { ...last, ...Object.fromEntries(changes) };
}

/** What the routine said at that hour of that date. Undefined where its history does not reach. */
export function versionAt(routine: Routine, date: CalendarDate, hour: number) {
  if (date < (routine.storedUntil ?? '')) return undefined;
  const history = historyOf(routine);
  const begun = history.filter((version) => startOf(version, routine) <= diaryHour(date, hour));
  const last = begun.at(-1);
  if (!last) return undefined;
  return begun.length === history.length ? { ...last, ...termsOf(routine) } : replay(begun, last);
}

/** The routine before any edit later than this stamp, as far back as its history goes. */
export function routineAsOf(routine: Routine, stamp: Stamp): Routine {
  const history = historyOf(routine).filter(({ at }, index) => index === 0 || at <= stamp);
  const last = history.at(-1);
  if (!last) return routine;
  return { ...routine, ...termsOf(replay(history, last)), updatedAt: last.at, history };
}

/** The dates that depend on versions soon to be dropped, and whose fills are not stored yet. */
export function datesAtRisk(routine: Routine): { first: CalendarDate; last: CalendarDate } | null {
  const starts = historyOf(routine).map((version) => startOf(version, routine).slice(0, 10));
  if (starts.length <= VERSIONS_RELIED_ON) return null;
  const earliest = (dates: CalendarDate[]) => dates.reduce((a, b) => (a < b ? a : b));
  return {
    first: routine.storedUntil ?? earliest(starts),
    last: earliest(starts.slice(-VERSIONS_RELIED_ON)),
  };
}
