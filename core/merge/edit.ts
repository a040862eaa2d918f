import { ENTITIES, type Entity, type RecordTypes } from '../entities';
import type { DiaryEntry } from '../records';
import type { SlotAddress } from '../slots';
import { AUTOMATIC_STAMP, type Stamp } from '../stamps';
import { CONTENT_PARTS, DETAILS, isAutomaticPart } from './entries';
import type { Fate, Writing } from './notes';
import { areAlike, removedKey, splitFields, type Fields, type Parts } from './parts';
import {
  fieldsOf,
  ownWritings,
  recordOf,
  stateOf,
  textPartOf,
  typedTextOf,
  type State,
} from './state';
import { fateOf, fatesOf, lastGone, mergeTexts, removalOf } from './writings';

export interface Edit {
  at: Stamp;
  /** Marks its words as this phone's. */
  tag?: string;
  /** The texts that the user saw it replace. Any other that it displaces is kept. */
  replaces?: readonly string[];
  /** Fields that count as changed even if their value is the same. */
  restates?: readonly string[];
  /** An entry's words that it takes to another slot, where they are written at the same stamp. */
  moves?: { text: string; to: SlotAddress };
  /** The routine's fill that the slot showed, which may not have been stored. */
  fill?: string;
  /** Texts that it puts back in `otherTexts`, with their segments. */
  offers?: { text: string; segmentId?: string | null }[];
}

const NOTHING: State = { updatedAt: AUTOMATIC_STAMP, parts: new Map(), writings: [], fates: [] };

/** Notes, even empty ones, tell the merge that the record says for itself what it replaces. */
function toSend<E extends Entity>(entity: E, state: State): RecordTypes[E] {
  return { sync: { asOf: state.updatedAt }, ...recordOf(entity, state) };
}

/** The record to merge and to push for a user's edit. Only what it changes gets its stamp. */
export function editedRecord<E extends Entity>(
  entity: E,
  stored: RecordTypes[E] | undefined,
  fields: Fields,
  edit: Edit,
): RecordTypes[E] {
  const { at, tag, offers = [] } = edit;
  const before = stored ? stateOf(entity, stored) : NOTHING;
  const restates = [
    ...(edit.restates ?? []),
    ...(edit.moves || (stored && showsAnother(entity, stored, before)) ? ['text'] : []),
  ];
  const parts = editedParts(entity, before.parts, fields, { at, restates });
  const textPart = textPartOf(entity, parts);
  if (textPart?.at === at && typedTextOf(entity, fields)) textPart.tag = tag;
  const shown = {
    before: edit.fill ?? typedTextOf(entity, stored ?? { deleted: true }),
    now: typedTextOf(entity, fields),
  };
  const fates =
    textPart?.at === at
      ? fatesOfRewrite(before, shown, edit)
      : fatesOfDismissal(before, shown.now, edit);
  const offered = offers
    .filter(({ text }) => text !== shown.now)
    .map(({ text, segmentId: value }): Writing => ({
      text,
      at,
      tag,
      ...(value !== undefined && { segmentId: { value, at } }),
    }));
  const texts = mergeTexts(
    { writings: ownWritings(entity, fields, parts), fates: [...before.fates, ...fates] },
    { writings: offered, fates: offered.map((writing) => fateOf(writing, 'leftOnOffer', at)) },
  );
  return toSend(entity, { updatedAt: at, parts, ...texts });
}

/** Whether a conflict over a move has left an entry showing other than its newest words. */
function showsAnother(entity: Entity, stored: Fields, { parts, writings, fates }: State): boolean {
  if (entity !== 'DiaryEntry') return false;
  const [own] = ownWritings(entity, stored, parts);
  const isStanding = ({ text, at, tag }: Writing) =>
    writings.some(
      (one) =>
        one.text === text && one.at === at && one.tag === tag && fatesOf(one, fates).length === 0,
    );
  const newest = typedTextOf(entity, parts.get('text')?.fields ?? {});
  return newest !== typedTextOf(entity, stored) || (own !== undefined && !isStanding(own));
}

function editedParts(entity: Entity, before: Parts, fields: Fields, { at, restates }: Edit): Parts {
  const stated = splitFields(entity, fieldsOf(entity, fields), at);
  for (const name of before.keys()) {
    const removed = !stated.has(name) && removedKey(entity, name, at);
    if (removed) stated.set(name, removed);
  }
  const changed = new Set(restates);
  for (const [name, part] of stated) if (!areAlike(part, before.get(name))) changed.add(name);

  if (entity === 'DiaryEntry') {
    const text = before.get('text');
    const wasVacant = text?.fields.deleted || isAutomaticPart(text);
    // A rewording made elsewhere may yet beat a clear, and then it needs its details.
    const spared: readonly string[] = fields.deleted ? DETAILS : [];
    const content = CONTENT_PARTS.filter((name) => !spared.includes(name));
    for (const name of spared) changed.delete(name);
    if (wasVacant && content.some((name) => changed.has(name))) {
      for (const name of content) changed.add(name);
    }
    if (changed.has('text')) changed.add('fromRoutineId');
  } else if (before.size === 0 && !typedTextOf(entity, fields)) {
    // A note left blank is no edit, so it must not displace one typed elsewhere.
    changed.delete(ENTITIES[entity].typedText?.part ?? '');
  }

  const parts = new Map(before);
  for (const [name, part] of stated) {
    if (changed.has(name)) parts.set(name, part);
    else if (!parts.has(name)) parts.set(name, { ...part, at: AUTOMATIC_STAMP });
  }
  return parts;
}

function fatesOfDismissal(
  { writings, fates }: State,
  shown: string,
  { at, replaces }: Edit,
): Fate[] {
  return writings
    .filter(({ text }) => text !== shown && replaces?.includes(text))
    .map((writing) => removalOf(writing, fates, at));
}

function fatesOfRewrite(
  { writings, fates, parts }: State,
  shown: { before: string; now: string },
  { at, tag, replaces = [], moves }: Edit,
): Fate[] {
  // A routine's fill, or words that went while the editor was open. Another phone may move either.
  const unlisted = replaces
    .filter((text) => !writings.some((writing) => writing.text === text))
    .map((text): Writing => {
      const gone = text === shown.before ? undefined : lastGone(text, fates);
      return gone ?? { text, at: parts.get('text')?.at ?? AUTOMATIC_STAMP };
    });

  return [...writings, ...unlisted].flatMap((writing) => {
    const isOnOffer = writings.includes(writing) && fatesOf(writing, fates).length > 0;
    if (writing.text === moves?.text && !isOnOffer) {
      const { date, hour, slot } = moves.to;
      const [segmentId = AUTOMATIC_STAMP, taskId = AUTOMATIC_STAMP] = DETAILS.map(
        (name) => parts.get(name)?.at,
      );
      const move = { date, hour, slot, ...(tag && { tag }), took: { segmentId, taskId } };
      return { ...fateOf(writing, 'moved', at), move };
    }
    if (writing.text === shown.now || replaces.includes(writing.text)) {
      return fateOf(writing, isOnOffer ? 'dismissed' : 'replaced', at);
    }
    return moves && !isOnOffer ? fateOf(writing, 'leftOnOffer', at) : [];
  });
}

/**
 * A routine's rewrite of an entry. It keeps the text's stamp and outranks only the version that it
 * was made from, so it loses to every edit that it has not seen.
 */
export function refilledEntry(stored: DiaryEntry, fields: Fields): DiaryEntry {
  const before = stateOf('DiaryEntry', stored);
  const { at = AUTOMATIC_STAMP, rank = 0 } = before.parts.get('text') ?? {};
  const parts = new Map(before.parts);
  for (const [name, part] of splitFields('DiaryEntry', fields, AUTOMATIC_STAMP)) {
    if (name === 'text') parts.set(name, { ...part, at, rank: rank + 1 });
    else if (CONTENT_PARTS.includes(name)) parts.set(name, part);
  }
  return toSend('DiaryEntry', { ...before, parts, writings: [] });
}
