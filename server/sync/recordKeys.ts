import { ENTITIES, scopeOf, type EntityRecord } from '@Core/entities';

/** The whole key of a record with a random id, and the end of any other. */
export const unscopedKey = (id: string) => `/${id}`;

/**
 * Where a record is stored, such as `2027-01-04/<id>` for an entry. Entries then sort by date, and
 * a push touches a few pages of the index where bare ids would scatter over all of it.
 */
export function keyOf(change: EntityRecord): string {
  const scope = ENTITIES[change.entity].naturalId ? scopeOf(change) : '';
  return scope + unscopedKey(change.record.id);
}

export const idIn = (key: string) => key.slice(key.lastIndexOf('/') + 1);
