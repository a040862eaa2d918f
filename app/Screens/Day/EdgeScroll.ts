/** How far a finger must have come towards an edge, and how long it must stay, to mean it. */
const APPROACH = 16;
const DWELL_MS = 250;
const POINTS_PER_MS = 0.55;
/** A frame that comes late does not make up for it with a leap. */
const LONGEST_FRAME_MS = 50;

/** Decides how far the grid scrolls under a dragging finger, frame by frame. */
export class EdgeScroll {
  private highest: number;
  private lowest: number;
  /** Where the finger came to rest at an edge, and when. */
  private rest?: { x: number; time: number };
  private lastTime = 0;

  constructor(startY: number) {
    this.highest = this.lowest = startY;
  }

  /** `push` runs from -1 at the top edge to 1 at the bottom one. */
  step({ x, y }: { x: number; y: number }, push: number, time: number): number {
    const elapsed = Math.min(time - this.lastTime, LONGEST_FRAME_MS);
    this.lastTime = time;
    this.highest = Math.min(this.highest, y);
    this.lowest = Math.max(this.lowest, y);

    const approach = push < 0 ? this.lowest - y : y - this.highest;
    if (push === 0 || approach < APPROACH) {
      this.rest = undefined;
      return 0;
    }
    // A finger that travels along the edge is heading for a slot in that row.
    if (!this.rest || Math.abs(x - this.rest.x) > APPROACH) this.rest = { x, time };
    return time - this.rest.time < DWELL_MS ? 0 : push * elapsed * POINTS_PER_MS;
  }
}
