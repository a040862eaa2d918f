import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Completion } from '@Components/Planning/Completion';
import { PLAN, WEEK } from '@Constants/Wording/planning';
import { isOverdue } from '@Core/cycles';
import type { CyclePlan } from '@Services/planning/cyclePlan';
import type { LastCycle } from '@Services/planning/weekView';
import { useClockStore } from '@Stores/clockStore';
import { useStyles } from '../styles';
import { CheckInButtons } from './CheckInButtons';
import { GoalCard } from './GoalCard';
import { CopyButton } from './StartButtons';

// By default the list would hold a card still as a note appears above it, hiding the note.
const FROM_THE_TOP = { disabled: true };

interface GoalListProps {
  plan: CyclePlan;
  /** The cycle whose goals this one may still start with, while it has none. */
  copyable?: LastCycle;
  notes: ReactNode;
  padding: ViewStyle;
}

export function GoalList({ plan, copyable, notes, padding }: GoalListProps) {
  const styles = useStyles();
  return (
    <FlashList
      data={plan.goals}
      keyExtractor={(goal) => goal.id}
      renderItem={({ item }) => <GoalCard cycle={plan.cycle} goal={item} />}
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View style={styles.summary}>
          {notes}
          <Completion plan={plan} />
          <CheckInButtons plan={plan} />
        </View>
      }
      ListFooterComponent={<AfterGoals plan={plan} copyable={copyable} />}
    />
  );
}

function AfterGoals({
  plan: { cycle, goals },
  copyable,
}: Pick<GoalListProps, 'plan' | 'copyable'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPast = useClockStore(({ today }) => cycle.status === 'closed' || isOverdue(cycle, today));
  const addGoal = cycle.status === 'open' && (
    <Button
      kind={goals.length > 0 || isPast ? 'plain' : 'main'}
      icon="add"
      label={PLAN.Goal.add}
      onPress={() =>
        navigation.navigate('PlanEditor', {
          entity: 'Goal',
          parentId: cycle.id,
          weekStart: cycle.weekStart,
        })
      }
    />
  );
  if (goals.length > 0) return addGoal;
  return (
    <EmptyState icon="flag-outline" {...(isPast ? WEEK.noGoalsSet : WEEK.noGoalsYet)}>
      <View style={styles.choices}>
        {addGoal}
        {!isPast && <CopyButton last={copyable} />}
      </View>
    </EmptyState>
  );
}
