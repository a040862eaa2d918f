import { StyleSheet, View } from 'react-native';
import { WeekdayButton } from '@Components/WeekdayButton';
import { SPACE } from '@Constants/Theme';
import { PLAN } from '@Constants/Wording/planning';
import { weekOf, type CalendarDate } from '@Core/calendar';

interface DayPickerProps {
  weekStart: CalendarDate;
  selected: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** Offers the cycle's seven days and no other. */
export function DayPicker({ weekStart, selected, onPick }: DayPickerProps) {
  return (
    <View role="radiogroup" aria-label={PLAN.date} style={styles.days}>
      {weekOf(weekStart).map((date) => (
        <WeekdayButton
          key={date}
          date={date}
          isSelected={date === selected}
          role="radio"
          aria-checked={date === selected}
          onPress={() => onPick(date)}
        />
      ))}
    </View>
  );
}

// Seven full-size targets need more than a small phone has between its margins.
const styles = StyleSheet.create({
  days: { flexDirection: 'row', marginHorizontal: -(SPACE.s + 2) },
});
