import { SPACE, TARGET, TYPE } from '@Constants/Theme';
import { slotAt, type DaySlots } from '@Core/day';
import { SLOTS, type Slot } from '@Core/slots';
import { joinsAbove } from './slotLook';

/** The grid's widths, in points. */
export interface Columns {
  label: number;
  /** What the two slots share. */
  slots: number;
  /** A generous width for one letter of an entry. */
  letter: number;
}

export const MOST_LABEL_SCALE = 1.4;
export const SLOT_GAP = 6;
export const SLOT_PADDING = 9;
export const MARK_SIZE = 16;

const LABEL_WIDTH = 60;
const NARROWEST_SHARE = 0.21;
/** A text up to this long is not made to wrap for its neighbour's sake. */
const SHORT_TEXT = 10;
// Hangul, Chinese and Japanese. An emoji already has a length of two.
const WIDE_LETTERS = /[\u2e80-\ud7a3\uff00-\uff60]/g;

export function columnsFor(width: number, fontScale: number): Columns {
  const label = Math.round(LABEL_WIDTH * Math.min(Math.max(1, fontScale), MOST_LABEL_SCALE));
  return {
    label,
    slots: width - label - SLOT_GAP - SPACE.s,
    letter: 0.58 * TYPE.caption.fontSize * fontScale,
  };
}

/** The rows that runs tie to this one. They share their widths, so that each run is a rectangle. */
function rowsTiedTo(slots: DaySlots | undefined, hour: number): number[] {
  const isTied = (row: number) => SLOTS.some((slot) => joinsAbove(slots, { hour: row, slot }));
  const rows = [hour];
  for (let row = hour; isTied(row); row -= 1) rows.push(row - 1);
  for (let row = hour + 1; isTied(row); row += 1) rows.push(row);
  return rows;
}

/** Estimates a column's widths: its longest text on one line, and the least that reads well. */
function needsOf(slots: DaySlots | undefined, rows: number[], slot: Slot, { letter }: Columns) {
  let [line, least] = [0, 0];
  for (const hour of rows) {
    const { entry } = slotAt(slots, { hour, slot });
    // A wide letter counts as two, and a line can break after it.
    const text = entry?.text.replace(WIDE_LETTERS, 'x ');
    if (!text) continue;
    const hasMark = entry?.fromRoutineId || entry?.taskId;
    const around = 2 * SLOT_PADDING + (hasMark ? MARK_SIZE + SPACE.xs : 0);
    const words = text.split(/\s/).map(({ length }) => length);
    line = Math.max(line, text.length * letter);
    // One letter to spare, since a short word can be all broad ones.
    const letters = Math.max(Math.min(text.length, SHORT_TEXT), ...words) + 1;
    least = Math.max(least, letters * letter + around);
  }
  return { line, least };
}

/** Slot A's width in a row. A long text takes the room that the other slot can spare. */
export function widthOfA(slots: DaySlots | undefined, hour: number, columns: Columns): number {
  const rows = rowsTiedTo(slots, hour);
  const [a, b] = [needsOf(slots, rows, 'A', columns), needsOf(slots, rows, 'B', columns)];
  const [long, short] = a.line >= b.line ? [a, b] : [b, a];
  const half = columns.slots / 2;
  const fitsTwoLines = long.line <= 2 * (half - 2 * SLOT_PADDING) && long.least <= half;
  if (fitsTwoLines) return half;

  const share = Math.max(NARROWEST_SHARE, short.line / (short.line + long.line));
  const narrow = Math.min(half, Math.ceil(Math.max(TARGET, short.least, share * columns.slots)));
  return long === a ? columns.slots - narrow : narrow;
}
