import type { FlashListRef } from '@shopify/flash-list';
import type { View } from 'react-native';
import { FIRST_HOUR, HOURS, nearestRow, type SlotPosition } from '@Core/slots';

export interface Point {
  x: number;
  y: number;
}

interface GridParts {
  frame: View;
  list: FlashListRef<number>;
  labelWidth: number;
  /** How much of the frame lies under the tab bar. */
  covered: number;
}

const EDGE = 48;
const SCROLL_PER_FRAME = 9;

/** The grid's geometry: which slot is at a point of the window, and scrolling to an hour. */
export class GridSurface {
  private parts?: GridParts;
  private origin: Point = { x: 0, y: 0 };

  attach(parts: GridParts): void {
    this.parts = parts;
  }

  /** Finds the grid in the window. What is above it can change height, so call it on each touch. */
  locate(): void {
    this.parts?.frame.measureInWindow((x, y) => (this.origin = { x, y }));
  }

  isOnLabel({ x }: Point): boolean {
    return x - this.origin.x < (this.parts?.labelWidth ?? 0);
  }

  slotAt(point: Point): SlotPosition | undefined {
    const y = point.y - this.origin.y;
    if (!this.parts || y < 0 || y > this.height) return undefined;
    const { list, labelWidth } = this.parts;
    const hour = HOURS.find((row) => this.rowSpan(row).bottom > y + this.offset);
    const middle = (labelWidth + list.getWindowSize().width) / 2;
    return hour ? { hour, slot: point.x - this.origin.x < middle ? 'A' : 'B' } : undefined;
  }

  /** From -1 at the top edge to 1 at the bottom one, and 0 between. */
  edgePush(point: Point): number {
    const fromTop = point.y - this.origin.y;
    const fromBottom = this.height - fromTop;
    if (fromTop < EDGE) return Math.max(-1, fromTop / EDGE - 1);
    return fromBottom < EDGE ? Math.min(1, 1 - fromBottom / EDGE) : 0;
  }

  scrollBy(push: number): void {
    if (push !== 0) this.scrollTo(this.offset + push * SCROLL_PER_FRAME);
  }

  /** Brings an hour into view unless it is there already, low enough to show the ones before. */
  reveal(hour: number): void {
    const { top, bottom } = this.rowSpan(nearestRow(hour));
    if (top >= this.offset && bottom <= this.offset + this.height - EDGE) return;
    const aim = top - this.height * 0.6;
    const rowTops = HOURS.map((row) => this.rowSpan(row).top);
    this.scrollTo(rowTops.find((rowTop) => rowTop >= aim) ?? top);
  }

  private get height(): number {
    return this.parts ? this.parts.list.getWindowSize().height - this.parts.covered : 0;
  }

  private get offset(): number {
    return this.parts?.list.getAbsoluteLastScrollOffset() ?? 0;
  }

  private rowSpan(hour: number) {
    const { y = 0, height = 0 } = this.parts?.list.getLayout(hour - FIRST_HOUR) ?? {};
    return { top: y, bottom: y + height };
  }

  private scrollTo(offset: number): void {
    this.parts?.list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  }
}
