import { isSameContent } from '../entryContent';
import type { SlotChange } from '../slotChanges';
import { isSameAddress } from '../slots';
import { withText } from './editing';
import { isTooLong } from './saving';
import type { EditorEvent, EditorState, KnownDays, Outcome } from './types';
import { entryOf, slotOf, unchanged } from './visits';

// A phone's keyboard runs ahead of the app, so an input can change after the editor has left it.

export interface LateTyping {
  /** What the input holds. */
  text: string;
  /** The words that it was left with, as the keyboard has corrected them. */
  own: string;
  isCorrected?: boolean;
  /** The keys pressed since, which were meant for the next input. */
  next: string;
}

/**
 * Sorts one late change. Letters added or removed at the end are typing: "Gym" to "Gyml". Anything
 * else is a correction, as is a whole word that iOS reports as the `key`: "Lunc" to "Lunch".
 */
export function afterLateChange(late: LateTyping, text: string, key = ''): LateTyping {
  const { text: before, own, next } = late;
  const added = text.length - before.length;
  const isWholeWord = key.length > Math.max(1, added) && text.endsWith(key);
  if (text.startsWith(before) && !isWholeWord) {
    return { ...late, text, next: next + text.slice(before.length) };
  }
  if (before.startsWith(text) && !isWholeWord) return { ...late, text, next: next.slice(0, added) };
  // Once late keys are mixed in, the keyboard is correcting a word that nobody wrote.
  return before === own ? { text, own: text, isCorrected: true, next } : { ...late, text };
}

/** Puts the keyboard's correction into the save that it missed, as part of the same step. */
export function correct(
  state: EditorState,
  { visitId, text, recalled }: Extract<EditorEvent, { type: 'correct' }>,
  days: KnownDays,
): Outcome {
  const saved = state.done.at(-1);
  if (saved?.savedIn?.id !== visitId || isTooLong(text)) return unchanged(state);
  const words = entryOf(withText(saved.savedIn.edit, text, recalled));
  if (!words) return unchanged(state);

  const changes = saved.changes.flatMap(({ address, entry: { content: shown } }): SlotChange[] => {
    if (!shown || !isSameContent(slotOf(days, address).entry, shown)) return [];
    const content = { ...shown, text: words.text, segmentId: words.segmentId };
    return [{ address, entry: { content, shown, replaces: [shown.text] }, isTyped: true }];
  });
  const correctionOf = ({ address }: SlotChange) =>
    changes.find((change) => isSameAddress(change.address, address))?.entry.content;
  const step = {
    ...saved,
    changes: saved.changes.map((change) => {
      const content = correctionOf(change);
      return content ? { ...change, entry: { ...change.entry, content } } : change;
    }),
    inverse: saved.inverse.map((change) => {
      const shown = correctionOf(change);
      const entry = shown && { ...change.entry, shown, replaces: [shown.text] };
      return entry ? { ...change, entry } : change;
    }),
  };
  const done = [...state.done.slice(0, -1), step];
  return { state: { ...state, done }, changes, report: { type: 'did', step } };
}
