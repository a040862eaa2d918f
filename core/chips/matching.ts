import { foldText, phraseOf } from '../text';
import type { Candidate } from './candidates';
import type { Habits } from './Habits';

// Thai, Lao, Burmese, Khmer, Japanese and Chinese put no space between words.
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
const WORD_BREAKS = /[-–—/(,.:;&+"“]|\B'/g;

/** Whether a folded phrase, or a later word of it, starts with the query. */
function matcherOf(query: string) {
  const wordStart = UNSPACED_SCRIPT.test(query) ? query : ` ${query.replace(WORD_BREAKS, ' ')}`;
  return (folded: string) => {
    const at = folded.indexOf(query);
    return at === 0 || (at > 0 && folded.replace(WORD_BREAKS, ' ').includes(wordStart));
  };
}

/**
 * The phrases that complete typed text: itself, those that start with it, then those with a later
 * word that does. Within each, the ranked ones come before older ones.
 */
export function matchesOf(typed: string, ranked: Candidate[], habits: Habits): Candidate[] {
  const [exact, query] = [phraseOf(typed), foldText(typed)];
  const matches = matcherOf(query);
  const found = new Map(ranked.filter((one) => matches(one.folded)).map((one) => [one.key, one]));
  habits.phrases.forEach(({ folded, latest }, key) => {
    if (!matches(folded) || found.has(key)) return;
    found.set(key, { key, folded, words: latest, votes: [], weight: 0 });
  });
  const fit = ({ key, folded }: Candidate) =>
    Number(key === exact) + Number(folded.startsWith(query));
  return [...found.values()].sort((a, b) => fit(b) - fit(a));
}
