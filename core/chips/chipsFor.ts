import { statesAt } from '../day';
import type { Suggestion } from '../editor/types';
import type { Span } from '../spans';
import { foldText, tidyText } from '../text';
import { candidatesAt, type Candidate, type ShownDay } from './candidates';
import type { Habits } from './Habits';
import { matchesOf } from './matching';
import { shapesOf, type Shape } from './shapes';

const MOST_PHRASES = 5;
const MOST_SHAPES = 2;
/** A block or a pair is usual when it has this share of its phrase's weight. */
const USUAL = 1 / 3;

/** Longer text than this, logged on one day only, is a note about that day and no habit. */
const LONGEST_LABEL = 30;
/** Someone who has typed this much of a note does want it again. */
const NOTE_START = 12;

/** Ranks the diary's phrases for a span once, and then gives the chips for any typed text. */
export function chipsFor(habits: Habits, day: ShownDay, span: Span) {
  const ranked = [...candidatesAt(habits, day, span).values()].sort((a, b) => b.weight - a.weight);
  const keysAt = (hour: number) =>
    statesAt(day.slots, hour).map(({ entry }) => entry && habits.keyOf(entry.text));
  const [hourBefore, thisHour] = [keysAt(span.hour - 1), keysAt(span.hour)];

  function isNote({ key, words, taskId }: Candidate): boolean {
    if (words.text.length <= LONGEST_LABEL || taskId || hourBefore.includes(key)) return false;
    const phrase = habits.phrases.get(key);
    return !phrase?.uses.some(({ date }) => date !== phrase.latest.date);
  }

  /** The best few phrases, and after them the day's other tasks. */
  function bestOf(candidates: Candidate[], query = ''): Candidate[] {
    return candidates
      .filter(({ key }) => key && !thisHour.includes(key))
      .filter((one) => query.length >= NOTE_START || !isNote(one))
      .filter(({ taskId }, place) => place < MOST_PHRASES || taskId);
  }

  function chipOf({ words, taskId }: Candidate, shape?: Shape): Suggestion {
    const beside = shape?.beside && habits.phrases.get(shape.beside)?.latest;
    return {
      text: words.text,
      segmentId: words.segmentId,
      ...(taskId && { taskId }),
      ...(shape && shape.hours > 1 && { hours: shape.hours }),
      ...(beside && { beside: { text: beside.text, segmentId: beside.segmentId } }),
    };
  }

  const longerChipsOf = (candidate: Candidate, leastShare = 0) =>
    shapesOf(candidate.votes, day.slots, span)
      .filter(({ weight }) => weight >= leastShare * candidate.weight)
      .slice(0, MOST_SHAPES)
      .map((shape) => chipOf(candidate, shape));

  return (typed: string): Suggestion[] => {
    const query = foldText(tidyText(typed));
    if (!query) return bestOf(ranked).flatMap((one) => [...longerChipsOf(one, USUAL), chipOf(one)]);
    const matches = bestOf(matchesOf(typed, ranked, habits), query);
    return matches.flatMap((one, place) => [chipOf(one), ...(place ? [] : longerChipsOf(one))]);
  };
}
