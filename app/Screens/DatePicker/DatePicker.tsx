import { useState } from 'react';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@Components/AppText';
import { Backdrop } from '@Components/Backdrop';
import { Blur } from '@Components/Blur';
import { Button } from '@Components/Button';
import { shieldTap } from '@Components/TapShield';
import { DAY } from '@Constants/Wording/day';
import type { CalendarDate } from '@Core/calendar';
import { useDayStore } from '@Hooks/useDay';
import { useDismiss } from '@Hooks/useDismiss';
import { useClockStore } from '@Stores/clockStore';
import { dateLabel } from '@Utils/dateLabels';
import { MonthChoices } from './Components/MonthChoices';
import { MonthGrid } from './Components/MonthGrid';
import { YearChoices } from './Components/YearChoices';
import { useStyles } from './styles';

/** Years, months and days are all on show, so that any date is at most three more taps away. */
export function DatePicker() {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const days = useDayStore();
  const dismiss = useDismiss();
  const today = useClockStore((clock) => clock.today);
  const [selected] = useState(days.state.getState().date);
  const [year, setYear] = useState(selected.slice(0, 4));
  const [month, setMonth] = useState(selected.slice(5, 7));
  const first = `${year}-${month}-01`;

  const pick = (date: CalendarDate, event: GestureResponderEvent) => {
    shieldTap(event);
    void days.show(date);
    dismiss();
  };

  return (
    <Blur style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <Backdrop onPress={dismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-label={DAY.chooseDate}
        onAccessibilityEscape={dismiss}
        style={styles.card}
      >
        <ScrollView>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {dateLabel(first, 'MMMM yyyy')}
            </AppText>
            <Button kind="link" label={DAY.today} onPress={(event) => pick(today, event)} />
          </View>
          <YearChoices year={year} thisYear={today.slice(0, 4)} onPick={setYear} />
          <MonthChoices month={month} onPick={setMonth} />
          <MonthGrid first={first} selected={selected} today={today} onPick={pick} />
        </ScrollView>
      </View>
    </Blur>
  );
}
