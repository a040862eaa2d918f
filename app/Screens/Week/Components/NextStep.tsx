import { useNavigation } from '@react-navigation/native';
import { StartButton } from './StartButton';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { PLAN, WEEK } from '@Constants/Wording/planning';
import type { WeekView } from '@Services/planning/weekView';
import { weekLabel } from '@Utils/weekLabels';

interface NextStepProps {
  view: WeekView;
  onShowCurrent: () => void;
}

/** What follows the goals: the way to add one, or the empty state that fits. */
export function NextStep({ view, onShowCurrent }: NextStepProps) {
  const { plan, startableWeek, currentWeek } = view;
  const navigation = useNavigation();

  if (!plan) {
    return startableWeek ? (
      <EmptyState icon="flag-outline" title={WEEK.noCycle} hint={WEEK.noCycleHint}>
        <StartButton week={startableWeek} onStarted={onShowCurrent} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="hourglass-outline"
        title={WEEK.blocked}
        hint={WEEK.finishFirst(weekLabel(currentWeek))}
      >
        <Button label={WEEK.goToOpen} onPress={onShowCurrent} />
      </EmptyState>
    );
  }

  const hasGoals = plan.goals.length > 0;
  if (plan.cycle.status === 'closed') {
    return hasGoals ? null : (
      <EmptyState
        icon="flag-outline"
        title={WEEK.closedWithoutGoals}
        hint={WEEK.closedWithoutGoalsHint}
      />
    );
  }

  const addGoal = (
    <Button
      kind={hasGoals ? 'plain' : 'main'}
      icon="add"
      label={PLAN.Goal.add}
      onPress={() => navigation.navigate('GoalEditor', { cycleId: plan.cycle.id })}
    />
  );
  return hasGoals ? (
    addGoal
  ) : (
    <EmptyState icon="flag-outline" title={WEEK.noGoals} hint={WEEK.noGoalsHint}>
      {addGoal}
    </EmptyState>
  );
}
