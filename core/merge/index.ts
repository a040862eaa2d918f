import { ENTITIES, type Entity, type RecordTypes, type SyncedRecord } from '../entities';
import type { DiaryEntry } from '../records';
import { AUTOMATIC_STAMP, isLater, laterOf, type Stamp } from '../stamps';
import { keepFillWhole } from './entries';
import { mergeParts } from './parts';
import { notesOf, recordOf, stateOf, typedTextOf, type State } from './state';
import { fateOf, lastGone, mergeTexts, removalOf, type Texts } from './writings';

/**
 * The one merge, for the server and for local saves. Each field takes its newer value, and a text
 * that loses stays in `otherTexts` unless a user saw it go. An edit says which those were in its
 * `sync` notes, or failing that in `replaces`.
 */
export function mergeRecord<E extends Entity>(
  entity: E,
  stored: RecordTypes[E] | undefined,
  incoming: RecordTypes[E],
  replaces: readonly string[] = [],
): RecordTypes[E] {
  const merged = stored ? mergeTwo(entity, stored, incoming, replaces) : alone(entity, incoming);
  return ENTITIES[entity].finish?.(merged, stored, incoming) ?? merged;
}

function alone<E extends Entity>(entity: E, record: RecordTypes[E]): RecordTypes[E] {
  const hasNotes = Object.keys(record.sync ?? {}).length > 1;
  if (hasNotes || otherTextsOf(entity, record).length > 0) {
    return recordOf(entity, stateOf(entity, record));
  }
  // Most of a long push is new entries, which have nothing to work out.
  if (!record.sync) return record;
  const { sync, ...fields } = record;
  return fields as RecordTypes[E];
}

function mergeTwo<E extends Entity>(
  entity: E,
  stored: RecordTypes[E],
  incoming: RecordTypes[E],
  replaces: readonly string[],
): RecordTypes[E] {
  const [held, sent] = [stateOf(entity, stored), stateOf(entity, incoming)];
  const hasNotes = notesOf(incoming) !== undefined;
  const parts = mergeParts(entity, held.parts, sent.parts, hasNotes);
  if (entity === 'DiaryEntry') keepFillWhole(parts, [held.parts, sent.parts]);
  const shown = { held: typedTextOf(entity, stored), sent: typedTextOf(entity, incoming) };
  const texts = mergeTexts(held, hasNotes ? sent : textsByName(held, sent, shown, replaces));
  return recordOf(entity, { updatedAt: laterOf(held.updatedAt, sent.updatedAt), parts, ...texts });
}

/** What an edit with no notes does to the stored writings, which it can name only by their text. */
function textsByName(
  held: State,
  { updatedAt: at, writings }: State,
  shown: { held: string; sent: string },
  replaces: readonly string[],
): Texts {
  const [named, known] = [new Set(replaces), new Set(held.writings.map(({ text }) => text))];
  const replaced = held.writings.filter(({ text, at: writtenAt }) =>
    isLater(at, writtenAt)
      ? named.has(text) || text === shown.sent
      : named.has(text) && text !== shown.held && text !== shown.sent,
  );
  const gone = [...named].flatMap((text) => (!known.has(text) && lastGone(text, held.fates)) || []);
  return {
    writings: writings.filter(
      ({ text }) => text === shown.sent || !(named.has(text) || known.has(text)),
    ),
    fates: [
      ...replaced.map((writing) => removalOf(writing, held.fates, at)),
      ...gone.map((writing) => fateOf(writing, 'replaced', at)),
    ],
  };
}

/** When a field last changed. Of fields that merge together, name the first. */
export function stampOf(entity: Entity, record: SyncedRecord, field: string): Stamp {
  return stateOf(entity, record).parts.get(field)?.at ?? AUTOMATIC_STAMP;
}

/** Whether the app wrote what the record shows by itself, as it does a routine's fill. */
export function isAutomatic(record: SyncedRecord): boolean {
  const notes = notesOf(record);
  const isRefill = notes?.refills !== undefined && notes.covered?.text === undefined;
  return isRefill || record.updatedAt === AUTOMATIC_STAMP;
}

export function otherTextsOf(entity: Entity, record?: SyncedRecord): string[] {
  return record && ENTITIES[entity].typedText && 'otherTexts' in record ? record.otherTexts : [];
}

/** How many texts a record holds, counting the same words again for each phone that typed them. */
export function countWritings(entity: Entity, record?: SyncedRecord): number {
  return (record && notesOf(record)?.writings?.length) ?? textsOnScreen(entity, record).length;
}

/** The segment that each of an entry's other texts was written with, where that is known. */
export function otherSegmentsOf(entry: DiaryEntry): Record<string, string | null> {
  return Object.fromEntries(
    (notesOf(entry)?.writings ?? []).flatMap(({ text, segmentId }) =>
      segmentId && entry.otherTexts.includes(text) ? [[text, segmentId.value]] : [],
    ),
  );
}

/** The texts that an editor shows for a record, which a save from that editor replaces. */
export function textsOnScreen(entity: Entity, record: SyncedRecord | undefined): string[] {
  const own = record && typedTextOf(entity, record);
  return [...(own ? [own] : []), ...otherTextsOf(entity, record)];
}
