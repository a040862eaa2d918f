import { ENTITIES, type Entity, type RecordTypes, type SyncedRecord } from '../entities';
import { ENTRY_DETAILS } from '../entryContent';
import { AUTOMATIC_STAMP, type Stamp } from '../stamps';
import { lastChangeOf, notesOf, type SyncNotes, type Writing } from './notes';
import { areEqual, joinFields, noteStamps, splitFields, type Fields, type Parts } from './parts';
import { otherTextsOf, typedTextOf } from './shown';
import { detailsFor, mergeWritings } from './writings';

/** A record as the merge works on it. `stateOf` and `recordOf` turn each into the other. */
export interface State {
  updatedAt: Stamp;
  parts: Parts;
  writings: Writing[];
}

export const textPartOf = (entity: Entity, parts: Parts) =>
  parts.get(ENTITIES[entity].typedText?.part ?? '');

const isFill = ({ at, refills }: { at: Stamp; refills?: number }) =>
  at === AUTOMATIC_STAMP || refills !== undefined;

export function stateOf(entity: Entity, record?: SyncedRecord): State {
  if (!record) return { updatedAt: AUTOMATIC_STAMP, parts: new Map(), writings: [] };
  const { updatedAt } = record;
  const { byKey } = ENTITIES[entity];
  // A record with no notes changed everything at once, and removed the keys that its map lacks.
  const changedAt = byKey && { [`${byKey}/*`]: updatedAt };
  const notes = notesOf(record) ?? { asOf: updatedAt, changedAt };
  const parts = splitFields(entity, record, notes);
  Object.assign(textPartOf(entity, parts) ?? {}, { refills: notes.refills });
  return { updatedAt, parts, writings: writingsOf(entity, record) };
}

export function writingsOf(entity: Entity, record: SyncedRecord): Writing[] {
  const notes = notesOf(record) ?? { asOf: record.updatedAt };
  return [...(notes.writings ?? writingsShown(entity, record, notes)), ...(notes.replaced ?? [])];
}

/** What a record's own fields tell of its writings. They do not say when `otherTexts` were typed. */
function writingsShown(entity: Entity, record: SyncedRecord, notes: SyncNotes): Writing[] {
  const others = otherTextsOf(entity, record).map((text) => ({ text, at: AUTOMATIC_STAMP }));
  const at = lastChangeOf(ENTITIES[entity].typedText?.part ?? '', notes);
  const text = isFill({ ...notes, at }) ? '' : typedTextOf(entity, record);
  const own: Writing = { text, at, tag: notes.tag };
  for (const name of entity === 'DiaryEntry' ? ENTRY_DETAILS : []) {
    own[name] = { value: (record as Fields)[name] ?? null, at: lastChangeOf(name, notes) };
  }
  return [own, ...others].filter((one) => one.text);
}

export function recordOf<E extends Entity>(entity: E, state: State): RecordTypes[E] {
  const { updatedAt, parts } = state;
  const record = { ...joinFields(entity, parts), updatedAt } as RecordTypes[E];
  const notes = noteStamps(parts, updatedAt);
  const textPart = textPartOf(entity, parts);

  if (textPart) {
    const shown = typedTextOf(entity, record);
    const writings = mergeWritings(state.writings);
    const standing = writings.filter((one): one is Writing & { text: string } => !!one.text);
    const replaced = writings.filter(({ text }) => !text);
    const others = standing.map(({ text }) => text).filter((text) => text !== shown);
    Object.assign(record, { otherTexts: [...new Set(others)] });

    if (textPart.refills) notes.refills = textPart.refills;
    if (entity === 'DiaryEntry' && !isFill(textPart)) {
      Object.assign(record, { text: shown }, detailsFor(shown, writings));
    }
    const tag = standing.filter(({ text }) => text === shown).at(-1)?.tag;
    if (tag) notes.tag = tag;
    if (!areEqual(standing, mergeWritings(writingsShown(entity, record, notes)))) {
      notes.writings = standing;
    }
    if (replaced.length > 0) notes.replaced = replaced;
  }
  const needsNotes = Object.keys(notes).length > 1 || ENTITIES[entity].byKey;
  return needsNotes ? { ...record, sync: notes } : record;
}
