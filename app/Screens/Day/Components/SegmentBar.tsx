import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Dot } from '@Components/Dot';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { countBySegment } from '@Core/daySummary';
import { HOURS } from '@Core/slots';
import { useDay } from '@Hooks/useDay';
import { useSegments } from '@Hooks/useSegments';
import { useTheme } from '@Hooks/useTheme';
import { useStyles } from '../styles';

function useShares() {
  const palette = useTheme();
  const slots = useDay(({ date, days }) => days[date]?.slots);
  return countBySegment(slots ?? {}, useSegments()).map(({ segment, count }) => ({
    key: segment?.id ?? '',
    name: segment?.name ?? DAY.noSegment,
    colour: segment?.colour ?? palette.neutral,
    count,
  }));
}

export function SegmentBar({ expanded, onPress }: { expanded: boolean; onPress: () => void }) {
  const styles = useStyles();
  const shares = useShares();
  const unfilled = HOURS.length - shares.reduce((sum, { count }) => sum + count, 0);
  return (
    <Touchable
      aria-label={DAY.slotsBySegment}
      aria-expanded={expanded}
      onPress={onPress}
      style={styles.barTarget}
    >
      <View style={styles.bar}>
        {shares.map(({ key, colour, count }) => (
          <View key={key} style={{ flex: count, backgroundColor: colour }} />
        ))}
        {unfilled > 0 && <View style={{ flex: unfilled }} />}
      </View>
    </Touchable>
  );
}

export function SegmentLegend() {
  const styles = useStyles();
  const shares = useShares();
  return (
    <View style={styles.legend}>
      {shares.map(({ key, name, colour, count }) => (
        <View key={key} style={styles.legendItem}>
          <Dot colour={colour} />
          <AppText variant="caption" style={styles.shrinks}>
            {name} {count}
          </AppText>
        </View>
      ))}
      {shares.length === 0 && (
        <AppText variant="caption" ink="muted">
          {DAY.nothingLogged}
        </AppText>
      )}
    </View>
  );
}
