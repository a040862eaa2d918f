import { ENTITIES, type Entity, type RecordTypes, type SyncedRecord } from '../entities';
import type { Stamp } from '../stamps';
import { DETAILS, isAutomaticPart, shownInstead } from './entries';
import type { SyncNotes, Writing } from './notes';
import { joinFields, splitFields, stampNotes, type Fields, type Parts } from './parts';
import { mergeTexts, type Texts } from './writings';

/** A record as the merge sees it. The record itself is what this shows, plus its `sync` notes. */
export interface State extends Texts {
  updatedAt: Stamp;
  parts: Parts;
}

export const notesOf = ({ sync, updatedAt }: SyncedRecord) =>
  sync?.asOf === updatedAt ? sync : undefined;

export const textPartOf = (entity: Entity, parts: Parts) =>
  parts.get(ENTITIES[entity].typedText?.part ?? '');

/** Empty for a tombstone, and for an entity whose texts are not kept in a conflict. */
export function typedTextOf(entity: Entity, fields: Fields): string {
  return (!fields.deleted && ENTITIES[entity].typedText?.read(fields as never)) || '';
}

/** The writing that these fields show, unless there is none or nobody typed it. */
export function ownWritings(entity: Entity, fields: Fields, parts: Parts): Writing[] {
  const [text, part] = [typedTextOf(entity, fields), textPartOf(entity, parts)];
  if (!text || !part || isAutomaticPart(part)) return [];
  const writing: Writing = { text, at: part.at, ...(part.tag && { tag: part.tag }) };
  for (const name of entity === 'DiaryEntry' ? DETAILS : []) {
    const at = parts.get(name)?.at;
    if (at) writing[name] = { value: fields[name] as string | null, at };
  }
  return [writing];
}

/** The writings of a record whose notes list none. */
function impliedWritings(entity: Entity, fields: Fields, parts: Parts): Writing[] {
  const at = textPartOf(entity, parts)?.at;
  if (!at) return [];
  // Dated just before the record's own text, since they lost to it.
  const lostAt = () => new Date(Date.parse(at) - 1).toISOString();
  const others = ((fields.otherTexts ?? []) as string[]).filter(Boolean);
  const own = ownWritings(entity, fields, parts);
  if (others.length === 0) return own;
  const writings = [...own, ...others.map((text) => ({ text, at: lostAt() }))];
  return mergeTexts({ writings, fates: [] }).writings;
}

/** A record's fields, less those that the merge works out. */
export function fieldsOf(entity: Entity, { updatedAt, sync, ...fields }: Fields): Fields {
  return ENTITIES[entity].typedText ? { ...fields, otherTexts: undefined } : fields;
}

export function stateOf(entity: Entity, record: SyncedRecord): State {
  const { updatedAt } = record;
  const notes: Partial<SyncNotes> = notesOf(record) ?? {};
  const newest = { ...fieldsOf(entity, record), ...(entity === 'DiaryEntry' && notes.covered) };
  const parts = splitFields(entity, newest, notes.since ?? updatedAt, notes.changedAt);
  const text = textPartOf(entity, parts);
  if (text) Object.assign(text, { rank: notes.refills, tag: notes.tag });
  const writings = notes.writings ?? impliedWritings(entity, record, parts);
  return { updatedAt, parts, writings, fates: notes.fates ?? [] };
}

export function recordOf<E extends Entity>(entity: E, state: State): RecordTypes[E] {
  const { updatedAt, parts, writings, fates } = state;
  const record: Fields = { ...joinFields(entity, parts), updatedAt };
  const notes: Partial<SyncNotes> = stampNotes(entity, parts, updatedAt);
  const text = textPartOf(entity, parts);

  if (text && entity === 'DiaryEntry') {
    for (const [name, value] of Object.entries(shownInstead(record, text, state))) {
      if (value !== record[name]) notes.covered = { ...notes.covered, [name]: record[name] };
      record[name] = value;
    }
    if (text.rank) notes.refills = text.rank;
  }
  if (text) {
    const others = new Set(writings.map((writing) => writing.text));
    others.delete(typedTextOf(entity, record));
    record.otherTexts = [...others];
    const implied = impliedWritings(entity, record, parts);
    if (JSON.stringify(implied) !== JSON.stringify(writings)) notes.writings = writings;
    if (text.tag) notes.tag = text.tag;
    if (fates.length > 0) notes.fates = fates;
  }
  if (Object.keys(notes).length > 0) record.sync = { asOf: updatedAt, ...notes };
  return record as RecordTypes[E];
}
