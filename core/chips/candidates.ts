import { slotAt, type DaySlots } from '../day';
import type { LinkableTask, Words } from '../editor/types';
import { HOURS, SLOTS, type SlotAddress } from '../slots';
import { foldText, isBlank, phraseOf } from '../text';
import { dayNumberOf, type DayPhrases, type Habits } from './Habits';
import { precedentsAt, type Precedent } from './precedents';

export interface ShownDay {
  slots: DaySlots;
  unplacedTasks: readonly LinkableTask[];
}

/** A phrase that may be wanted in a slot. */
export interface Candidate {
  key: string;
  folded: string;
  words: Words;
  chance: number;
  precedents: Precedent[];
  /** The unplaced task that has this title. */
  taskId?: string;
  /** It is what the hour before holds. */
  repeats?: boolean;
}

/** What a phrase gains for being each of these, beside its precedents. */
const CHANCES = {
  task: 0.5,
  hourBefore: 0.08,
  // People live in blocks, so something new is expected to go on.
  newHourBefore: 0.4,
  elsewhereToday: 0.01,
  anywhere: 0.001,
};

/** Longer text than this, logged once, is a note about that day and no habit. */
const LONGEST_LABEL = 30;
/** Someone who has typed this much of a note does want it again. */
const NOTE_START = 12;

// Thai, Lao, Burmese, Khmer, Japanese and Chinese put no space between words.
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
const WORD_BREAKS = /[-–—/(,.:;&+"“]/g;

/** Whether a folded phrase, or a later word of it, starts with the query. */
function matcherOf(query: string) {
  const wordStart = UNSPACED_SCRIPT.test(query) ? query : ` ${query.replace(WORD_BREAKS, ' ')}`;
  return (folded: string) => {
    const at = folded.indexOf(query);
    return at === 0 || (at > 0 && folded.replace(WORD_BREAKS, ' ').includes(wordStart));
  };
}

function entriesOf(slots: DaySlots) {
  return HOURS.flatMap((hour) =>
    SLOTS.flatMap((slot) => {
      const { entry } = slotAt(slots, { hour, slot });
      return entry && !isBlank(entry.text)
        ? [{ hour, slot, entry, key: phraseOf(entry.text) }]
        : [];
    }),
  );
}

function likelyAt(habits: Habits, { slots, unplacedTasks }: ShownDay, at: SlotAddress) {
  const entries = entriesOf(slots);
  const today: DayPhrases = { A: [], B: [] };
  for (const { hour, slot, key } of entries) today[slot][hour] = key;

  const unseen = habits.unseenIn(at.date, slots);
  const likely = new Map<string, Candidate>();
  function candidateOf(key: string, ifUnknown: Words): Candidate {
    const known = likely.get(key);
    if (known) return known;
    const { latest = ifUnknown, folded = foldText(key) } = habits.phrases.get(key) ?? {};
    const candidate = { key, folded, words: unseen.get(key) ?? latest, chance: 0, precedents: [] };
    likely.set(key, candidate);
    return candidate;
  }

  for (const precedent of precedentsAt(habits, today, at)) {
    const phrase = habits.phrases.get(precedent.key);
    if (!phrase) continue;
    const candidate = candidateOf(phrase.key, phrase.latest);
    candidate.chance += precedent.chance;
    candidate.precedents.push(precedent);
  }
  for (const { entry, key } of entries) {
    const candidate = candidateOf(key, entry);
    candidate.chance = Math.max(candidate.chance, CHANCES.elsewhereToday);
  }
  // Slot B never repeats A, which would put Work beside Work.
  const before = entries.find(
    ({ hour, slot }) => hour === at.hour - 1 && (slot === 'B' || at.slot === 'A'),
  );
  if (before) {
    const candidate = candidateOf(before.key, before.entry);
    candidate.chance +=
      candidate.precedents.length > 0 ? CHANCES.hourBefore : CHANCES.newHourBefore;
    candidate.words = before.entry;
    candidate.repeats = true;
  }
  for (const { id, title, segmentId } of unplacedTasks) {
    // The slots show a save before the list of tasks does.
    if (isBlank(title) || entries.some(({ entry }) => entry.taskId === id)) continue;
    const candidate = candidateOf(phraseOf(title), { text: title, segmentId });
    if (candidate.taskId) continue;
    candidate.chance += CHANCES.task;
    candidate.words = { text: title, segmentId: segmentId ?? candidate.words.segmentId };
    candidate.taskId = id;
  }
  return { likely, inThisHour: SLOTS.map((slot) => today[slot][at.hour]) };
}

/** Weighs the diary for a slot once, and then gives the candidates that match each folded query. */
export function candidatesAt(habits: Habits, day: ShownDay, at: SlotAddress) {
  const { likely, inThisHour } = likelyAt(habits, day, at);
  const dayNumber = dayNumberOf(at.date);

  function isWanted({ key, folded, words, taskId, repeats }: Candidate, query: string): boolean {
    if (inThisHour.includes(key)) return false;
    if (words.text.length <= LONGEST_LABEL || taskId || (repeats && query === '')) return true;
    return habits.recurs(key) || (query.length >= NOTE_START && folded.startsWith(query));
  }

  return (query: string, enough: number): Candidate[] => {
    const matches = matcherOf(query);
    const found = [...likely.values()].filter((one) => matches(one.folded) && isWanted(one, query));
    if (found.filter(({ folded }) => folded.startsWith(query)).length >= enough) return found;

    for (const { key, folded, latest, uses } of habits.phrases.values()) {
      if (!matches(folded) || likely.has(key)) continue;
      const daysAgo = Math.abs(dayNumber - dayNumberOf(latest.date));
      const chance = (CHANCES.anywhere * uses.length) / (uses.length + daysAgo);
      const candidate = { key, folded, words: latest, chance, precedents: [] };
      if (isWanted(candidate, query)) found.push(candidate);
    }
    return found;
  };
}
