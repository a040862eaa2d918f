import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { DAY } from '@Constants/Wording/day';
import type { CalendarDate } from '@Core/calendar';
import { useDayStore } from '@Hooks/useDay';
import { useClockStore } from '@Stores/clockStore';
import { dateLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';
import { MonthChoices } from './MonthChoices';
import { MonthGrid } from './MonthGrid';
import { YearChoices } from './YearChoices';

interface CalendarProps {
  onPick: (date: CalendarDate) => void;
  onToday: () => void;
}

/** Years, months and days are all on show, so that any date is at most three taps away. */
export function Calendar({ onPick, onToday }: CalendarProps) {
  const styles = useStyles();
  const today = useClockStore((clock) => clock.today);
  const [selected] = useState(useDayStore().state.getState().date);
  const [year, setYear] = useState(selected.slice(0, 4));
  const [month, setMonth] = useState(selected.slice(5, 7));
  const first = `${year}-${month}-01`;

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.fills}>
          {dateLabel(first, 'MMMM yyyy')}
        </AppText>
        <Button kind="link" label={DAY.today} onPress={onToday} />
      </View>
      <YearChoices year={year} thisYear={today.slice(0, 4)} onPick={setYear} />
      <MonthChoices month={month} onPick={setMonth} />
      <MonthGrid first={first} selected={selected} onPick={onPick} />
    </ScrollView>
  );
}
