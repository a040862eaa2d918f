import { SPACE, TYPE } from '@Constants/Theme';

const { fontSize, lineHeight } = TYPE.small;
const MOST_LINES = 3;

/** A point about the centre. `turn` runs clockwise from the top, and 1 is a whole turn. */
function pointAt(radius: number, turn: number) {
  const angle = turn * 2 * Math.PI;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** The outline of one of `count` equal wedges. Two half arcs also draw a whole circle, as one cannot. */
export function wedgePath(radius: number, index: number, count: number): string {
  const [start, ...stops] = [0, 0.5, 1].map((part) => {
    const { x, y } = pointAt(radius, (index + part) / count);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  const arcs = stops.map((stop) => `A${radius} ${radius} 0 0 1 ${stop}`).join(' ');
  return `${count === 1 ? 'M' : 'M0 0 L'}${start} ${arcs} Z`;
}

/** A generous estimate, in points: a phone cannot measure text before it is laid out. */
function widthOf(text: string): number {
  const ems = (letter: string) => {
    if (/[ijlI .,']/.test(letter)) return 0.28;
    if (/[frt]/.test(letter)) return 0.44;
    if (/[mwMW]/.test(letter)) return 0.88;
    return letter < '\u1100' ? 0.63 : 1.2;
  };
  return [...text].reduce((sum, letter) => sum + ems(letter) * fontSize, 0);
}

/** The lines of a name broken between words, or undefined if it does not fit. */
function wrap(name: string, width: number): string[] | undefined {
  const lines: string[] = [];
  for (const word of name.split(/\s+/)) {
    const fits = lines.length > 0 && widthOf(`${lines.at(-1)} ${word}`) <= width;
    lines.push(fits ? `${lines.pop()} ${word}` : word);
  }
  const isWhole = lines.length <= MOST_LINES && lines.every((line) => widthOf(line) <= width);
  return isWhole ? lines : undefined;
}

export type WheelLayout = ReturnType<typeof layOutWheel>;

/** Sets each name along the rim of its wedge. One that cannot fit whole gives way to its number. */
export function layOutWheel(names: string[], size: number) {
  const width = Math.min((Math.PI * (size - 2 * lineHeight)) / names.length, size / 2) - SPACE.xs;
  const wrapped = names.map((name) => wrap(name, width));
  const rimLines = Math.max(...wrapped.map((lines) => lines?.length ?? 1));
  const radius = size / 2 - rimLines * lineHeight - SPACE.xs;
  /** A wedge narrows inwards, so the nearer to the rim a line lies, the less room it has. */
  const fitsAt = (line: string, fromRim: number) =>
    widthOf(line) <=
    (2 * Math.PI * (radius + SPACE.xs + (fromRim + 0.5) * lineHeight)) / names.length;
  const labels = wrapped.map((whole, index) => {
    const turn = (index + 0.5) / names.length;
    const isUpsideDown = turn > 0.25 && turn < 0.75;
    const isNamed = whole?.every((line, n) =>
      fitsAt(line, isUpsideDown ? n : whole.length - 1 - n),
    );
    const lines = whole && isNamed ? whole : [String(index + 1)];
    return {
      isNamed,
      text: lines.join('\n'),
      width: Math.max(width, 2 * fontSize) + SPACE.s,
      degrees: turn * 360 - (isUpsideDown ? 180 : 0),
      ...pointAt(radius + SPACE.xs + (lines.length * lineHeight) / 2, turn),
    };
  });
  return { size, radius, labels, isNumbered: labels.some(({ isNamed }) => !isNamed) };
}
