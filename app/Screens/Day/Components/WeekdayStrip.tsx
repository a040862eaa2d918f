import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WeekdayButton } from '@Components/DateButton';
import { IconButton } from '@Components/IconButton';
import { TARGET } from '@Constants/Theme';
import { DAY } from '@Constants/Wording/day';
import { mondayOf, shiftDate, weekdayOf, weekOf, type CalendarDate } from '@Core/calendar';
import { useDay, useDayStore } from '@Hooks/useDay';
import { useWrittenDates } from '@Hooks/useDiaryQuery';
import { useStyles, WEEK_OVERLAP } from '../styles';

const Weekday = memo(function Weekday(props: { date: CalendarDate; hasEntries: boolean }) {
  const { date } = props;
  const days = useDayStore();
  const isSelected = useDay((state) => state.date === date);
  return (
    <WeekdayButton
      {...props}
      isSelected={isSelected}
      aria-current={isSelected ? 'date' : undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={() => void days.show(date)}
    />
  );
});

/** The week of the date on show. A narrow phone has as many whole days as fit, around that date. */
function Weekdays() {
  const styles = useStyles();
  const room = useWindowDimensions().width - 2 * (TARGET - WEEK_OVERLAP);
  const count = Math.min(7, Math.floor(room / TARGET));
  const monday = useDay(({ date }) => mondayOf(date));
  const skipped = useDay(({ date }) =>
    Math.max(0, Math.min(weekdayOf(date) - 1 - Math.floor(count / 2), 7 - count)),
  );
  const written = useWrittenDates(monday, 7);
  return (
    <View style={styles.week}>
      {weekOf(monday)
        .slice(skipped, skipped + count)
        .map((date, place) => (
          <Weekday key={place} date={date} hasEntries={written.includes(date)} />
        ))}
    </View>
  );
}

export function WeekdayStrip() {
  const days = useDayStore();
  const step = (by: number) => void days.show(shiftDate(days.state.getState().date, by));
  return (
    <View style={useStyles().strip}>
      <IconButton icon="chevron-back" label={DAY.previousDay} onPress={() => step(-1)} />
      <Weekdays />
      <IconButton icon="chevron-forward" label={DAY.nextDay} onPress={() => step(1)} />
    </View>
  );
}
