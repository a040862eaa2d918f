import type { FlashListRef } from '@shopify/flash-list';
import type { View } from 'react-native';
import { TARGET } from '@Constants/Theme';
import type { DaySlots } from '@Core/day';
import { FIRST_HOUR, HOURS, LAST_HOUR, nearestRow, type Slot } from '@Core/slots';
import { useGridStore } from '@Stores/gridStore';
import { SLOT_GAP, widthOfA, type Columns } from './slotWidths';

export interface Point {
  x: number;
  y: number;
}

/** A place in the grid. On an hour's label there is no slot. */
export interface Spot {
  hour: number;
  slot?: Slot;
}

interface GridParts {
  frame: View;
  list: FlashListRef<number>;
  columns: Columns;
  /** How much of the frame lies under the tab bar. */
  covered: number;
}

/** Less than half a row, so that the middle of every whole row is still. */
const EDGE = 24;
/** With less of a row than this in view, its last line of text is cut. */
const READABLE = 32;
/** How long rows, and the strips above them, can take to reach their size after a change. */
const SETTLING_MS = 1000;

/** The grid's geometry: which slot is at a point of the window, and scrolling to an hour. */
export class GridSurface {
  private parts?: GridParts;
  private origin: Point = { x: 0, y: 0 };
  private offset = 0;
  /** The first row that starts in view, and where it was in the list. */
  private anchor = { hour: FIRST_HOUR, top: 0 };
  private revealed = { hour: FIRST_HOUR, until: 0 };

  /** Returns how to detach. */
  attach(parts: GridParts): () => void {
    this.parts = parts;
    return () => (this.parts = undefined);
  }

  /** Finds the grid on the page. On Android, `measureInWindow` can leave out the status bar. */
  locate(): void {
    this.parts?.frame.measure((_x, _y, _width, _height, x, y) => (this.origin = { x, y }));
  }

  /** The row at a point, or the nearest one in view. */
  hourNear({ y }: Point): number {
    const inList = this.offset + Math.min(Math.max(y - this.origin.y, 0), this.height);
    return HOURS.find((hour) => this.row(hour).bottom > inList) ?? LAST_HOUR;
  }

  spotAt(point: Point, slots: DaySlots): Spot | undefined {
    const y = point.y - this.origin.y;
    if (!this.parts || y < 0 || y > this.height) return undefined;
    const { columns } = this.parts;
    const hour = this.hourNear(point);
    const x = point.x - this.origin.x - columns.label;
    if (x < 0) return { hour };
    return { hour, slot: x < widthOfA(slots, hour, columns) + SLOT_GAP / 2 ? 'A' : 'B' };
  }

  /** From -1 at the top edge to 1 at the bottom one, and 0 between. */
  edgePush(point: Point): number {
    const fromTop = point.y - this.origin.y;
    const fromBottom = this.height - fromTop;
    if (fromTop < EDGE) return Math.max(-1, fromTop / EDGE - 1);
    return fromBottom < EDGE ? Math.min(1, 1 - fromBottom / EDGE) : 0;
  }

  scrollBy(distance: number): void {
    this.scrollTo(this.offset + distance);
  }

  /** Brings an hour into view, and keeps it there while the layout settles. */
  reveal(hour: number): void {
    this.revealed = { hour, until: performance.now() + SETTLING_MS };
    this.scrollToHour(hour);
  }

  noteScroll(offset = this.parts?.list.getAbsoluteLastScrollOffset() ?? 0): void {
    this.offset = offset;
    const hour = HOURS.find((row) => this.row(row).top >= offset) ?? LAST_HOUR;
    this.anchor = { hour, top: this.row(hour).top };
    const topHour = HOURS.find((row) => this.row(row).bottom - offset >= READABLE) ?? LAST_HOUR;
    if (topHour !== useGridStore.getState().topHour) useGridStore.setState({ topHour });
  }

  /** Keeps the same hours in view when rows above them have grown or shrunk. */
  keepPlace(): void {
    const shift = this.row(this.anchor.hour).top - this.anchor.top;
    this.noteScroll(Math.max(0, this.offset + shift));
    if (Math.abs(shift) >= 1) this.scrollTo(this.offset);
    if (performance.now() < this.revealed.until) this.scrollToHour(this.revealed.hour);
  }

  /** Does nothing if the hour is in view. Otherwise puts it low enough to show the ones before. */
  private scrollToHour(hour: number): void {
    const { top, bottom } = this.row(nearestRow(hour));
    const clear = this.height - TARGET;
    if (top >= this.offset && bottom <= this.offset + clear) return;
    const aim = Math.min(top, Math.max(top - this.height * 0.6, bottom - clear));
    this.scrollTo(HOURS.map((row) => this.row(row).top).find((rowTop) => rowTop >= aim) ?? top);
  }

  private get height(): number {
    return this.parts ? this.parts.list.getWindowSize().height - this.parts.covered : 0;
  }

  private row(hour: number) {
    const { y = 0, height = 0 } = this.parts?.list.getLayout(hour - FIRST_HOUR) ?? {};
    return { top: y, bottom: y + height };
  }

  private scrollTo(offset: number): void {
    this.parts?.list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  }
}
