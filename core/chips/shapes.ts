import { totalChance, type Precedent } from './precedents';

/** How a chip writes its phrase: for how many hours, and with which phrase beside it. */
export interface Shape {
  hours: number;
  beside?: string;
}

/** What a chip may fill. */
export interface Room {
  /** Whether each hour of the slot is free, from the open one on. */
  isFree: boolean[];
  isFreeBeside: boolean;
  /** Set once the user has chosen a span, which a chip then fills as it is. */
  chosenHours?: number;
}

export const PLAIN: Shape = { hours: 1 };
const MOST_SHAPES = 3;
/** Not having to type is worth about this many taps. */
const TYPING_TAPS = 1.5;
/** What "Until…" takes to fill any run, and about what it takes to come back for the other slot. */
const DETOUR_TAPS = 2;

/** The least chance that a habit is broken today, and only its plain chip is right. */
const BROKEN_HABIT = 0.25;

export const isPlain = ({ hours, beside }: Shape) => hours === 1 && !beside;

/** The runs that would meet nothing in their way, shortest first. */
export function freeLengths({ isFree, chosenHours }: Room): number[] {
  const longest = chosenHours ? 1 : [...isFree, false].indexOf(false);
  return Array.from({ length: longest - 1 }, (_, index) => index + 2);
}

/** About how many taps a chip spares someone who wants this precedent again; 0 if it is wrong. */
function tapsSpared({ hours, beside }: Shape, wanted: Precedent, { chosenHours }: Room): number {
  const hasPair = beside === wanted.beside && (chosenHours ?? hours) <= wanted.besideHours;
  if (hours > wanted.hours || (beside && !hasPair)) return 0;
  const tapsLeft = (written: number) => Math.min(wanted.hours - written, DETOUR_TAPS);
  return TYPING_TAPS + tapsLeft(1) - tapsLeft(hours) + (beside ? DETOUR_TAPS : 0);
}

function runsAndPairs(precedents: Precedent[], room: Room): Shape[] {
  const shapes = new Map<string, Shape>();
  for (const { hours, beside, besideHours } of precedents) {
    const run = room.chosenHours ? 1 : Math.max(1, room.isFree.lastIndexOf(true, hours - 1) + 1);
    if (run > 1) shapes.set(`${run}`, { hours: run });
    const together = Math.min(run, besideHours);
    if (beside && room.isFreeBeside)
      shapes.set(`${together} ${beside}`, { hours: together, beside });
  }
  return [...shapes.values()];
}

/** It has happened on two days, or on this weekday, which is all that a weekly habit first shows. */
function isUsual(shape: Shape, precedents: Precedent[], room: Room): boolean {
  const days = precedents
    .filter((one) => tapsSpared(shape, one, room) > 0)
    .map((one) => one.daysAgo);
  return days.some((daysAgo) => daysAgo !== days[0] || daysAgo % 7 === 0);
}

/**
 * The chips that one phrase deserves. Each is worth the taps that it spares beyond those before
 * it, so a second chip for much the same thing is worth little.
 */
export function shapesOf(
  precedents: Precedent[],
  room: Room,
  among: 'usual' | 'any',
): Map<Shape, number> {
  const others = runsAndPairs(precedents, room).filter(
    (shape) => among === 'any' || isUsual(shape, precedents, room),
  );
  if (others.length === 0) return new Map([[PLAIN, TYPING_TAPS]]);

  const total = totalChance(precedents);
  const cases = precedents.map((wanted) => ({ wanted, spared: 0 }));
  const worthOf = (shape: Shape) =>
    cases.reduce(
      (sum, { wanted, spared }) =>
        sum + wanted.chance * Math.max(0, tapsSpared(shape, wanted, room) - spared),
      0,
    ) / total;

  const worths = new Map<Shape, number>();
  while (worths.size < MOST_SHAPES) {
    const { shape, worth } = [PLAIN, ...others]
      .map((one) => ({ shape: one, worth: worthOf(one) }))
      .reduce((best, one) => (one.worth > best.worth ? one : best));
    if (worth === 0) break;
    worths.set(shape, worth);
    for (const one of cases) one.spared = Math.max(one.spared, tapsSpared(shape, one.wanted, room));
  }
  return worths.set(PLAIN, Math.max(worths.get(PLAIN) ?? 0, TYPING_TAPS * BROKEN_HABIT));
}
