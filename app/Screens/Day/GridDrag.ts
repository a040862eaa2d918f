import isEqual from 'fast-deep-equal';
import type { SharedValue } from 'react-native-reanimated';
import { isFree, slotAt, slotToOpen } from '@Core/day';
import type { SlotAddress } from '@Core/slots';
import type { Span } from '@Core/spans';
import { lightTap } from '@Services/device/haptics';
import type { DayStore } from '@Stores/dayStore';
import { editorStoreOf } from '@Stores/editorStore';
import { letGo, useGridStore, type Held } from '@Stores/gridStore';
import { EdgeScroll } from './EdgeScroll';
import { GridSurface, type Point, type Spot } from './GridSurface';
import { landingOf } from './landing';
import { putDown } from './putDown';
import { blockAt } from './slotLook';

const TAP_SLOP = 10;
const CLICK_LAG_MS = 100;

/** Follows a finger that carries a run or a task, or that selects hours from an empty slot. */
export class GridDrag {
  readonly surface = new GridSurface();
  /** A browser also sends a click when a gesture ends, so taps are ignored while this is set. */
  isBusy = false;
  private start: Point = { x: 0, y: 0 };
  /** The slot on which the finger came down. */
  private grabbed?: SlotAddress;
  private hasMoved = false;
  private frameRequest = 0;
  private busyTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly days: DayStore,
    /** Where the finger is in the window. The gesture writes it on the UI thread. */
    readonly finger: SharedValue<Point>,
  ) {}

  spotAt(point: Point): Spot | undefined {
    return this.surface.spotAt(point, this.days.slotsOn(this.date));
  }

  /** Notes where a finger has come down, before it is known to be dragging. */
  touch(start: Point): void {
    this.start = start;
    this.surface.locate();
  }

  /** Ignores taps until just after `stop`. */
  ignoreTaps(): void {
    clearTimeout(this.busyTimer);
    this.isBusy = true;
  }

  /** Picks up `task`, or else starts on what is under the finger. */
  begin(task?: Held): void {
    this.ignoreTaps();
    this.hasMoved = false;
    this.grabbed = undefined;
    const held = task ?? this.grab();
    if (held === undefined) return;
    useGridStore.setState({ held, dragging: true });
    lightTap();
    this.follow(new EdgeScroll(this.start.y));
  }

  /** Lets go. Returns true if the finger never moved, which makes it only a slow tap. */
  end(point: Point, completed: boolean): boolean {
    const { held, dragging } = useGridStore.getState();
    const moved = this.noteMovement(point);
    const span = dragging && completed && moved && this.spanAt(point, held);
    this.stop();
    if (span) {
      const { hours, ...at } = span;
      if (held) void putDown(this.days, held, at);
      else void editorStoreOf(this.days.diary).send({ type: 'open', at, hours });
    }
    return completed && !moved;
  }

  /** Call it too if the view under the finger may have gone, since its gesture then never ends. */
  stop(): void {
    cancelAnimationFrame(this.frameRequest);
    clearTimeout(this.busyTimer);
    this.busyTimer = setTimeout(() => (this.isBusy = false), CLICK_LAG_MS);
    if (useGridStore.getState().dragging) letGo();
  }

  private get date() {
    return this.days.state.getState().date;
  }

  /** The block under the finger, null for an empty slot, or undefined where no drag can start. */
  private grab(): Held | null | undefined {
    const spot = this.spotAt(this.start);
    if (!spot || useGridStore.getState().held) return undefined;
    const slots = this.days.slotsOn(this.date);
    this.grabbed = { date: this.date, ...slotToOpen(slots, spot.hour), ...spot };
    const state = slotAt(slots, this.grabbed);
    if (isFree(state)) return null;
    if (!spot.slot || !state.entry || state.draft) return undefined;
    const { text, segmentId } = state.entry;
    return { from: blockAt(slots, this.grabbed), text, segmentId };
  }

  /** The hours that letting go at this point would fill or select. */
  private spanAt(point: Point, held: Held | null): Span | null {
    const { grabbed, date } = this;
    if (!held) {
      if (!grabbed) return null;
      const hour = this.surface.hourNear(point);
      const hours = Math.abs(hour - grabbed.hour) + 1;
      return { ...grabbed, hour: Math.min(hour, grabbed.hour), hours };
    }
    const spot = this.spotAt(point);
    if (!spot) return null;
    // A run stays under the finger by the hour at which it was picked up.
    const above = grabbed && held.from ? grabbed.hour - held.from.hour : 0;
    return landingOf(held, date, this.days.slotsOn(date), { ...spot, hour: spot.hour - above });
  }

  private noteMovement({ x, y }: Point): boolean {
    return (this.hasMoved ||= Math.hypot(x - this.start.x, y - this.start.y) > TAP_SLOP);
  }

  private follow(edge: EdgeScroll): void {
    const { held, dragging, outlined } = useGridStore.getState();
    if (!dragging) return this.stop();
    const point = this.finger.get();
    this.noteMovement(point);
    const distance = edge.step(point, this.surface.edgePush(point), performance.now());
    if (distance !== 0) this.surface.scrollBy(distance);

    const span = this.spanAt(point, held);
    if (!isEqual(span, outlined)) useGridStore.setState({ outlined: span });
    this.frameRequest = requestAnimationFrame(() => this.follow(edge));
  }
}
