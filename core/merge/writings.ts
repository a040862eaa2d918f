import { checksumOf } from '../ids';
import { SYNC_LIMITS } from '../limits';
import { compareStamps, compareText, type Stamp } from '../stamps';
import type { Fate, Writing } from './notes';

// A writing is one text as one edit typed it. Merging keeps both sides' writings, less those that
// either side has seen replaced or moved, so neither order nor repeats can change the result.

export interface Texts {
  writings: Writing[];
  fates: Fate[];
}

export function fateOf({ text, at: writtenAt, tag }: Writing, kind: Fate['kind'], at: Stamp): Fate {
  return { writtenAt, ...(tag && { tag }), checksum: checksumOf(text), kind, at };
}

export function fatesOf({ text, at, tag }: Writing, fates: Fate[]): Fate[] {
  const ofThatMoment = fates.filter((fate) => fate.writtenAt === at && fate.tag === tag);
  if (ofThatMoment.length === 0) return [];
  const checksum = checksumOf(text);
  return ofThatMoment.filter((fate) => fate.checksum === checksum);
}

/** The fate of a writing that a record still holds, when a user removes it. */
export function removalOf(writing: Writing, fates: Fate[], at: Stamp): Fate {
  return fateOf(writing, fatesOf(writing, fates).length > 0 ? 'dismissed' : 'replaced', at);
}

/** The latest writing of this text that has gone, for an edit that was begun before it went. */
export function lastGone(text: string, fates: Fate[]): Writing | undefined {
  const checksum = checksumOf(text);
  const fate = fates.filter((one) => one.checksum === checksum).at(-1);
  return fate && { text, at: fate.writtenAt, tag: fate.tag };
}

function newerDetail(one: Writing['segmentId'], other: Writing['segmentId']) {
  if (!one || !other) return one ?? other;
  const byValue = () => compareText(JSON.stringify(one.value), JSON.stringify(other.value));
  return (compareStamps(one.at, other.at) || byValue()) > 0 ? one : other;
}

const inOrder = <T extends { at: Stamp }>(byKey: Map<string, T>) =>
  [...byKey]
    .sort(([a, one], [b, other]) => compareStamps(one.at, other.at) || compareText(a, b))
    .map(([, value]) => value);

const fateKey = ({ writtenAt, tag, checksum, kind, at, move, from }: Fate) =>
  JSON.stringify([writtenAt, tag, checksum, kind, at, move, from]);

/** Both lists come back oldest first. */
export function mergeTexts(...sides: Texts[]): Texts {
  const fates = inOrder(
    new Map(sides.flatMap((side) => side.fates).map((fate) => [fateKey(fate), fate])),
  );
  const writings = new Map<string, Writing>();
  for (const { text, at, tag, ...details } of sides.flatMap((side) => side.writings)) {
    const key = `${at} ${text} ${tag}`;
    const known = writings.get(key);
    const segmentId = newerDetail(details.segmentId, known?.segmentId);
    const taskId = newerDetail(details.taskId, known?.taskId);
    writings.set(key, {
      text,
      at,
      ...(tag && { tag }),
      ...(segmentId && { segmentId }),
      ...(taskId && { taskId }),
    });
  }
  const isKept = (writing: Writing) =>
    fatesOf(writing, fates).every(({ kind }) => kind === 'withdrawn' || kind === 'leftOnOffer');
  return { writings: inOrder(writings).filter(isKept), fates: fates.slice(-SYNC_LIMITS.fates) };
}
