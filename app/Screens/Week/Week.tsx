import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@Components/IconButton';
import { Loaded } from '@Components/Loaded';
import { PageHeader } from '@Components/PageHeader';
import { WeekHours } from '@Components/WeekHours';
import { SPACE, TAB_BAR_CLEARANCE } from '@Constants/Theme';
import { WEEK } from '@Constants/Wording/planning';
import { mondayOf } from '@Core/calendar';
import { useClockStore } from '@Stores/clockStore';
import { relativeWeekLabel, weekLabel } from '@Utils/dateLabels';
import { GoalList } from './Components/GoalList';
import { NoCycle } from './Components/NoCycle';
import { WeekNotes } from './Components/WeekNotes';
import { useWeekView } from './hooks/useWeekView';
import { useStyles } from './styles';

export function Week() {
  const styles = useStyles();
  const today = useClockStore((clock) => clock.today);
  const { bottom } = useSafeAreaInsets();
  const { result, step, showCurrent } = useWeekView(today);
  const padding = { paddingHorizontal: SPACE.l, paddingBottom: bottom + TAB_BAR_CLEARANCE };
  const weekStart = result.data?.weekStart ?? mondayOf(today);

  return (
    <View style={styles.grow}>
      <PageHeader title={weekLabel(weekStart)} caption={relativeWeekLabel(weekStart, today)}>
        <IconButton icon="chevron-back" label={WEEK.previous} onPress={() => step(-1)} />
        <IconButton
          icon="chevron-forward"
          label={WEEK.next}
          onPress={() => step(1)}
          style={styles.lastArrow}
        />
      </PageHeader>
      <Loaded result={result}>
        {(view) => {
          const notes = (
            <>
              <WeekHours weekStart={weekStart} />
              <WeekNotes view={view} today={today} onShowCurrent={showCurrent} />
            </>
          );
          return view.plan ? (
            <GoalList
              key={weekStart}
              plan={view.plan}
              copyable={weekStart === view.currentWeek ? view.last : undefined}
              notes={notes}
              padding={padding}
            />
          ) : (
            <ScrollView contentContainerStyle={[styles.empty, padding]}>
              {notes}
              <NoCycle view={view} today={today} onShowCurrent={showCurrent} />
            </ScrollView>
          );
        }}
      </Loaded>
    </View>
  );
}
