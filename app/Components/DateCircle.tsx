import { View } from 'react-native';
import { RADIUS } from '@Constants/Theme';
import type { CalendarDate } from '@Core/calendar';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { AppText } from './AppText';

interface DateCircleProps {
  date: CalendarDate;
  isSelected: boolean;
  isToday: boolean;
}

/** A day of the month: filled when selected, ringed when it is today. */
export function DateCircle({ date, isSelected, isToday }: DateCircleProps) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
      <AppText colour={isSelected ? palette.onAccent : palette.ink} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(-2))}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1.5, borderColor: palette.accentText },
  selected: { borderWidth: 0, backgroundColor: palette.accent },
}));
