import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { DateButton } from '@Components/DateButton';
import { shiftDate, weekOf, type CalendarDate } from '@Core/calendar';
import { useWrittenDates } from '@Hooks/useDiaryQuery';
import { dateLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';

// Always six, the most that a month spans, so that the card keeps its height.
const WEEKS = [0, 1, 2, 3, 4, 5];

interface MonthGridProps {
  first: CalendarDate;
  selected: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

export function MonthGrid({ first, selected, onPick }: MonthGridProps) {
  const styles = useStyles();
  const written = useWrittenDates(first, 31);
  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {weekOf(first).map((date) => (
          <AppText
            key={date}
            variant="small"
            ink="muted"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {dateLabel(date, 'EEE')}
          </AppText>
        ))}
      </View>
      {WEEKS.map((week) => (
        <View key={week} style={styles.week}>
          {weekOf(shiftDate(first, 7 * week)).map((date) =>
            date.slice(0, 7) === first.slice(0, 7) ? (
              <DateButton
                key={date}
                date={date}
                hasEntries={written.includes(date)}
                isSelected={date === selected}
                aria-label={dateLabel(date, 'EEEE d MMMM yyyy')}
                onPress={() => onPick(date)}
                style={styles.day}
              />
            ) : (
              <View key={date} style={styles.otherMonth} />
            ),
          )}
        </View>
      ))}
    </>
  );
}
