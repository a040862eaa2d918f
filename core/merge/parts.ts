import { ENTITIES, type Entity } from '../entities';
import { AUTOMATIC_STAMP, compareStamps, compareText, isLater, type Stamp } from '../stamps';
import type { SyncNotes } from './notes';

export type Fields = Record<string, unknown>;

/** What merges as one: a field, fields that belong together, or one key of a map. */
export interface Part {
  fields: Fields;
  at: Stamp;
  /** Decides between two parts of the same stamp, ahead of their values. */
  rank?: number;
  tag?: string;
}

/** By the name of the part's first field, or `field/key`. */
export type Parts = Map<string, Part>;

interface Layout {
  together?: readonly (readonly string[])[];
  byKey?: readonly string[];
  earliestWins?: string;
}

const layoutOf = (entity: Entity): Layout => ENTITIES[entity];

/** The part that says that a map no longer has a key, if `name` is a key's. */
export function removedKey(entity: Entity, name: string, at: Stamp): Part | undefined {
  const map = layoutOf(entity).byKey?.find((field) => name.startsWith(`${field}/`));
  return map ? { fields: { [map]: {} }, at } : undefined;
}

/** Splits a record's fields, those that this release does not know included. */
export function splitFields(
  entity: Entity,
  fields: Fields,
  since: Stamp,
  changedAt: SyncNotes['changedAt'] = {},
): Parts {
  const { together, byKey } = layoutOf(entity);
  const stamps = new Map(Object.entries(changedAt));
  const parts: Parts = new Map();
  const add = (name: string, own: Fields) =>
    parts.set(name, { fields: own, at: stamps.get(name) ?? since });

  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    const group = together?.find((names) => names.includes(field));
    if (group) {
      if (field === group[0]) add(field, Object.fromEntries(group.map((of) => [of, fields[of]])));
    } else if (byKey?.includes(field)) {
      add(field, { [field]: {} });
      for (const [key, member] of Object.entries(value as Fields)) {
        add(`${field}/${key}`, { [field]: { [key]: member } });
      }
    } else {
      add(field, { [field]: value });
    }
  }
  for (const [name, at] of stamps) {
    const removed = !parts.has(name) && removedKey(entity, name, at);
    if (removed) parts.set(name, removed);
  }
  return parts;
}

export function joinFields(entity: Entity, parts: Parts): Fields {
  const { byKey } = layoutOf(entity);
  const joined: Fields = {};
  for (const { fields } of parts.values()) {
    for (const [field, value] of Object.entries(fields)) {
      joined[field] = byKey?.includes(field) ? Object.assign(joined[field] ?? {}, value) : value;
    }
  }
  return joined;
}

/** The parts' stamps, in the fewest notes that give them back. */
export function stampNotes(
  entity: Entity,
  parts: Parts,
  updatedAt: Stamp,
): Pick<SyncNotes, 'since' | 'changedAt'> {
  let since = updatedAt;
  for (const { at } of parts.values()) if (isLater(since, at)) since = at;
  const named = [...parts]
    .filter(([name, part]) => part.at !== since || areAlike(part, removedKey(entity, name, since)))
    .map(([name, { at }]) => [name, at]);
  return {
    ...(since !== updatedAt && { since }),
    ...(named.length > 0 && { changedAt: Object.fromEntries(named) }),
  };
}

const compareValues = (one: Part, other: Part) =>
  compareText(JSON.stringify(one.fields), JSON.stringify(other.fields));

export const areAlike = (one: Part, other?: Part) => !!other && compareValues(one, other) === 0;

/**
 * Takes the newer of each part. With `tiesByValue` two edits of one stamp give the same result in
 * either order; otherwise, and between what the app wrote by itself, the stored part stays.
 */
export function mergeParts(entity: Entity, stored: Parts, incoming: Parts, tiesByValue: boolean) {
  const { earliestWins } = layoutOf(entity);
  function compare(name: string, part: Part, held: Part): number {
    const byStamp = compareStamps(part.at, held.at);
    if (name === earliestWins) return compareValues(held, part) || byStamp;
    const byRank = (part.rank ?? 0) - (held.rank ?? 0);
    const areEdits = tiesByValue && part.at !== AUTOMATIC_STAMP;
    return (
      byStamp ||
      (areEdits || part.rank
        ? byRank || compareValues(part, held) || compareText(part.tag ?? '', held.tag ?? '')
        : 0)
    );
  }

  const merged = new Map(stored);
  for (const [name, part] of incoming) {
    const held = stored.get(name);
    if (!held || compare(name, part, held) > 0) merged.set(name, part);
  }
  return merged;
}
