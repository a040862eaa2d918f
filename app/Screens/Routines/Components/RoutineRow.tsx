import { View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { ROUTINES } from '@Constants/Wording/routines';
import type { RoutineClash, RoutineFields } from '@Core/routines';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import { inkOn } from '@Utils/colours';
import { hourLabel } from '@Utils/dateLabels';
import { weekdaysLabel, weeklyHoursLabel } from '@Utils/weekdayLabels';
import { useStyles } from '../styles';

interface RoutineRowProps {
  routine: RoutineFields;
  clashes: RoutineClash[];
  onPress: () => void;
}

export function RoutineRow({ routine, clashes, onPress }: RoutineRowProps) {
  const styles = useStyles();
  const palette = useTheme();
  const segment = useSegment(routine.segmentId);
  const fill = (routine.active ? segment?.colour : undefined) ?? palette.page;
  const hour = hourLabel(routine.hour);
  const slot = ROUTINES.slotName(routine.slot);
  const details = [
    routine.hours > 1 && ROUTINES.until(hourLabel(routine.hour + routine.hours)),
    !routine.active && ROUTINES.paused,
    weekdaysLabel(routine.weekdays),
    segment?.name,
  ];
  const lost = clashes.filter(({ otherWins }) => otherWins).map(weeklyHoursLabel);
  const warning = lost.length > 0 && ROUTINES.givesWay(lost.join(', '));

  return (
    <Touchable
      aria-label={[routine.text, hour, slot, ...details, warning].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.time, { backgroundColor: fill }]}>
        <AppText colour={inkOn(fill)}>{hour}</AppText>
        <AppText variant="small" colour={inkOn(fill)}>
          {slot}
        </AppText>
      </View>
      <View style={styles.words}>
        <AppText numberOfLines={2}>{routine.text}</AppText>
        <Caption numberOfLines={2}>{details.filter(Boolean).join(' · ')}</Caption>
        {warning && (
          <AppText variant="caption" ink="danger">
            {warning}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" colour={palette.muted} />
    </Touchable>
  );
}
