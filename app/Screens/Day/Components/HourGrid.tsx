import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shieldTap } from '@Components/TapShield';
import { TAB_BAR, TAB_BAR_CLEARANCE } from '@Constants/Theme';
import { HOURS } from '@Core/slots';
import { useClockStore } from '@Stores/clockStore';
import { useGridStore } from '@Stores/gridStore';
import type { GridDrag } from '../GridDrag';
import { carrying, LONG_PRESS_MS } from '../hooks/useDrag';
import { useTapSlot } from '../hooks/useTapSlot';
import { useStyles } from '../styles';
import { HourRow } from './HourRow';
import type { PressSlot } from './SlotCell';

const LABEL_WIDTH = 60;
const MOST_LABEL_SCALE = 1.4;

// All 18 rows stay mounted, in order, so a screen reader and the Tab key reach every one.
const ALL_ROWS = {
  drawDistance: 10_000,
  overrideProps: { initialDrawBatchSize: HOURS.length },
  maintainVisibleContentPosition: { disabled: true },
};

export const HourGrid = memo(function HourGrid({ drag }: { drag: GridDrag }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const labelScale = Math.min(useWindowDimensions().fontScale, MOST_LABEL_SCALE);
  const labelWidth = LABEL_WIDTH * Math.max(1, labelScale);
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<number>>(null);
  const [scrolledToNow, setScrolledToNow] = useState(false);
  const tapSlot = useTapSlot();
  const { surface } = drag;

  useLayoutEffect(() => {
    if (!frame.current || !list.current) return;
    const covered = bottom + TAB_BAR.height;
    surface.attach({ frame: frame.current, list: list.current, labelWidth, covered });
  }, [surface, bottom, labelWidth]);

  useEffect(
    () =>
      useGridStore.subscribe(({ reveal }, before) => {
        if (reveal && reveal !== before.reveal) surface.reveal(reveal.hour);
      }),
    [surface],
  );

  useEffect(() => () => drag.stop(), [drag]);

  const pan = useMemo(
    () =>
      carrying(Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS), drag, (point) => {
        const at = surface.slotAt(point);
        if (at) tapSlot(at.hour, surface.isOnLabel(point) ? undefined : at.slot);
      }),
    [drag, surface, tapSlot],
  );

  const onPress = useCallback<PressSlot>(
    (event, hour, slot) => {
      if (drag.isBusy) return;
      shieldTap(event);
      tapSlot(hour, slot);
    },
    [drag, tapSlot],
  );

  const renderItem = useCallback(
    ({ item }: { item: number }) => (
      <HourRow
        hour={item}
        labelWidth={labelWidth}
        labelScale={MOST_LABEL_SCALE}
        onPress={onPress}
      />
    ),
    [labelWidth, onPress],
  );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View ref={frame} collapsable={false} style={[styles.grid, !scrolledToNow && styles.unseen]}>
        <FlashList
          ref={list}
          data={HOURS}
          renderItem={renderItem}
          keyExtractor={String}
          contentContainerStyle={{ paddingBottom: bottom + TAB_BAR_CLEARANCE }}
          onLoad={() => {
            surface.reveal(useClockStore.getState().hour);
            setScrolledToNow(true);
          }}
          {...ALL_ROWS}
        />
      </View>
    </GestureDetector>
  );
});
