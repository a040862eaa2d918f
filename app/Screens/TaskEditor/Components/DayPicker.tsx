import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { PLAN } from '@Constants/Wording/planning';
import { weekOf, type CalendarDate } from '@Core/calendar';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { dateLabel } from '@Utils/dateLabels';

interface DayPickerProps {
  weekStart: CalendarDate;
  today: CalendarDate;
  selected: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** Offers the cycle's seven days and no other. */
export function DayPicker({ weekStart, today, selected, onPick }: DayPickerProps) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <View role="radiogroup" aria-label={PLAN.date} style={styles.days}>
      {weekOf(weekStart).map((date) => (
        <Touchable
          key={date}
          role="radio"
          aria-label={dateLabel(date, 'EEEE d MMMM')}
          aria-checked={date === selected}
          onPress={() => onPick(date)}
          style={styles.day}
        >
          <AppText
            variant="small"
            ink={date === today ? 'accentText' : 'muted'}
            maxFontSizeMultiplier={1.5}
          >
            {dateLabel(date, 'EEE')}
          </AppText>
          <View style={[styles.circle, date === selected && styles.selected]}>
            <AppText
              colour={date === selected ? palette.onAccent : undefined}
              maxFontSizeMultiplier={1.5}
            >
              {dateLabel(date, 'd')}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Seven full-size targets need more than a small phone has between its margins.
  days: { flexDirection: 'row', marginHorizontal: -(SPACE.s + 2) },
  day: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.field,
  },
  selected: { backgroundColor: palette.accent },
}));
