import { slotAt, type DaySlots } from '../day';
import type { Suggestion } from '../editor/types';
import { HOURS, otherSlot } from '../slots';
import { isSpanFree, type Span } from '../spans';
import { foldText, phraseOf, tidyText } from '../text';
import { candidatesAt, type Candidate, type ShownDay } from './candidates';
import type { Habits } from './Habits';
import { PLAIN, shapesOf, type Room, type Shape } from './shapes';

const PLACES = 5;
const MOST_MATCHES = 4;

/** About how many letters wide a chip is. */
function widthOf({ text, hours, beside }: Suggestion): number {
  const [edges, until] = [5, 11];
  return edges + text.length + (hours ? until : 0) + (beside ? edges + beside.text.length : 0);
}

function roomAt(slots: DaySlots, span: Span): Room {
  const { hour, slot, hours } = span;
  // Over a saved entry a chip brings only its words.
  if (slotAt(slots, { hour, slot }).entry) return { isFree: [], isFreeBeside: false };
  const onwards = HOURS.filter((later) => later >= hour);
  return {
    isFree: onwards.map((later) => isSpanFree(slots, { ...span, hours: later + 1 - hour })),
    isFreeBeside: isSpanFree(slots, { ...span, slot: otherSlot(slot) }),
    chosenHours: hours > 1 ? hours : undefined,
  };
}

/** Prepares a span's chips, and then gives those for any typed text, the best first. */
export function chipsFor(
  habits: Habits,
  day: ShownDay,
  span: Span,
): (typed: string) => Suggestion[] {
  const candidatesFor = candidatesAt(habits, day, span);
  const room = roomAt(day.slots, span);

  function endingOf(shape: Shape) {
    const beside = shape.beside && habits.phrases.get(shape.beside)?.latest;
    return {
      ...(beside && { beside: { text: beside.text, segmentId: beside.segmentId } }),
      ...(shape.hours > 1 && { hours: shape.hours }),
    };
  }

  const chipOf = ({ words: { text, segmentId }, taskId }: Candidate, shape: Shape): Suggestion => ({
    text,
    segmentId,
    ...(taskId && { taskId }),
    ...endingOf(shape),
  });

  /** Few places show without scrolling, so the best spares the most taps for its width. */
  function habitChips(): Suggestion[] {
    const chips = candidatesFor('', PLACES)
      .sort((a, b) => b.chance - a.chance)
      .filter(({ taskId, repeats }, place) => place < PLACES || taskId || repeats)
      .flatMap((candidate) =>
        [...shapesOf(candidate.precedents, room, 'usual')].map(([shape, taps]) => {
          const chip = chipOf(candidate, shape);
          return { chip, worth: (candidate.chance * taps) / widthOf(chip) };
        }),
      )
      .sort((a, b) => b.worth - a.worth)
      .map(({ chip }) => chip);

    // However unlikely, the hour before, the tasks and a run's single hour can be scrolled to.
    const best = chips.slice(0, PLACES);
    const isKept = ({ text, hours, beside, taskId }: Suggestion) =>
      !hours && !beside && (taskId || best.some((chip) => chip.text === text));
    return [...best, ...chips.slice(PLACES).filter(isKept)];
  }

  return (typed) => {
    const [query, exact] = [foldText(tidyText(typed)), phraseOf(typed)];
    if (query === '') return habitChips();

    const fit = ({ key, folded }: Candidate) =>
      Number(key === exact) + Number(folded.startsWith(query));
    const matches = candidatesFor(query, MOST_MATCHES)
      .sort((a, b) => fit(b) - fit(a) || b.chance - a.chance)
      .filter(({ taskId }, place) => place < MOST_MATCHES || taskId);
    return matches.map((match) => chipOf(match, PLAIN));
  };
}
