import { isFree, slotAt, type DaySlots } from '../day';
import type { Offer } from '../editor/types';
import { HOURS, otherSlot } from '../slots';
import type { Span } from '../spans';
import { foldText, tidyText } from '../text';
import { candidatesAt, type Candidate, type ShownDay } from './candidates';
import type { Habits } from './Habits';
import { precedentsOf } from './precedents';
import { isPlain, shapesOf, type Room } from './shapes';

export interface Suggestion extends Offer {
  /** It repeats the hour before, and is named for that. */
  isDitto?: boolean;
}

const PLACES = 5;

/** About how many letters wide a chip is. */
function widthOf({ text, hours, beside, isDitto }: Suggestion): number {
  const [edges, until, ditto, cutAt] = [5, 11, 13, 20];
  return (
    edges +
    (isDitto ? ditto : Math.min(text.length, cutAt)) +
    (hours ? until : 0) +
    (beside ? edges + beside.text.length : 0)
  );
}

function roomAt(slots: DaySlots, { hour, slot, hours }: Span): Room {
  // Over a saved entry a chip brings only its words.
  if (slotAt(slots, { hour, slot }).entry) return { isFree: [], isFreeBeside: false };
  const onwards = HOURS.filter((later) => later >= hour);
  return {
    isFree: onwards.map((later) => isFree(slotAt(slots, { hour: later, slot }))),
    isFreeBeside: isFree(slotAt(slots, { hour, slot: otherSlot(slot) })),
    chosenHours: hours > 1 ? hours : undefined,
  };
}

/**
 * Prepares a span's chips, and then gives those for any typed text, the best first. Few places
 * show without scrolling, so the best is the one that spares the most taps for its width.
 */
export function chipsFor(
  habits: Habits,
  day: ShownDay,
  span: Span,
): (typed: string) => Suggestion[] {
  const candidatesFor = candidatesAt(habits, day, span);
  const room = roomAt(day.slots, span);

  function chipsOf(
    { key, folded, words, chance, precedents, taskId, repeats }: Candidate,
    query: string,
  ) {
    const isTyping = query !== '';
    const known = isTyping ? [...precedents, ...precedentsOf(habits, key, span)] : precedents;
    return [...shapesOf(known, room, isTyping)].map(([shape, taps]) => {
      const chip: Suggestion = { text: words.text, segmentId: words.segmentId };
      const beside = shape.beside && habits.phrases.get(shape.beside)?.latest;
      if (beside) chip.beside = { text: beside.text, segmentId: beside.segmentId };
      if (shape.hours > 1) chip.hours = shape.hours;
      if (taskId) chip.taskId = taskId;
      else if (repeats && !isTyping && isPlain(shape)) chip.isDitto = true;
      return { chip, folded, worth: (chance * taps) / widthOf(chip) };
    });
  }

  return (typed) => {
    const query = foldText(tidyText(typed));
    const byStart = (a: { folded: string }, b: { folded: string }) =>
      Number(b.folded.startsWith(query)) - Number(a.folded.startsWith(query));
    const chips = candidatesFor(query, PLACES)
      .sort((a, b) => byStart(a, b) || b.chance - a.chance)
      .filter(({ taskId, repeats }, place) => place < PLACES || taskId || repeats)
      .flatMap((candidate) => chipsOf(candidate, query))
      .sort((a, b) => byStart(a, b) || b.worth - a.worth)
      .map(({ chip }) => chip);

    // However unlikely, the hour before, the tasks and a run's single hour can be scrolled to.
    const best = chips.slice(0, PLACES);
    const isKept = ({ text, hours, beside, isDitto, taskId }: Suggestion) =>
      !hours && !beside && (isDitto || taskId || best.some((chip) => chip.text === text));
    return [...best, ...chips.slice(PLACES).filter(isKept)];
  };
}
