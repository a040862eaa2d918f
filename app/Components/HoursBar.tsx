import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@Constants/Theme';
import { DAY } from '@Constants/Wording/day';
import type { Hours, SlotsByDate } from '@Core/daySummary';
import { HOURS } from '@Core/slots';
import { useShares } from '@Hooks/useShares';
import { themedStyles } from '@Hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL = { variant: 'small', maxFontSizeMultiplier: 1.3 } as const;

/** Some days' hours by segment: those logged, then as a thin line those planned. */
export const HoursBar = memo(function HoursBar(props: TouchableProps & { days: SlotsByDate }) {
  const { days, ...rest } = props;
  const styles = useStyles();
  const shares = useShares(days);
  const sum = (kind: keyof Hours) => shares.reduce((total, share) => total + share[kind], 0);
  const [logged, planned] = [sum('logged'), sum('planned')];
  const empty = Object.keys(days).length * HOURS.length - logged - planned;
  const parts = (kind: keyof Hours) =>
    shares.map(
      ({ key, colour, [kind]: flex }) =>
        flex > 0 && <View key={key} style={[styles[kind], { flex, backgroundColor: colour }]} />,
    );

  return (
    <Touchable aria-label={DAY.hoursBySegment({ logged, planned })} {...rest}>
      <View style={styles.labels}>
        <AppText {...LABEL}>{DAY.hoursLogged(logged)}</AppText>
        {planned > 0 && (
          <AppText ink="muted" {...LABEL}>
            {DAY.hoursPlanned(planned)}
          </AppText>
        )}
        <Icon name={rest['aria-expanded'] ? 'chevron-up' : 'chevron-down'} size={12} />
      </View>
      <View style={styles.bar}>
        {parts('logged')}
        {parts('planned')}
        {empty > 0 && <View style={{ flex: empty }} />}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  bar: {
    height: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    marginVertical: 2,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: palette.rule,
  },
  logged: { height: 8 },
  planned: { height: 4 },
}));
