import type { SharedValue } from 'react-native-reanimated';
import { slotAt } from '@Core/day';
import { slotKey } from '@Core/slots';
import { lightTap } from '@Services/device/haptics';
import type { DayStore } from '@Stores/dayStore';
import { letGo, useGridStore, type Held } from '@Stores/gridStore';
import { GridSurface, type Point } from './GridSurface';
import { putDown } from './putDown';

const TAP_SLOP = 10;
const CLICK_LAG_MS = 100;

/** Carries an entry or a task under a finger, scrolling the grid at its edges. */
export class GridDrag {
  readonly surface = new GridSurface();
  /** A browser also sends a click when a drag ends, so taps are ignored while this is set. */
  isBusy = false;
  private start: Point = { x: 0, y: 0 };
  private hasMoved = false;
  private frameRequest = 0;

  constructor(
    private readonly days: DayStore,
    /** Where the finger is in the window. The gesture writes it on the UI thread. */
    readonly finger: SharedValue<Point>,
  ) {}

  /** Picks up `task`, or else the entry under the finger. */
  begin(start: Point, task?: Held): void {
    this.start = start;
    this.hasMoved = false;
    this.isBusy = true;
    const held = task ?? this.entryAt(start);
    if (!held) return;
    useGridStore.setState({ held, dragging: true });
    lightTap();
    this.follow(false);
  }

  /** Lets go. Returns true if the finger never moved, which makes it only a slow tap. */
  end(point: Point, completed: boolean): boolean {
    const { held, dragging } = useGridStore.getState();
    const position = this.surface.slotAt(point);
    const moved = this.noteMovement(point);
    if (dragging && held && completed && moved && position) putDown(this.days, held, position);
    this.stop();
    return completed && !moved;
  }

  /** Call it too if the view under the finger may have gone, since its gesture then never ends. */
  stop(): void {
    cancelAnimationFrame(this.frameRequest);
    setTimeout(() => (this.isBusy = false), CLICK_LAG_MS);
    if (useGridStore.getState().dragging) letGo();
  }

  private entryAt(point: Point): Held | undefined {
    const from = this.surface.slotAt(point);
    if (!from || this.surface.isOnLabel(point) || useGridStore.getState().held) return undefined;
    const { date } = this.days.state.getState();
    const { entry, draft } = slotAt(this.days.slotsOn(date), from);
    return entry && !draft
      ? { from: { ...from, date, hours: 1 }, text: entry.text, segmentId: entry.segmentId }
      : undefined;
  }

  private noteMovement({ x, y }: Point): boolean {
    return (this.hasMoved ||= Math.hypot(x - this.start.x, y - this.start.y) > TAP_SLOP);
  }

  private follow(hasBeenInside: boolean): void {
    if (!useGridStore.getState().dragging) return this.stop();
    const point = this.finger.get();
    const push = this.surface.edgePush(point);
    // A task comes in through the top edge, which must not scroll away the row it is heading for.
    const entering = !hasBeenInside && push < 0 && point.y >= this.start.y;
    if (this.noteMovement(point) && !entering) this.surface.scrollBy(push);

    const position = this.surface.slotAt(point);
    const over = position ? slotKey(position) : null;
    if (over !== useGridStore.getState().over) useGridStore.setState({ over });
    this.frameRequest = requestAnimationFrame(() => this.follow(hasBeenInside || push === 0));
  }
}
