/** A moment in `toISOString` form, so that stamps compare as text. */
export type Stamp = string;

/** The stamp of what nobody typed, so that any edit, clear or close beats it. */
export const UNTYPED_STAMP: Stamp = '1970-01-01T00:00:00.000Z';

/** An edit always outranks the version it was made from, however wrong the clock is. */
export function stampEdit(now: Date, previous: Stamp = UNTYPED_STAMP): Stamp {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}
