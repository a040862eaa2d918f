import { slotAt, type DaySlots } from '../day';
import type { LinkableTask, Words } from '../editor/types';
import type { SlotAddress } from '../slots';
import { foldText } from '../text';
import type { Habits } from './Habits';
import { votesAt, type Vote } from './votes';

export interface ShownDay {
  slots: DaySlots;
  unplacedTasks: readonly LinkableTask[];
}

/** A phrase that may be wanted in a slot. */
export interface Candidate {
  key: string;
  folded: string;
  words: Words;
  votes: Vote[];
  /** The total of its votes. */
  weight: number;
  /** The unplaced task that has this title. */
  taskId?: string;
}

/** What the hour before holds may well go on, so it gains this share of all the votes. */
const HOUR_BEFORE = 0.2;

/** The phrases of the nearest days, of this one and of its unplaced tasks, by key. */
export function candidatesAt(habits: Habits, { slots, unplacedTasks }: ShownDay, at: SlotAddress) {
  const justSaved = habits.justSaved(at.date, slots);
  const candidates = new Map<string, Candidate>();
  function add(key: string, ifUnknown: Words): Candidate {
    const known = candidates.get(key);
    if (known) return known;
    const { latest = ifUnknown, folded = foldText(key) } = habits.phrases.get(key) ?? {};
    const candidate = { key, folded, words: justSaved.get(key) ?? latest, votes: [], weight: 0 };
    candidates.set(key, candidate);
    return candidate;
  }

  const entries = Object.values(slots).flatMap((slot) => slot?.entry ?? []);
  for (const entry of entries) add(habits.keyOf(entry.text), entry);

  const before = slotAt(slots, { ...at, hour: at.hour - 1 }).entry;
  let total = 0;
  for (const vote of votesAt(habits, at, before && habits.keyOf(before.text))) {
    const candidate = add(vote.key, { text: vote.key, segmentId: null });
    candidate.votes.push(vote);
    candidate.weight += vote.weight;
    total += vote.weight;
  }
  if (before) {
    const candidate = add(habits.keyOf(before.text), before);
    candidate.weight += HOUR_BEFORE * (total || 1);
    candidate.words = before;
  }

  for (const { id, title, segmentId } of unplacedTasks) {
    const candidate = add(habits.keyOf(title), { text: title, segmentId });
    if (candidate.taskId) continue;
    candidate.words = { text: title, segmentId: segmentId ?? candidate.words.segmentId };
    candidate.taskId = id;
  }
  return candidates;
}
