import type { Entity, SyncedRecord } from './entities';
import type { SyncNotes } from './merge/notes';
import { writingsOf } from './merge/state';
import { AUTOMATIC_STAMP, type Stamp } from './stamps';

/** Release 0.2.0 noted each replaced text as a "fate", with a checksum of its words. */
interface StoredNotes extends SyncNotes {
  fates?: { writtenAt: Stamp; tag?: string }[];
  covered?: { text?: string };
}

/** For SQL's `LIKE`. It finds every record that `upgradeNotes` would change. */
export const HAS_OLD_NOTES = '%"fates":%';

/** A stored record's JSON, with its notes in today's form and so without those checksums. */
export function upgradeNotes(entity: Entity, json: string): string {
  if (!json.includes('"fates":')) return json;
  const record: SyncedRecord = JSON.parse(json);
  if (!record.sync) return json;
  const { fates = [], covered, ...sync }: StoredNotes = record.sync;
  // The entry showed typed words in place of the routine's fill.
  if (covered?.text !== undefined) delete sync.refills;

  const standing = writingsOf(entity, { ...record, sync }).map(({ at }) => at);
  const replaced = fates
    .map(({ writtenAt: at, tag }) => ({ at, tag }))
    .filter(({ at }) => at !== AUTOMATIC_STAMP && !standing.includes(at));
  return JSON.stringify({ ...record, sync: { replaced, ...sync } });
}
