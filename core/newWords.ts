import { stampOf } from './merge';
import type { DiaryEntry } from './records';
import { isSameAddress } from './slots';
import { isBlank } from './text';

/** One change that the keyboard made to a field. */
export interface Typing {
  text: string;
  /** What the field held just before. */
  typedOver: string;
  typedAt: number;
}

// In scripts that use no spaces (Thai, Lao, Japanese, Chinese) each character counts as a word.
const WORD = /[\u0e00-\u0eff\u3040-\u9fff]|[^\s.,;:!?()"，\u0e00-\u0eff\u3000-\u9fff]+/g;

const wordsOf = (text: string): string[] => text.toLowerCase().match(WORD) ?? [];

/**
 * `text` without the words that it carries over from `old`. A stray word in common, such as the
 * "with" in two different plans, is taken to have been typed again.
 */
export function withoutOldWords(text: string, old: string): string {
  if (old.includes(text)) return '';
  const [words, oldWords] = [wordsOf(text), wordsOf(old)];
  const shared = words.filter((word) => oldWords.includes(word));
  const isRewording = shared.length === words.length || shared.length > oldWords.length / 2;
  const oldPairs = new Set(oldWords.slice(1).map((word, index) => `${oldWords[index]} ${word}`));
  const isOld = words.map((word, index) =>
    isRewording
      ? shared.includes(word)
      : oldPairs.has(`${words[index - 1]} ${word}`) || oldPairs.has(`${word} ${words[index + 1]}`),
  );
  if (!isOld.includes(true)) return text;

  let index = 0;
  return text
    .replace(WORD, (word) => (isOld[index++] ? '' : word))
    .replace(/^[\s.,;:!?，、。]+/, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** For each text that this run of typing produced, the part that was not there when it began. */
export function newWordsIn(typings: readonly Typing[]) {
  const begunFrom = new Map<string, string>();
  const found = new Map<string, { words: string; typedAt: number }>();
  for (const { text, typedOver, typedAt } of typings) {
    // A field that was down to one character has been started afresh.
    const old = typedOver.length > 1 ? (begunFrom.get(typedOver) ?? typedOver) : '';
    begunFrom.set(text, old);
    const words = withoutOldWords(text, old);
    if (!isBlank(words) && words.length >= (found.get(text)?.words.length ?? 0)) {
      found.set(text, { words, typedAt });
    }
  }
  return found;
}

/** The ids of the entries that these edits gave words to, other than by moving older ones there. */
export function slotsWrittenBy(edits: readonly DiaryEntry[]): Set<string> {
  const rewordings = edits.filter((edit) => stampOf('DiaryEntry', edit, 'text') === edit.updatedAt);
  const moves = edits.flatMap(({ id, updatedAt, sync }) =>
    (sync?.fates ?? []).flatMap(({ move, at, writtenAt }) =>
      move && at === updatedAt ? { from: id, writtenAt, to: move, at } : [],
    ),
  );
  function isNew(edit: DiaryEntry): boolean {
    const move = moves.find(({ to, at }) => at === edit.updatedAt && isSameAddress(to, edit));
    return (
      !move ||
      rewordings.some(
        (one) => one.id === move.from && one.updatedAt === move.writtenAt && isNew(one),
      )
    );
  }
  return new Set(rewordings.filter((edit) => !edit.deleted && isNew(edit)).map(({ id }) => id));
}
