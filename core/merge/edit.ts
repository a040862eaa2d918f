import { ENTITIES, type Entity, type RecordTypes } from '../entities';
import { ENTRY_DETAILS, type EntryDetails } from '../entryContent';
import type { DiaryEntry } from '../records';
import { AUTOMATIC_STAMP, type Stamp } from '../stamps';
import type { Writing } from './notes';
import { areEqual, isKeyOfMap, splitFields, type Fields, type Part, type Parts } from './parts';
import { typedTextOf } from './shown';
import { recordOf, stateOf, textPartOf, type State } from './state';
import { choiceFor, firstWritingOf, tagFrom, withoutText } from './writings';

export interface RecordEdit {
  at: Stamp;
  /** Of the outbox item that carries it. */
  itemId: string;
  /** The texts that the user saw it replace. Any other that it displaces is kept. */
  replaces?: readonly string[];
  /** Fields that count as changed even if their value is the same. */
  restates?: readonly string[];
  /** It writes another entry in place of the stored one, and does not reword or recolour that. */
  isNew?: boolean;
  /** Texts that it puts back in `otherTexts`. */
  putsBack?: readonly ({ text: string } & Partial<EntryDetails>)[];
}

/** The record to merge and to push for a user's edit. Only what it changes gets its stamp. */
export function editedRecord<E extends Entity>(
  entity: E,
  stored: RecordTypes[E] | undefined,
  fields: RecordTypes[E],
  edit: RecordEdit,
): RecordTypes[E] {
  const { at, itemId, replaces = [], putsBack = [] } = edit;
  const { parts: before, writings } = stateOf(entity, stored);
  const parts = editedParts(entity, before, fields, edit);
  const [textBefore, text] = [typedTextOf(entity, stored), typedTextOf(entity, fields)];
  const isRewritten = textPartOf(entity, parts)?.at === at;

  const edited = edit.isNew ? undefined : writings.filter((one) => one.text === textBefore).at(-1);
  const own: Writing =
    edited && !isRewritten
      ? { ...edited }
      : { text, at, tag: tagFrom(itemId, 0), first: edited && firstWritingOf(edited) };
  for (const name of entity === 'DiaryEntry' ? ENTRY_DETAILS : []) {
    const [value, kept] = [
      (fields as Fields)[name],
      edited && choiceFor(textBefore, name, writings),
    ];
    own[name] = areEqual(value, kept?.value) ? kept : { value, at };
  }

  const returned = putsBack.map((other, index): Writing => {
    const choices = ENTRY_DETAILS.map((name) => [name, { value: other[name] ?? null, at }]);
    return {
      text: other.text,
      at,
      tag: tagFrom(itemId, index + 1),
      ...Object.fromEntries(choices),
    };
  });
  const replaced = writings
    .filter((one) => !one.text || (one.text === text ? isRewritten : replaces.includes(one.text)))
    .map(withoutText);
  return toSend(entity, {
    updatedAt: at,
    parts,
    writings: [...replaced, ...returned, ...(text && (isRewritten || edited) ? [own] : [])],
  });
}

function editedParts(entity: Entity, before: Parts, fields: Fields, edit: RecordEdit): Parts {
  const { at, isNew, restates = [] } = edit;
  const stated = splitFields(entity, fields, { asOf: at });
  for (const name of before.keys()) {
    if (isKeyOfMap(name) && !stated.has(name)) stated.set(name, { fields: {}, at });
  }

  const parts = new Map(before);
  for (const [name, part] of stated) {
    const held = before.get(name);
    const isText = name === ENTITIES[entity].typedText?.part;
    if (isText && !held && !fields.deleted && !typedTextOf(entity, fields)) {
      // A note left blank is no edit, so it must not displace one typed elsewhere.
      parts.set(name, { ...part, at: AUTOMATIC_STAMP });
    } else if (
      !held ||
      restates.includes(name) ||
      (isText && isNew) ||
      differs(part, held, isText)
    ) {
      parts.set(name, part);
    }
  }
  return parts;
}

/** A new colour or task is no change to an entry's text. Its writing records those. */
function differs(one: Part, other: Part, isText: boolean): boolean {
  const ignored: string[] = isText ? ENTRY_DETAILS : [];
  return Object.keys({ ...one.fields, ...other.fields })
    .filter((name) => !ignored.includes(name))
    .some((name) => !areEqual(one.fields[name], other.fields[name]));
}

/**
 * A routine's rewrite of an entry. It keeps the text's stamp and outranks only the version that it
 * was made from, so it loses to every edit that it has not seen.
 */
export function refilledEntry(stored: DiaryEntry, fill: DiaryEntry): DiaryEntry {
  const { updatedAt, parts, writings } = stateOf('DiaryEntry', stored);
  const { at = AUTOMATIC_STAMP, refills = 0 } = parts.get('text') ?? {};
  const { fields = {} } = splitFields('DiaryEntry', fill, { asOf: at }).get('text') ?? {};
  parts.set('text', { fields, at, refills: refills + 1 });
  return toSend('DiaryEntry', { updatedAt, parts, writings: writings.filter(({ text }) => !text) });
}

/** `replaced`, even empty, tells the merge that this sender names writings by their ids. */
function toSend<E extends Entity>(entity: E, state: State): RecordTypes[E] {
  const record = recordOf(entity, state);
  return { ...record, sync: { asOf: state.updatedAt, replaced: [], ...record.sync } };
}
