import isEqual from 'fast-deep-equal';

type Fields = Record<string, unknown>;

const isMap = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The fields of `after` that differ from `before`. A map, such as ratings, gives only such keys. */
export function changedFields<T extends object>(before: object, after: T): Partial<T> {
  const changed = Object.entries(after).flatMap(([name, value]) => {
    const old = (before as Fields)[name];
    if (!isMap(old) || !isMap(value)) return isEqual(old ?? '', value ?? '') ? [] : [[name, value]];
    const keys = changedFields(old, value);
    return Object.keys(keys).length > 0 ? [[name, keys]] : [];
  });
  return Object.fromEntries(changed);
}

/** The reverse of `changedFields`. */
export function withChanges<T extends object>(before: T, changes: object = {}): T {
  const changed = Object.entries(changes).map(([name, value]) => {
    const old = (before as Fields)[name];
    return [name, isMap(old) && isMap(value) ? { ...old, ...value } : value];
  });
  return { ...before, ...Object.fromEntries(changed) };
}

/** The held value if the new one is equal to it, so that whatever shows it need not repaint. */
export function keepIfEqual<T>(held: T | undefined, next: T): T {
  return isEqual(held, next) ? (held as T) : next;
}
