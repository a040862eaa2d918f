import { AUTOMATIC_STAMP } from '../stamps';
import type { Fields, Part, Parts } from './parts';
import { fatesOf, type Texts } from './writings';

/** What belongs to an entry's words, and goes with them when they are displaced or moved. */
export const DETAILS = ['segmentId', 'taskId'] as const;

/** The parts that hold what is in a slot. */
export const CONTENT_PARTS = ['text', ...DETAILS, 'fromRoutineId', 'filledBy'];

const CLEARED = { text: '', deleted: true, segmentId: null, taskId: null };

export const isAutomaticPart = (part?: Part) => part?.at === AUTOMATIC_STAMP || !!part?.rank;

/** A routine's fill takes a slot whole or not at all, so it never shows another entry's colour. */
export function keepFillWhole(merged: Parts, sides: Parts[]): void {
  const text = merged.get('text');
  const fill = isAutomaticPart(text) && sides.find((side) => side.get('text') === text);
  if (!fill) return;
  for (const name of CONTENT_PARTS) {
    const part = fill.get(name);
    if (part) merged.set(name, part);
  }
}

/**
 * What a slot shows in place of its newest fields. A move empties a slot only of what it took, so
 * words that it had not seen stay on show. Words in conflict each keep their own details.
 */
export function shownInstead(newest: Fields, text: Part, { writings, fates }: Texts): Fields {
  const byMove = fates.some(({ kind, at }) => kind === 'moved' && at === text.at);
  const standing = writings.filter((writing) => fatesOf(writing, fates).length === 0);
  const own = standing.find(({ at, text: words }) => at === text.at && words === newest.text);
  const isVacant = newest.deleted || isAutomaticPart(text);
  const candidates = isVacant && !byMove ? standing.filter(({ at }) => at === text.at) : standing;
  const shown = own ?? candidates.at(-1);

  if (!shown) return isVacant && !newest.deleted && newest.text ? {} : CLEARED;
  const fields: Fields = { text: shown.text, deleted: false };
  if (shown !== own) fields.fromRoutineId = null;
  for (const name of DETAILS) {
    const isAnothers = writings.some(
      (other) => other.text !== shown.text && other[name]?.value === newest[name],
    );
    if (byMove || shown !== own || isAnothers) fields[name] = shown[name]?.value ?? null;
  }
  return fields;
}
