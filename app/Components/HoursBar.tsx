import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@Constants/Theme';
import { DAY } from '@Constants/Wording/day';
import type { DaySlots } from '@Core/day';
import { hoursBySegment } from '@Core/daySummary';
import { HOURS } from '@Core/slots';
import { useSegments } from '@Hooks/usePlatform';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { AppText } from './AppText';
import { Dot } from './Dot';
import { Touchable, type TouchableProps } from './Touchable';

interface DaysProps {
  days: readonly DaySlots[];
}

function useShares(days: readonly DaySlots[]) {
  const palette = useTheme();
  return hoursBySegment(days, useSegments()).map(({ segment, hours }) => ({
    key: segment?.id ?? '',
    name: segment?.name ?? DAY.noSegment,
    colour: segment?.colour ?? palette.neutral,
    hours,
  }));
}

/** The hours logged on some days, by segment. It is full when all of their hours are. */
export const HoursBar = memo(function HoursBar({ days, ...rest }: DaysProps & TouchableProps) {
  const styles = useStyles();
  const shares = useShares(days);
  const logged = shares.reduce((sum, { hours }) => sum + hours, 0);
  const unlogged = days.length * HOURS.length - logged;
  return (
    <Touchable aria-label={DAY.hoursBySegment(logged)} {...rest}>
      <AppText variant="small" ink="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {DAY.hours(logged)}
      </AppText>
      <View style={styles.bar}>
        {shares.map(({ key, colour, hours }) => (
          <View key={key} style={{ flex: hours, backgroundColor: colour }} />
        ))}
        {unlogged > 0 && <View style={{ flex: unlogged }} />}
      </View>
    </Touchable>
  );
});

/** Names the colours of an `HoursBar`. */
export function HoursLegend({ days }: DaysProps) {
  const styles = useStyles();
  const shares = useShares(days);
  return (
    <View style={styles.legend}>
      {shares.map(({ key, name, colour, hours }) => (
        <View key={key} style={styles.share}>
          <Dot colour={colour} />
          <AppText variant="caption" style={styles.name}>
            {name} {DAY.hours(hours)}
          </AppText>
        </View>
      ))}
      {shares.length === 0 && (
        <AppText variant="caption" ink="muted" style={styles.name}>
          {DAY.nothingLogged}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 1,
    marginVertical: 2,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: palette.rule,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m, rowGap: SPACE.xs },
  share: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  name: { flexShrink: 1 },
}));
