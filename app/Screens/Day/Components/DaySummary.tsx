import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@Components/AppText';
import { HoursBar } from '@Components/HoursBar';
import { HoursLegend } from '@Components/HoursLegend';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { useDay, useDayStore } from '@Hooks/useDay';
import { useTheme } from '@Hooks/useTheme';
import { useGridStore } from '@Stores/gridStore';
import { useCatchUp } from '../hooks/useCatchUp';
import { HEADER_TEXT, useStyles } from '../styles';
import { HoldingNote } from './HoldingNote';

const CatchUp = memo(function CatchUp(props: NonNullable<ReturnType<typeof useCatchUp>>) {
  const { where, open, dismiss } = props;
  const styles = useStyles();
  return (
    <>
      <Touchable aria-label={`${DAY.catchUp} ${where}`} onPress={open}>
        <AppText variant="caption" ink="accentText" {...HEADER_TEXT}>
          {DAY.catchUp}
        </AppText>
        <AppText variant="small" ink="muted" {...HEADER_TEXT}>
          {where}
        </AppText>
      </Touchable>
      <Touchable aria-label={DAY.dismissCatchUp} onPress={dismiss} style={styles.tool}>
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
  const days = useDeferredValue(
    useDay(useShallow(({ date, days }) => (days[date] ? { [date]: days[date].slots } : {}))),
  );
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
        <ScrollView tabIndex={0} style={styles.legend} contentContainerStyle={styles.legendLines}>
          <HoursLegend days={days} />
        </ScrollView>
      )}
    </>
  );
}
