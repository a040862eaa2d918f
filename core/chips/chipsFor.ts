import { isFree, slotAt, type DaySlots } from '../day';
import type { Offer } from '../editor/types';
import { HOURS, otherSlot } from '../slots';
import type { Span } from '../spans';
import { foldText, phraseOf, tidyText } from '../text';
import { candidatesAt, type Candidate, type ShownDay } from './candidates';
import type { Habits } from './Habits';
import { precedentsOf } from './precedents';
import { freeLengths, isPlain, PLAIN, shapesOf, type Room, type Shape } from './shapes';

export interface Suggestion extends Offer {
  /** It repeats the hour before, and is named for that. */
  isDitto?: boolean;
}

/** Another way to write the first chip's phrase, or the typed text if no phrase matches it. */
export type Ending = Pick<Offer, 'hours' | 'beside'>;

export interface ChipRow {
  chips: Suggestion[];
  endings: Ending[];
}

const PLACES = 5;
const MOST_MATCHES = 4;
/** How many lengths of run are offered. Beside a match, they leave the next one some room. */
const LENGTHS = { ofMatch: 3, ofNewText: 5 };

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
    isFree: onwards.map((later) => later === hour || isFree(slotAt(slots, { hour: later, slot }))),
    isFreeBeside: isFree(slotAt(slots, { hour, slot: otherSlot(slot) })),
    chosenHours: hours > 1 ? hours : undefined,
  };
}

/** Prepares a span's chips, and then gives those for any typed text, the best first. */
export function chipsFor(habits: Habits, day: ShownDay, span: Span): (typed: string) => ChipRow {
  const candidatesFor = candidatesAt(habits, day, span);
  const room = roomAt(day.slots, span);

  function endingOf(shape: Shape): Ending {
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
          if (candidate.repeats && !chip.taskId && isPlain(shape)) chip.isDitto = true;
          return { chip, worth: (candidate.chance * taps) / widthOf(chip) };
        }),
      )
      .sort((a, b) => b.worth - a.worth)
      .map(({ chip }) => chip);

    // However unlikely, the hour before, the tasks and a run's single hour can be scrolled to.
    const best = chips.slice(0, PLACES);
    const isKept = ({ text, hours, beside, isDitto, taskId }: Suggestion) =>
      !hours && !beside && (isDitto || taskId || best.some((chip) => chip.text === text));
    return [...best, ...chips.slice(PLACES).filter(isKept)];
  }

  /** Its likeliest pair, and then in order the lengths that it has had, made up with short ones. */
  function endingsOf({ key, precedents }: Candidate): Ending[] {
    const known = [...precedents, ...precedentsOf(habits, key, span)];
    const shapes = [...shapesOf(known, room, 'any').keys()].filter((shape) => !isPlain(shape));
    const runs = shapes.flatMap(({ hours, beside }) => (beside ? [] : hours));
    const lengths = [...new Set([...runs, ...freeLengths(room)])].slice(0, LENGTHS.ofMatch);
    return [
      ...shapes.filter(({ beside }) => beside).slice(0, 1),
      ...lengths.sort((a, b) => a - b).map((hours) => ({ hours })),
    ].map(endingOf);
  }

  return (typed) => {
    const [query, exact] = [foldText(tidyText(typed)), phraseOf(typed)];
    if (query === '') return { chips: habitChips(), endings: [] };

    const fit = ({ key, folded }: Candidate) =>
      Number(key === exact) + Number(folded.startsWith(query));
    const matches = candidatesFor(query, MOST_MATCHES)
      .sort((a, b) => fit(b) - fit(a) || b.chance - a.chance)
      .filter(({ taskId }, place) => place < MOST_MATCHES || taskId);
    const anyLength = freeLengths(room).slice(0, LENGTHS.ofNewText);
    return {
      chips: matches.map((match) => chipOf(match, PLAIN)),
      endings: matches[0] ? endingsOf(matches[0]) : anyLength.map((hours) => ({ hours })),
    };
  };
}
