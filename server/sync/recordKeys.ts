import { ENTITIES, scopeOf, type EntityRecord } from '@Core/entities';

/** The key of a record that has no fixed scope. Every other key ends with it. */
export const unscopedKey = (id: string) => `/${id}`;

/**
 * Where a record is filed: its id, after its scope if the id fixes one. Entries then sort by date,
 * and a push touches a few pages of the index where bare ids would scatter over all of it.
 */
export function keyOf(change: EntityRecord): string {
  const scope = ENTITIES[change.entity].naturalId ? scopeOf(change) : '';
  return scope + unscopedKey(change.record.id);
}

export const idIn = (key: string) => key.slice(key.lastIndexOf('/') + 1);
