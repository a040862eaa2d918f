import { ENTITIES, type Entity, type RecordTypes, type SyncedRecord } from './entities';
import { UNTYPED_STAMP } from './stamps';

const otherTextsOf = (record?: SyncedRecord) =>
  record && 'otherTexts' in record ? record.otherTexts : [];

/**
 * The one merge, for the server and for local saves. The newer record wins, and the stored one on
 * a tie. The loser's text stays in `otherTexts` unless `replaces` says that the user saw it go.
 */
export function mergeRecord<E extends Entity>(
  entity: E,
  stored: RecordTypes[E] | undefined,
  incoming: RecordTypes[E],
  replaces: readonly string[],
): RecordTypes[E] {
  const [winner, loser]: [RecordTypes[E], RecordTypes[E] | undefined] =
    stored && stored.updatedAt >= incoming.updatedAt ? [stored, incoming] : [incoming, stored];
  const { typedText } = ENTITIES[entity];
  if (!typedText) return winner;

  const kept = new Set([...otherTextsOf(stored), ...otherTextsOf(incoming)]);
  if (loser && !loser.deleted && loser.updatedAt !== UNTYPED_STAMP) kept.add(typedText(loser));
  for (const text of replaces) kept.delete(text);
  if (!winner.deleted) kept.delete(typedText(winner));
  kept.delete('');
  return { ...winner, otherTexts: [...kept] };
}

/** The texts that an editor shows for a record, which a save from that editor replaces. */
export function textsOnScreen<E extends Entity>(
  entity: E,
  record: RecordTypes[E] | undefined,
): string[] {
  const own = record && !record.deleted ? ENTITIES[entity].typedText?.(record) : undefined;
  return [...(own ? [own] : []), ...otherTextsOf(record)];
}
