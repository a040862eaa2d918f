import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { HoursBar, HoursLegend } from '@Components/HoursBar';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { useDay, useDayStore } from '@Hooks/useDay';
import { useTheme } from '@Hooks/useTheme';
import { useGridStore } from '@Stores/gridStore';
import { useCatchUp } from '../hooks/useCatchUp';
import { HEADER_TEXT, MOST_HEADER_SCALE, useStyles } from '../styles';
import { HoldingNote } from './HoldingNote';

const FITS_LARGER_OFFER = 320;

const CatchUp = memo(function CatchUp({
  label,
  open,
  dismiss,
}: NonNullable<ReturnType<typeof useCatchUp>>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / Math.min(fontScale, MOST_HEADER_SCALE) >= FITS_LARGER_OFFER;
  return (
    <>
      <Touchable aria-label={label} onPress={open} style={styles.shrinks}>
        <AppText
          variant={hasRoom ? 'caption' : 'small'}
          ink="accentText"
          maxFontSizeMultiplier={MOST_HEADER_SCALE}
          style={styles.catchUp}
        >
          {/* "Yesterday:" takes a line of its own, which leaves the bar its width. */}
          {hasRoom ? label.replace(': ', ':\n') : label}
        </AppText>
      </Touchable>
      <Touchable aria-label={DAY.dismissCatchUp} onPress={dismiss} style={styles.dismiss}>
        <Icon name="close" size={16} colour={useTheme().muted} />
      </Touchable>
    </>
  );
});

const CopyButton = memo(function CopyButton({ hasRoom }: { hasRoom: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const days = useDayStore();
  return (
    <Touchable
      aria-label={DAY.copyFrom}
      onPress={() => navigation.navigate('DatePicker', { copyTo: days.state.getState().date })}
      style={[styles.tool, hasRoom && styles.namedTool]}
    >
      <Icon name="copy-outline" size={18} colour={useTheme().accentText} />
      {hasRoom && (
        <AppText variant="caption" ink="accentText" {...HEADER_TEXT}>
          {DAY.copyFrom}
        </AppText>
      )}
    </Touchable>
  );
});

/** The day's bar, and ways to fill it. While something is held, its note takes their place. */
export function DaySummary() {
  const styles = useStyles();
  const [showsLegend, setShowsLegend] = useState(false);
  // The entry that was saved is painted first, and the sums just after.
  const slots = useDeferredValue(useDay((state) => state.days[state.date]?.slots));
  const days = useMemo(() => [slots ?? {}], [slots]);
  const toggleLegend = useCallback(() => setShowsLegend((shows) => !shows), []);
  const held = useGridStore((grid) => (grid.dragging ? null : grid.held));
  const catchUp = useCatchUp();

  return (
    <>
      {held ? (
        <HoldingNote held={held} />
      ) : (
        <View style={styles.summary}>
          <HoursBar
            days={days}
            aria-expanded={showsLegend}
            onPress={toggleLegend}
            style={styles.bar}
          />
          {catchUp && <CatchUp {...catchUp} />}
          <CopyButton hasRoom={!catchUp} />
        </View>
      )}
      {showsLegend && (
        <View style={styles.legend}>
          <HoursLegend days={days} />
        </View>
      )}
    </>
  );
}
