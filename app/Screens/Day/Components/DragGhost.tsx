import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@Components/AppText';
import { MAX_APP_WIDTH } from '@Constants/Theme';
import { useSegment } from '@Hooks/useSegment';
import { useTheme } from '@Hooks/useTheme';
import { useGridStore, type Held } from '@Stores/gridStore';
import { inkOn } from '@Utils/colours';
import type { GridDrag } from '../GridDrag';
import { useStyles } from '../styles';

function Ghost({ held, drag: { finger } }: { held: Held; drag: GridDrag }) {
  const styles = useStyles();
  const palette = useTheme();
  const fill = useSegment(held.segmentId)?.colour ?? palette.field;
  const margin = Math.max(0, useWindowDimensions().width - MAX_APP_WIDTH) / 2;
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get().x - margin }, { translateY: finger.get().y }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.ghost, following]}>
      <View style={[styles.ghostCard, { backgroundColor: fill }]}>
        <AppText variant="caption" colour={inkOn(fill)} numberOfLines={1}>
          {held.text}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** What is being dragged, drawn above the finger. */
export function DragGhost({ drag }: { drag: GridDrag }) {
  const held = useGridStore((state) => (state.dragging ? state.held : null));
  return held && <Ghost held={held} drag={drag} />;
}
