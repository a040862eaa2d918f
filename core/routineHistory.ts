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
  'blockId',
] as const;
type Term = (typeof TERMS)[number];
export type RoutineTerms = Pick<Routine, Term>;

/** What a routine said from `start` until the next period's. */
export interface Period extends RoutineVersion {
  start: string;
}

export function termsOf(terms: RoutineTerms): RoutineTerms {
  const { text, weekdays, hour, slot, segmentId, active, deleted, blockId } = terms;
  return { text, weekdays, hour, slot, segmentId, active, deleted, ...(blockId && { blockId }) };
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

/** Keeps the versions that either side knows, the same in whatever order phones sync. */
export function withBothHistories(
  merged: Routine,
  stored: Routine | undefined,
  incoming: Routine,
): Routine {
  // Of two copies the stored one is kept, since release 0.2.0 sends versions back without `blockId`.
  const versions = [...historyOf(incoming), ...(stored ? historyOf(stored) : [])];
  const keyOf = (one: RoutineVersion) =>
    JSON.stringify([one.at, termsOf({ ...one, blockId: undefined }), one.from, one.changed]);
  // After a restore, release 0.1.0 sends a known edit again, without its history.
  const recorded = new Set(versions.flatMap(({ at, from }) => (from ? [at] : [])));
  const distinct = new Map(
    versions.filter(({ at, from }) => from || !recorded.has(at)).map((one) => [keyOf(one), one]),
  );
  const history = [...distinct]
    .sort(([a, one], [b, other]) => compareStamps(one.at, other.at) || compareText(a, b))
    .slice(-ROUTINE_VERSIONS)
    .map(([, version]) => version);
  return history.length > 1 ? { ...merged, history } : merged;
}

/** Field by field, as the merge does, since a version may not have seen the one before it. */
function overrules(version: RoutineVersion, held: RoutineVersion | undefined, term: Term): boolean {
  if (version.changed ? !version.changed.includes(term) : version[term] === undefined) return false;
  if (!held) return true;
  const tieBreak = (one: RoutineVersion) => JSON.stringify({ [term]: one[term] });
  return (compareStamps(version.at, held.at) || compareText(tieBreak(version), tieBreak(held))) > 0;
}

function replay(versions: RoutineVersion[], routine: Routine): Period[] {
  const setBy = new Map<Term, RoutineVersion>();
  return versions
    .map((version) => ({ ...version, start: startOf(version, routine) }))
    .sort((a, b) => compareText(a.start, b.start))
    .map((version) => {
      for (const term of TERMS) {
        if (overrules(version, setBy.get(term), term)) setBy.set(term, version);
      }
      const terms = [...setBy].map(([term, setter]) => [term, setter[term]]);
      return { ...version, ...Object.fromEntries(terms) };
    });
}

const knownPeriods = new WeakMap<Routine, Period[]>();

/** A routine's periods, earliest first. The last has the fields that the record has now. */
export function periodsOf(routine: Routine): Period[] {
  const periods =
    knownPeriods.get(routine) ??
    replay(historyOf(routine), routine).map((period, index, all) =>
      index === all.length - 1 ? { ...period, ...termsOf(routine) } : period,
    );
  knownPeriods.set(routine, periods);
  return periods;
}

/** What the routine said at that hour of that date. Undefined where its history does not reach. */
export function periodAt(routine: Routine, date: CalendarDate, hour: number): Period | undefined {
  if (date < (routine.storedUntil ?? '')) return undefined;
  const time = diaryHour(date, hour);
  return periodsOf(routine).findLast(({ start }) => start <= time);
}

/** The routine before any edit later than this stamp, as far back as its history goes. */
export function routineAsOf(routine: Routine, stamp: Stamp): Routine {
  const history = historyOf(routine).filter(({ at }, index) => index === 0 || at <= stamp);
  const last = replay(history, routine).at(-1);
  return last ? { ...routine, ...termsOf(last), updatedAt: last.at, history } : routine;
}
