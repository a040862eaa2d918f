import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckInButtons } from './Components/CheckInButtons';
import { GoalCard } from './Components/GoalCard';
import { NextStep } from './Components/NextStep';
import { WeekNotes } from './Components/WeekNotes';
import { useWeekView } from './hooks/useWeekView';
import { IconButton } from '@Components/IconButton';
import { Loaded } from '@Components/Loaded';
import { PageHeader } from '@Components/PageHeader';
import { Completion } from '@Components/Planning/Completion';
import { SPACE, TAB_BAR_CLEARANCE } from '@Constants/Theme';
import { WEEK } from '@Constants/Wording/planning';
import { mondayOf } from '@Core/calendar';
import { useClockStore } from '@Stores/clockStore';
import { relativeWeekLabel, weekLabel } from '@Utils/weekLabels';

// By default the list would hold a card still as a note appears above it, hiding the note.
const FROM_THE_TOP = { disabled: true };

export function Week() {
  const today = useClockStore((clock) => clock.today);
  const { bottom } = useSafeAreaInsets();
  const { result, showWeek } = useWeekView(today);
  const showCurrent = () => showWeek(undefined);
  const { weekStart = mondayOf(today), previousWeek, nextWeek, plan } = result.data ?? {};

  return (
    <View style={styles.screen}>
      <PageHeader title={weekLabel(weekStart)} caption={relativeWeekLabel(weekStart, today)}>
        <IconButton
          icon="chevron-back"
          label={WEEK.previous}
          disabled={!previousWeek}
          onPress={() => showWeek(previousWeek)}
        />
        <IconButton
          icon="chevron-forward"
          label={WEEK.next}
          disabled={!nextWeek}
          onPress={() => showWeek(nextWeek)}
          style={styles.lastArrow}
        />
      </PageHeader>
      <Loaded result={result}>
        {(view) => (
          <FlashList
            key={weekStart}
            data={plan?.goals}
            keyExtractor={(goal) => goal.id}
            renderItem={({ item }) => (plan ? <GoalCard cycle={plan.cycle} goal={item} /> : null)}
            maintainVisibleContentPosition={FROM_THE_TOP}
            contentContainerStyle={{
              paddingHorizontal: SPACE.l,
              paddingBottom: bottom + TAB_BAR_CLEARANCE,
            }}
            ListHeaderComponent={
              <View style={styles.summary}>
                <WeekNotes view={view} today={today} onShowCurrent={showCurrent} />
                {plan && <Completion plan={plan} />}
                {plan && <CheckInButtons plan={plan} />}
              </View>
            }
            ListFooterComponent={<NextStep view={view} onShowCurrent={showCurrent} />}
          />
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  lastArrow: { marginRight: -SPACE.m },
  summary: { gap: SPACE.m, paddingBottom: SPACE.l },
});
