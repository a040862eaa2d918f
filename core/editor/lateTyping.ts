/** What a phone's input reported after the editor had left its slot. */
export interface LateTyping {
  /** The text that the editor left with. */
  left: string;
  /** The text that the input ended with. */
  last: string;
  /** The single keys that were pressed in between. A correction or a completion is none. */
  keys: string;
}

// Android reports no presses from a hardware keyboard, but no completion starts a new capital.
const startsAnew = (left: string, added: string) => /\P{Lu}$/u.test(left) && /^\p{Lu}/u.test(added);

/** Parts the slot's own words, as the keyboard corrected them, from keys meant for the next slot. */
export function splitLateTyping({ left, last, keys }: LateTyping): { own: string; next: string } {
  if (keys !== '' && last.endsWith(keys)) return { own: last.slice(0, -keys.length), next: keys };
  const added = last.startsWith(left) ? last.slice(left.length) : '';
  return left === '' || startsAnew(left, added)
    ? { own: left, next: added }
    : { own: last, next: '' };
}
