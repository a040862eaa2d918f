import type { CalendarDate } from './calendar';
import type { SlotAddress } from './slots';
import type { Stamp } from './stamps';
import { foldText } from './text';

/** One live entry, as suggestions see it. */
export interface PhraseUse extends SlotAddress {
  /** The text, folded. */
  phrase: string;
  text: string;
  segmentId: string | null;
  updatedAt: Stamp;
}

/** A phrase with the spelling and segment that it was last saved with. */
export type Suggestion = Pick<PhraseUse, 'phrase' | 'text' | 'segmentId'>;

const HALF_LIFE_DAYS = 7;
const BY_HOURS_APART = [1, 0.25];
const ANY_OTHER_HOUR = 0.03;
const SAME_WEEKDAY = 2;
const OTHER_SLOT = 0.5;

// Read as UTC, every calendar day is the same length.
const dayNumber = (date: CalendarDate) => Date.parse(date) / 86_400_000;

/** Every phrase, the likeliest for this slot first: by habit at this hour, and by how lately. */
export function rankPhrases(uses: readonly PhraseUse[], at: SlotAddress): Suggestion[] {
  const dayWeights = new Map<CalendarDate, number>();
  const weighDay = (date: CalendarDate) => {
    const apart = Math.abs(dayNumber(at.date) - dayNumber(date));
    const weight = 0.5 ** (apart / HALF_LIFE_DAYS) * (apart && apart % 7 === 0 ? SAME_WEEKDAY : 1);
    dayWeights.set(date, weight);
    return weight;
  };

  const phrases = new Map<string, { latest: PhraseUse; score: number }>();
  for (const use of uses) {
    const score =
      (dayWeights.get(use.date) ?? weighDay(use.date)) *
      (BY_HOURS_APART[Math.abs(use.hour - at.hour)] ?? ANY_OTHER_HOUR) *
      (use.slot === at.slot ? 1 : OTHER_SLOT);
    const known = phrases.get(use.phrase);
    if (!known) phrases.set(use.phrase, { latest: use, score });
    else {
      known.score += score;
      if (use.updatedAt > known.latest.updatedAt) known.latest = use;
    }
  }
  return [...phrases.values()].sort((a, b) => b.score - a.score).map(({ latest }) => latest);
}

// Thai, Lao, Burmese, Khmer, Japanese and Chinese put no space between words.
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
const WORD_BREAKS = /[-–—/(,.:;&+"“]/g;

/** The ranked phrases that start as typed, then those with a later word that does. */
export function narrowPhrases(ranked: readonly Suggestion[], typed: string, most: number) {
  const query = foldText(typed);
  const starting = ranked.filter(({ phrase }) => phrase.startsWith(query));
  if (starting.length >= most) return starting.slice(0, most);

  const wordStart = UNSPACED_SCRIPT.test(query) ? query : ` ${query.replace(WORD_BREAKS, ' ')}`;
  const holding = ranked.filter(
    ({ phrase }) =>
      phrase.indexOf(query, 1) > 0 &&
      !phrase.startsWith(query) &&
      phrase.replace(WORD_BREAKS, ' ').includes(wordStart),
  );
  return [...starting, ...holding].slice(0, most);
}
