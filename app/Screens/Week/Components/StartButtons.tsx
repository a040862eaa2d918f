import { View } from 'react-native';
import { Button } from '@Components/Button';
import { shieldTap } from '@Components/TapShield';
import { WEEK } from '@Constants/Wording/planning';
import type { CalendarDate } from '@Core/calendar';
import { useDiary } from '@Hooks/useAccount';
import { removeCopies, startWithLastGoals } from '@Services/planning/copyPlan';
import { startCycle } from '@Services/planning/cycles';
import type { LastCycle } from '@Services/planning/weekView';
import { useClockStore } from '@Stores/clockStore';
import { weekLabel } from '@Utils/dateLabels';
import { showToast, showWriteFailure } from '@Utils/toasts';
import { useStyles } from '../styles';
import { HintedButton } from './HintedButton';

interface StartProps {
  last?: LastCycle;
  onStarted?: () => void;
}

/** The two ways to start a cycle: empty, or with the last one's goals. */
export function StartButtons({ week, last, onStarted }: StartProps & { week: CalendarDate }) {
  const styles = useStyles();
  const diary = useDiary();
  const isAhead = useClockStore(({ today }) => week > today);

  function started() {
    shieldTap();
    onStarted?.();
  }

  return (
    <View style={styles.choices}>
      <Button
        label={isAhead ? WEEK.startNextWeek : WEEK.startThisWeek}
        onPress={() => startCycle(diary).then(started, showWriteFailure)}
      />
      <CopyButton last={last} onStarted={onStarted} />
    </View>
  );
}

export function CopyButton({ last, onStarted }: StartProps) {
  const diary = useDiary();
  if (!last?.goalCount) return null;
  const week = weekLabel(last.weekStart);

  function copied(goalIds: string[]) {
    shieldTap();
    onStarted?.();
    showToast(WEEK.copied(goalIds.length, week), () =>
      removeCopies(diary, goalIds).catch(showWriteFailure),
    );
  }

  return (
    <HintedButton
      kind="plain"
      label={WEEK.startWithLast}
      hint={WEEK.copies(last.goalCount, week)}
      onPress={() => startWithLastGoals(diary).then(copied, showWriteFailure)}
    />
  );
}
