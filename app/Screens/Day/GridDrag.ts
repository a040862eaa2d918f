import isEqual from 'fast-deep-equal';
import type { SharedValue } from 'react-native-reanimated';
import { slotAt, slotToOpen } from '@Core/day';
import { slotsFilledBy } from '@Core/editor/arranging';
import type { Target } from '@Core/editor/types';
import { FIRST_HOUR, LAST_HOUR, type SlotAddress } from '@Core/slots';
import { addressesOf, blockAt, type Span } from '@Core/spans';
import { lightTap } from '@Services/device/haptics';
import type { DayStore } from '@Stores/dayStore';
import { editorStoreOf } from '@Stores/editorStore';
import { letGo, useGridStore, type Held } from '@Stores/gridStore';
import { EdgeScroll } from './EdgeScroll';
import { GridSurface, type Point, type Spot } from './GridSurface';
import { putDown, puttingDown } from './putDown';

const TAP_SLOP = 10;
const CLICK_LAG_MS = 100;

/** Follows a finger that carries a block or a task, or that selects hours from an empty slot. */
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
    this.stop();
    if (dragging && completed && moved) this.drop(point, held);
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
    const { entry } = slotAt(slots, this.grabbed);
    if (!entry) return null;
    if (!spot.slot) return undefined;
    const { text, segmentId } = entry;
    return { from: blockAt(slots, this.grabbed), text, segmentId };
  }

  /** The hours from the one on which the finger came down to the one that it is over. */
  private selectionAt(point: Point): Span | undefined {
    if (!this.grabbed) return undefined;
    const [from, to] = [this.grabbed.hour, this.surface.hourNear(point)];
    return { ...this.grabbed, hour: Math.min(from, to), hours: Math.abs(to - from) + 1 };
  }

  /** A block stays under the finger by the hour at which it was picked up, and within the day. */
  private targetAt(point: Point, { from }: Held): Target | undefined {
    const spot = this.spotAt(point);
    if (!spot) return undefined;
    const above = this.grabbed && from ? this.grabbed.hour - from.hour : 0;
    const latest = LAST_HOUR + 1 - (from?.hours ?? 1);
    const hour = Math.max(FIRST_HOUR, Math.min(spot.hour - above, latest));
    return { date: this.date, hour, slot: spot.slot };
  }

  /** The slots that letting go at this point would fill or select. */
  private slotsAt(point: Point, held: Held | null): SlotAddress[] {
    if (!held) {
      const selection = this.selectionAt(point);
      return selection ? addressesOf(selection) : [];
    }
    const target = this.targetAt(point, held);
    return target ? slotsFilledBy(puttingDown(held, target), this.days.state.getState().days) : [];
  }

  private drop(point: Point, held: Held | null): void {
    const [target, at] = [held && this.targetAt(point, held), this.selectionAt(point)];
    if (held && target) void putDown(this.days, held, target);
    if (!held && at)
      void editorStoreOf(this.days.diary).send({ type: 'open', at, hours: at.hours });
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

    const slots = this.slotsAt(point, held);
    if (!isEqual(slots, outlined ?? [])) {
      useGridStore.setState({ outlined: slots.length > 0 ? slots : null });
    }
    this.frameRequest = requestAnimationFrame(() => this.follow(edge));
  }
}
