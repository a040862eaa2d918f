import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { SPACE } from '@Constants/Theme';
import { DAY } from '@Constants/Wording/day';
import { useDay } from '@Hooks/useDay';
import { themedStyles } from '@Hooks/useTheme';
import { useClockStore } from '@Stores/clockStore';
import { hourLabel } from '@Utils/dateLabels';
import { SlotCell, type PressSlot } from './SlotCell';

interface HourRowProps {
  hour: number;
  labelWidth: number;
  labelScale: number;
  onPress: PressSlot;
}

export const HourRow = memo(function HourRow(props: HourRowProps) {
  const { hour, labelWidth, labelScale, onPress } = props;
  const styles = useStyles();
  const dateIfNow = useClockStore((clock) => (clock.hour === hour ? clock.today : null));
  const isNow = useDay(({ date }) => date === dateIfNow);
  const label = hourLabel(hour);

  return (
    <View style={[styles.row, isNow && styles.now]}>
      {isNow && <View style={styles.nowMark} />}
      <Touchable
        aria-label={isNow ? `${DAY.logHour(label)}, ${DAY.currentHour}` : DAY.logHour(label)}
        onPress={(event) => onPress(event, hour)}
        style={[styles.label, { width: labelWidth }]}
      >
        <AppText
          variant="caption"
          ink={isNow ? 'accentText' : 'muted'}
          maxFontSizeMultiplier={labelScale}
        >
          {label}
        </AppText>
      </Touchable>
      <SlotCell hour={hour} slot="A" onPress={onPress} />
      <View style={styles.divider} />
      <SlotCell hour={hour} slot="B" onPress={onPress} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.s,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  now: { position: 'relative', backgroundColor: palette.accentWash },
  nowMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: palette.accentText,
  },
  label: { alignItems: 'center' },
  divider: {
    width: 1,
    marginHorizontal: 3,
    marginVertical: SPACE.s,
    backgroundColor: palette.rule,
  },
}));
