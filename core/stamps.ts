/** A moment in `toISOString` form. Compare two with `compareStamps`. */
export type Stamp = string;

/** The stamp of what the app wrote by itself, so that any edit, clear or close beats it. */
export const AUTOMATIC_STAMP: Stamp = '1970-01-01T00:00:00.000Z';

/** No four-digit year follows this, so later stamps add decimal places to it. */
export const LAST_MILLISECOND = '9999-12-31T23:59:59.999';
const ADDED_PLACES = '000001';

export const compareText = (one: string, other: string) => (one < other ? -1 : Number(one > other));

export function compareStamps(one: Stamp, other: Stamp): number {
  return one.length === other.length
    ? compareText(one, other)
    : compareText(one.slice(0, -1), other.slice(0, -1));
}

export const isLater = (one: Stamp, other: Stamp) => compareStamps(one, other) > 0;

export const laterOf = (one: Stamp, other: Stamp) => (isLater(other, one) ? other : one);

export function stampAfter(previous: Stamp): Stamp {
  if (!previous.startsWith(LAST_MILLISECOND)) {
    return new Date(Date.parse(previous) + 1).toISOString();
  }
  const places = previous.slice(LAST_MILLISECOND.length, -1);
  const next = /^9*$/.test(places)
    ? places + ADDED_PLACES
    : String(BigInt(places) + 1n).padStart(places.length, '0');
  return `${LAST_MILLISECOND}${next}Z`;
}

/** An edit always outranks the version it was made from, however wrong the clock is. */
export function stampEdit(now: Date, previous: Stamp = AUTOMATIC_STAMP): Stamp {
  return laterOf(now.toISOString(), stampAfter(previous));
}
