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
// Each is up to half as wide again as most letters.
const BROAD_LETTERS = /[\p{Lu}mwжшщю]/gu;

export function columnsFor(width: number, fontScale: number): Columns {
  const label = Math.round(LABEL_WIDTH * Math.min(Math.max(1, fontScale), MOST_LABEL_SCALE));
  return {
    label,
    slots: width - label - SLOT_GAP - SPACE.s,
    letter: 0.58 * TYPE.caption.fontSize * fontScale,
  };
}

/** The rows that blocks tie to this one. They share their widths, so each block is a rectangle. */
function rowsTiedTo(slots: DaySlots | undefined, hour: number): number[] {
  const isTied = (row: number) => SLOTS.some((slot) => joinsAbove(slots, { hour: row, slot }));
  const rows = [hour];
  for (let row = hour; isTied(row); row -= 1) rows.push(row - 1);
  for (let row = hour + 1; isTied(row); row += 1) rows.push(row);
  return rows;
}

const clamp = (value: number, low: number, high: number) => Math.min(Math.max(value, low), high);

const lettersIn = (word: string) => word.length + (word.match(BROAD_LETTERS)?.length ?? 0) / 2;

/** Estimates the widths that a column needs. */
function needsOf(slots: DaySlots | undefined, rows: number[], slot: Slot, { letter }: Columns) {
  /** Its longest text on one line; a cell that breaks no word; a cell that reads well. */
  const needs = { line: 0, word: TARGET, comfort: 0 };
  for (const hour of rows) {
    const { entry, otherTexts, rejected } = slotAt(slots, { hour, slot });
    if (!entry) continue;
    // A wide letter counts as two, and a line can break after it.
    const text = entry.text.replace(WIDE_LETTERS, 'x ');
    const marks = [entry.fromRoutineId, entry.taskId, otherTexts[0], rejected].filter(Boolean);
    const around = 2 * SLOT_PADDING + Math.ceil(marks.length / 2) * (MARK_SIZE + SPACE.xs);
    const cellFor = (letters: number) => Math.ceil(letters * letter + around);
    needs.line = Math.max(needs.line, text.length * letter);
    needs.word = Math.max(needs.word, cellFor(Math.max(...text.split(/\s/).map(lettersIn)) + 0.5));
    needs.comfort = Math.max(needs.comfort, cellFor(Math.min(text.length, SHORT_TEXT) + 1));
  }
  return needs;
}

type Needs = ReturnType<typeof needsOf>;

/** Half the row, unless a text is long. Then that takes the room which the other can spare. */
function shareByLength(a: Needs, b: Needs, room: number): number {
  const [long, short] = a.line >= b.line ? [a, b] : [b, a];
  const half = room / 2;
  if (long.line <= 2 * (half - 2 * SLOT_PADDING)) return half;
  const share = Math.max(NARROWEST_SHARE, short.line / (short.line + long.line));
  const narrow = Math.min(half, Math.ceil(Math.max(short.comfort, share * room)));
  return long === a ? room - narrow : narrow;
}

/** Slot A's width in a row. No word breaks if the row has room for both slots' longest. */
export function widthOfA(slots: DaySlots | undefined, hour: number, columns: Columns): number {
  const rows = rowsTiedTo(slots, hour);
  const [a, b] = [needsOf(slots, rows, 'A', columns), needsOf(slots, rows, 'B', columns)];
  const [least, most] = [a.word, columns.slots - b.word];
  if (least <= most) return clamp(shareByLength(a, b, columns.slots), least, most);
  // One word must break, so the shorter stays whole if half the row is enough for it.
  return clamp(columns.slots / 2, most, least);
}
