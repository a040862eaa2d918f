import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReadFailure } from '@Components/Loaded';
import { SPACE } from '@Constants/Theme';
import { useDay, useDayStore } from '@Hooks/useDay';
import { DaySummary } from './Components/DaySummary';
import { DayTitle } from './Components/DayTitle';
import { DragGhost } from './Components/DragGhost';
import { HourGrid } from './Components/HourGrid';
import { SyncBanner } from './Components/SyncBanner';
import { TaskStrip } from './Components/TaskStrip';
import { WeekdayStrip } from './Components/WeekdayStrip';
import { useDayUpkeep } from './hooks/useDayUpkeep';
import { useDrag } from './hooks/useDrag';
import { useFollowClock } from './hooks/useFollowClock';
import { useStyles } from './styles';

export function Day() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const days = useDayStore();
  const readFailed = useDay((state) => state.readFailed);
  const drag = useDrag();
  useDayUpkeep();
  useFollowClock();

  const retry = () => void days.show(days.state.getState().date);
  return (
    <View style={[styles.fills, { paddingTop: top + SPACE.s }]}>
      <DayTitle />
      <SyncBanner />
      <WeekdayStrip />
      <DaySummary />
      <TaskStrip drag={drag} />
      {readFailed ? <ReadFailure onRetry={retry} /> : <HourGrid drag={drag} />}
      <DragGhost drag={drag} />
    </View>
  );
}
