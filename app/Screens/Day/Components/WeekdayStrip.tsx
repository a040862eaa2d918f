import { memo, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@Components/IconButton';
import { WeekdayButton } from '@Components/WeekdayButton';
import { TARGET } from '@Constants/Theme';
import { DAY } from '@Constants/Wording/day';
import { mondayOf, shiftDate, weekdayOf, weekOf, type CalendarDate } from '@Core/calendar';
import { useDay, useDayStore } from '@Hooks/useDay';
import { useStyles } from '../styles';

const FITS_WHOLE_WEEK = 390;

const Weekday = memo(function Weekday({ date }: { date: CalendarDate }) {
  const days = useDayStore();
  const isSelected = useDay((state) => state.date === date);
  return (
    <WeekdayButton
      date={date}
      isSelected={isSelected}
      aria-current={isSelected ? 'date' : undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={() => void days.show(date)}
    />
  );
});

export function WeekdayStrip() {
  const styles = useStyles();
  const days = useDayStore();
  const monday = useDay(({ date }) => mondayOf(date));
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const step = (by: number) => void days.show(shiftDate(days.state.getState().date, by));

  // On a narrow phone the week scrolls, rather than shrink its targets.
  useEffect(() => {
    if (width >= FITS_WHOLE_WEEK) return;
    const centre = (date: CalendarDate) => {
      const x = (weekdayOf(date) - 0.5) * TARGET - (width - 2 * TARGET) / 2;
      scroller.current?.scrollTo({ x: Math.max(0, x), animated: false });
    };
    centre(days.state.getState().date);
    return days.state.subscribe(({ date }, before) => date !== before.date && centre(date));
  }, [days, width]);

  return (
    <View style={styles.strip}>
      <IconButton icon="chevron-back" label={DAY.previousDay} onPress={() => step(-1)} />
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.week}
        contentContainerStyle={styles.weekdays}
      >
        {weekOf(monday).map((date, index) => (
          <Weekday key={index} date={date} />
        ))}
      </ScrollView>
      <IconButton icon="chevron-forward" label={DAY.nextDay} onPress={() => step(1)} />
    </View>
  );
}
