import { View, type GestureResponderEvent } from 'react-native';
import { AppText } from '@Components/AppText';
import { DateCircle } from '@Components/DateCircle';
import { Touchable } from '@Components/Touchable';
import { shiftDate, weekOf, type CalendarDate } from '@Core/calendar';
import { dateLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';

// Always six, the most that a month spans, so that the card keeps its height.
const WEEKS = [0, 1, 2, 3, 4, 5];

interface MonthGridProps {
  first: CalendarDate;
  selected: CalendarDate;
  today: CalendarDate;
  onPick: (date: CalendarDate, event: GestureResponderEvent) => void;
}

export function MonthGrid({ first, selected, today, onPick }: MonthGridProps) {
  const styles = useStyles();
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
              <Touchable
                key={date}
                aria-label={dateLabel(date, 'EEEE d MMMM yyyy')}
                onPress={(event) => onPick(date, event)}
                style={styles.day}
              >
                <DateCircle date={date} isSelected={date === selected} isToday={date === today} />
              </Touchable>
            ) : (
              <View key={date} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </>
  );
}
