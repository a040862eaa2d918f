/** The fields of `after` that differ from `before`, compared shallowly. */
export function changedFields<T extends object>(before: Partial<T>, after: T): Partial<T> {
  const changed = Object.entries(after).filter(
    ([name, value]) => value !== before[name as keyof T],
  );
  return Object.fromEntries(changed) as Partial<T>;
}
