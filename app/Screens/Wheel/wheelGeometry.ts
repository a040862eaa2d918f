export interface Point {
  x: number;
  y: number;
}

/** A point about the centre. `turn` runs clockwise from the top, and 1 is a whole turn. */
export function pointAt(radius: number, turn: number): Point {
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

/** Past this many, names around the rim would overlap, so segments are numbered. */
export const MOST_NAMED_SEGMENTS = 12;
