import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDayStore } from '@Hooks/useDay';
import type { Held } from '@Stores/gridStore';
import { GridDrag } from '../GridDrag';
import type { Point } from '../GridSurface';

export const LONG_PRESS_MS = 300;
/** How far a finger can wander during a long press. */
const HOLD_SLOP = 15;

export function useDrag(): GridDrag {
  const days = useDayStore();
  const finger = useSharedValue({ x: 0, y: 0 });
  const [drag] = useState(() => new GridDrag(days, finger));

  // A browser would take the finger's movement for scrolling, and cancel the gesture.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const hold = (event: Event) => {
      if (drag.isBusy && event.cancelable) event.preventDefault();
    };
    const events = ['touchmove', 'contextmenu'];
    events.forEach((name) => document.addEventListener(name, hold, { passive: false }));
    return () => events.forEach((name) => document.removeEventListener(name, hold));
  }, [drag]);

  return drag;
}

/** A quick swipe can drift far enough down to start a pull, but it goes much further sideways. */
const isSwipe = (from: Point, to: Point) =>
  Math.abs(to.x - from.x) > Math.max(HOLD_SLOP, 2 * Math.abs(to.y - from.y));

/** Makes a pan gesture drag `task`, or else whatever in the grid it starts on. */
export function dragWith(
  pan: PanGesture,
  drag: GridDrag,
  onSlowTap: (point: Point) => void,
  task?: Held,
): PanGesture {
  const { finger } = drag;
  let start: Point = { x: 0, y: 0 };
  const touch = (point: Point) => drag.touch((start = point));
  const begin = (point: Point) => {
    if (!isSwipe(start, point)) drag.begin(task);
  };
  const end = (point: Point, completed: boolean) => drag.end(point, completed) && onSlowTap(point);

  return pan
    .onBegin(({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      scheduleOnRN(touch, { x, y });
    })
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      finger.set({ x, y });
      scheduleOnRN(begin, { x, y });
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      finger.set({ x, y });
    })
    .onEnd(({ absoluteX: x, absoluteY: y }, completed) => {
      'worklet';
      scheduleOnRN(end, { x, y }, completed);
    });
}
