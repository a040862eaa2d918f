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

/** Makes a pan gesture drag `task`, or else whatever in the grid it starts on. */
export function dragWith(
  pan: PanGesture,
  drag: GridDrag,
  onSlowTap: (point: Point) => void,
  task?: Held,
): PanGesture {
  const { finger } = drag;
  const touch = (point: Point) => drag.touch(point);
  const begin = () => drag.begin(task);
  const end = (point: Point, completed: boolean) => drag.end(point, completed) && onSlowTap(point);

  return pan
    .onBegin(({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      scheduleOnRN(touch, { x, y });
    })
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      finger.set({ x, y });
      scheduleOnRN(begin);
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
