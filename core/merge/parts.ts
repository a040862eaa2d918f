import { ENTITIES, type Entity } from '../entities';
import { compareStamps, compareText, isLater, type Stamp } from '../stamps';
import { lastChangeOf, type SyncNotes } from './notes';

export type Fields = Record<string, unknown>;

/** What merges as one: a field, fields that belong together, or one key of a map. */
export interface Part {
  fields: Fields;
  at: Stamp;
  refills?: number;
}

/** By the first field's name, or `map/key`. `map/*` stands for every key that is not listed. */
export type Parts = Map<string, Part>;

export const isKeyOfMap = (name: string) => name.includes('/');

/** Splits a record's fields, those that this release does not know included. */
export function splitFields(entity: Entity, record: Fields, notes: SyncNotes): Parts {
  const { together, byKey, typedText } = ENTITIES[entity];
  const { updatedAt, sync, ...fields } = record;
  const parts: Parts = new Map();
  const add = (name: string, own: Fields) =>
    parts.set(name, { fields: own, at: lastChangeOf(name, notes) });

  // A key that has a stamp but no value was removed.
  for (const name of Object.keys(notes.changedAt ?? {}).filter(isKeyOfMap)) add(name, {});
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined || (typedText && field === 'otherTexts')) continue;
    const group = together?.find((names: string[]) => names.includes(field)) ?? [field];
    if (field === byKey) {
      for (const [key, member] of Object.entries(value as Fields)) {
        add(`${field}/${key}`, { [key]: member });
      }
    } else if (field === group[0]) {
      const given = group.filter((name) => fields[name] !== undefined);
      add(field, Object.fromEntries(given.map((name) => [name, fields[name]])));
    }
  }
  return parts;
}

export function joinFields(entity: Entity, parts: Parts): Fields {
  const { byKey } = ENTITIES[entity];
  const [record, map]: [Fields, Fields] = [{}, {}];
  for (const [name, { fields }] of parts) {
    Object.assign(name.startsWith(`${byKey}/`) ? map : record, fields);
  }
  return byKey ? { ...record, [byKey]: map } : record;
}

/** `since` is the oldest stamp. `changedAt` lists the newer parts, and the removed keys. */
export function noteStamps(parts: Parts, asOf: Stamp): SyncNotes {
  let since = asOf;
  for (const { at } of parts.values()) if (isLater(since, at)) since = at;
  const listed = [...parts]
    .filter(([, { at, fields }]) => at !== since || Object.keys(fields).length === 0)
    .map(([name, { at }]) => [name, at]);
  return {
    asOf,
    ...(since !== asOf && { since }),
    ...(listed.length > 0 && { changedAt: Object.fromEntries(listed) }),
  };
}

export const compareValues = (one: unknown, other: unknown) =>
  compareText(JSON.stringify(one), JSON.stringify(other));

export const areEqual = (one: unknown, other: unknown) =>
  compareValues(one ?? null, other ?? null) === 0;

/** Takes the newer of each part. A tie goes to the greater value, unless `storedWinsTies`. */
export function mergeParts(entity: Entity, stored: Parts, sent: Parts, storedWinsTies = false) {
  function beats(name: string, part: Part, held: Part): boolean {
    const byAge = compareStamps(part.at, held.at) || (part.refills ?? 0) - (held.refills ?? 0);
    const byValue = () => compareValues(part.fields, held.fields);
    if (name === ENTITIES[entity].earliestWins) return (-byValue() || byAge) > 0;
    return (byAge || (storedWinsTies ? 0 : byValue())) > 0;
  }

  const merged: Parts = new Map([...stored, ...sent]);
  for (const name of merged.keys()) {
    const [held, part] = [stored, sent].map(
      (side) => side.get(name) ?? side.get(name.replace(/\/.*/, '/*')),
    );
    if (held && part) merged.set(name, beats(name, part, held) ? part : held);
  }
  return merged;
}
