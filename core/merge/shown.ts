import { ENTITIES, type Entity, type SyncedRecord } from '../entities';
import { AUTOMATIC_STAMP } from '../stamps';
import { notesOf } from './notes';

/** Whether the app wrote what the record shows by itself, as it does a routine's fill. */
export function isAutomatic(record: SyncedRecord): boolean {
  return notesOf(record)?.refills !== undefined || record.updatedAt === AUTOMATIC_STAMP;
}

/** Empty for a tombstone, and for an entity whose texts are not kept in a conflict. */
export function typedTextOf(entity: Entity, fields?: Record<string, unknown>): string {
  return (fields && !fields.deleted && ENTITIES[entity].typedText?.read(fields as never)) || '';
}

export function otherTextsOf(entity: Entity, record?: SyncedRecord): string[] {
  return record && ENTITIES[entity].typedText && 'otherTexts' in record ? record.otherTexts : [];
}

/** The texts that an editor shows for a record, which a save from that editor replaces. */
export function textsOnScreen(entity: Entity, record?: SyncedRecord): string[] {
  return [typedTextOf(entity, record), ...otherTextsOf(entity, record)].filter(Boolean);
}
