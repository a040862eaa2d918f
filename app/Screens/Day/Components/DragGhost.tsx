import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@Components/AppText';
import { MAX_APP_WIDTH } from '@Constants/Theme';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import { useGridStore } from '@Stores/gridStore';
import { hoursLabel } from '@Utils/changeLabels';
import { inkOn } from '@Utils/colours';
import type { GridDrag } from '../GridDrag';
import { GHOST_WIDTH, useStyles } from '../styles';

function Ghost({ drag: { finger } }: { drag: GridDrag }) {
  const styles = useStyles();
  const palette = useTheme();
  const held = useGridStore((grid) => grid.held);
  const hours = useGridStore(
    ({ outlined }) => outlined && hoursLabel(outlined.map(({ hour }) => hour)),
  );
  const fill = useSegment(held?.segmentId)?.colour ?? (held ? palette.uncoloured : palette.accent);
  const { width } = useWindowDimensions();
  const margin = Math.max(0, width - MAX_APP_WIDTH) / 2;
  const furthest = width - 2 * margin - GHOST_WIDTH;
  const leftOfFinger = margin + GHOST_WIDTH / 2;
  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.min(Math.max(0, finger.get().x - leftOfFinger), furthest) },
      { translateY: finger.get().y },
    ],
  }));
  const line = { colour: inkOn(fill), numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

  return (
    <Animated.View aria-hidden style={[styles.ghost, following]}>
      <View style={[styles.ghostCard, { backgroundColor: fill }]}>
        {held && (
          <AppText variant="caption" {...line}>
            {held.text}
          </AppText>
        )}
        {hours && (
          <AppText variant={held ? 'small' : 'caption'} {...line}>
            {hours}
          </AppText>
        )}
      </View>
    </Animated.View>
  );
}

/** What is being dragged and the hours that it is over, drawn above the finger. */
export function DragGhost({ drag }: { drag: GridDrag }) {
  return useGridStore((grid) => grid.dragging) && <Ghost drag={drag} />;
}
