import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDayStore } from '@Hooks/useDay';
import { useGridStore, type Held } from '@Stores/gridStore';
import { GridDrag } from '../GridDrag';
import type { Point } from '../GridSurface';

export const LONG_PRESS_MS = 250;

export function useDrag(): GridDrag {
  const days = useDayStore();
  const finger = useSharedValue({ x: 0, y: 0 });
  const [drag] = useState(() => new GridDrag(days, finger));

  // A browser would take a held finger's movement for scrolling, and cancel the drag.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const hold = (event: Event) => {
      if (useGridStore.getState().dragging && event.cancelable) event.preventDefault();
    };
    const events = ['touchmove', 'contextmenu'];
    events.forEach((name) => document.addEventListener(name, hold, { passive: false }));
    return () => events.forEach((name) => document.removeEventListener(name, hold));
  }, []);

  return drag;
}

/** Makes a pan gesture carry `task`, or the entry on which it starts. */
export function carrying(
  pan: PanGesture,
  drag: GridDrag,
  onSlowTap: (point: Point) => void,
  task?: Held,
): PanGesture {
  const { finger } = drag;
  const locate = () => drag.surface.locate();
  const begin = (point: Point) => drag.begin(point, task);
  const end = (point: Point, completed: boolean) => drag.end(point, completed) && onSlowTap(point);

  return pan
    .onBegin(() => {
      'worklet';
      scheduleOnRN(locate);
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
