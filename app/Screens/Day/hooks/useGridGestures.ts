import { useCallback, useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { shiftDate } from '@Core/calendar';
import { useDayStore } from '@Hooks/useDay';
import type { GridDrag } from '../GridDrag';
import { dragWith, LONG_PRESS_MS } from './useDrag';
import { useTapSlot, type TapSlot } from './useTapSlot';

/** A finger that first goes this far sideways is swiping, and up or down, scrolling. */
const SWIPE_START = 14;
const SWIPE_TO_TURN = 60;
/** A flick counts for as far as it would go in this long. */
const FLICK_SECONDS = 0.05;
/** The grid follows only part of the way, since no other day lies beside it. */
const GIVE = 0.3;
const RETURN_MS = 120;

/** What fingers do on the grid: tap a slot, hold and drag, or swipe sideways to another day. */
export function useGridGestures(drag: GridDrag) {
  const days = useDayStore();
  const tapSlot = useTapSlot();
  const startX = useSharedValue(0);
  const slide = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: slide.get() }] }));

  useEffect(() => () => drag.stop(), [drag]);

  const gesture = useMemo(() => {
    const hold = dragWith(Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS), drag, (point) => {
      const spot = drag.spotAt(point);
      if (spot) tapSlot(spot.hour, spot.slot);
    });

    const begin = () => drag.ignoreTaps();
    const turn = (by: number) => {
      drag.stop();
      if (by !== 0) void days.show(shiftDate(days.state.getState().date, by));
    };
    const swipe = Gesture.Pan()
      .activeOffsetX([-SWIPE_START, SWIPE_START])
      .failOffsetY([-SWIPE_START, SWIPE_START])
      .onBegin(({ absoluteX }) => {
        'worklet';
        startX.set(absoluteX);
      })
      .onStart(() => {
        'worklet';
        scheduleOnRN(begin);
      })
      .onUpdate(({ absoluteX }) => {
        'worklet';
        slide.set((absoluteX - startX.get()) * GIVE);
      })
      .onEnd(({ absoluteX, velocityX }, completed) => {
        'worklet';
        const moved = absoluteX - startX.get();
        const reach = Math.sign(moved) * (moved + velocityX * FLICK_SECONDS);
        slide.set(withTiming(0, { duration: RETURN_MS }));
        scheduleOnRN(turn, completed && reach > SWIPE_TO_TURN ? -Math.sign(moved) : 0);
      });
    return Gesture.Race(hold, swipe);
  }, [days, drag, slide, startX, tapSlot]);

  const onPress = useCallback<TapSlot>(
    (hour, slot) => void (drag.isBusy || tapSlot(hour, slot)),
    [drag, tapSlot],
  );

  return { gesture, sliding, onPress };
}
