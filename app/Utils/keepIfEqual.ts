import isEqual from 'fast-deep-equal';

/** The held value if the new one is equal to it, so that whatever shows it need not repaint. */
export function keepIfEqual<T>(held: T | undefined, next: T): T {
  return isEqual(held, next) ? (held as T) : next;
}
