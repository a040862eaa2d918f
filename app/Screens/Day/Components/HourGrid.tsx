import { FlashList } from '@shopify/flash-list';
import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_CLEARANCE } from '@Constants/Theme';
import { HOURS } from '@Core/slots';
import type { GridDrag } from '../GridDrag';
import { useGridGestures } from '../hooks/useGridGestures';
import { useGridSurface } from '../hooks/useGridSurface';
import { useStyles } from '../styles';
import { HourRow } from './HourRow';

// All 18 rows stay mounted, in order, so a screen reader and the Tab key reach every one.
const ALL_ROWS = {
  drawDistance: 100_000,
  overrideProps: { initialDrawBatchSize: HOURS.length },
  maintainVisibleContentPosition: { disabled: true },
};

export const HourGrid = memo(function HourGrid({ drag }: { drag: GridDrag }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { frameProps, listProps, columns } = useGridSurface(drag.surface);
  const { gesture, sliding, onPress } = useGridGestures(drag);

  const renderItem = useCallback(
    ({ item }: { item: number }) => <HourRow hour={item} columns={columns} onPress={onPress} />,
    [columns, onPress],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.grid} {...frameProps}>
        <Animated.View style={[styles.fills, sliding]}>
          <FlashList
            data={HOURS}
            renderItem={renderItem}
            keyExtractor={String}
            contentContainerStyle={{ paddingBottom: bottom + TAB_BAR_CLEARANCE }}
            {...ALL_ROWS}
            {...listProps}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});
