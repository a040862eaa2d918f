import { StyleSheet } from 'react-native';
import type { CalendarDate } from '@Core/calendar';
import { useClockStore } from '@Stores/clockStore';
import { dateLabel } from '@Utils/dateLabels';
import { AppText } from './AppText';
import { DateCircle } from './DateCircle';
import { Touchable, type TouchableProps } from './Touchable';

interface WeekdayButtonProps extends TouchableProps {
  date: CalendarDate;
  isSelected: boolean;
}

/** One of a week's seven days in a row. */
export function WeekdayButton({ date, isSelected, ...rest }: WeekdayButtonProps) {
  const isToday = useClockStore(({ today }) => today === date);
  return (
    <Touchable aria-label={dateLabel(date, 'EEEE d MMMM')} style={styles.weekday} {...rest}>
      <AppText variant="small" ink="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {dateLabel(date, 'EEE')}
      </AppText>
      <DateCircle date={date} isSelected={isSelected} isToday={isToday} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ weekday: { flex: 1, alignItems: 'center', gap: 2 } });
