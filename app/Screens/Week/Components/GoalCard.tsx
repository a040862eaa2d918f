import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { SPACE } from '@Constants/Theme';
import { PLAN } from '@Constants/Wording/planning';
import type { PlannedGoal } from '@Core/plan';
import type { Cycle } from '@Core/records';
import { useSegment } from '@Hooks/useSegment';
import { useTheme } from '@Hooks/useTheme';
import { inkOn } from '@Utils/colours';
import { ActionGroup } from './ActionGroup';
import { AddLink } from './AddLink';
import { PlanRow } from './PlanRow';

export function GoalCard({ cycle, goal }: { cycle: Cycle; goal: PlannedGoal }) {
  const navigation = useNavigation();
  const palette = useTheme();
  const segment = useSegment(goal.segmentId);
  const ink = segment ? inkOn(segment.colour) : palette.ink;
  const readOnly = cycle.status === 'closed';
  const details = [segment?.name, goal.target && PLAN.targetLine(goal.target)].filter(Boolean);

  return (
    <Card style={styles.card}>
      <PlanRow
        readOnly={readOnly}
        editLabel={[`${PLAN.Goal.edit} ${goal.title}`, ...details].join(', ')}
        onEdit={() => navigation.navigate('GoalEditor', { cycleId: cycle.id, goal })}
        style={[styles.band, { backgroundColor: segment?.colour ?? palette.field }]}
      >
        <View style={styles.words}>
          <AppText variant="heading" colour={ink}>
            {goal.title}
          </AppText>
          {details.length > 0 && (
            <AppText variant="caption" colour={ink}>
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        {!readOnly && <Icon name="pencil" size={16} colour={ink} />}
      </PlanRow>
      {goal.actions.map((action, index) => (
        <ActionGroup
          key={action.id}
          cycle={cycle}
          goal={goal}
          action={action}
          isLast={readOnly && index === goal.actions.length - 1}
        />
      ))}
      {!readOnly && (
        <AddLink
          entity="Action"
          parentTitle={goal.title}
          onPress={() => navigation.navigate('ActionEditor', { goal })}
          style={styles.add}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: SPACE.m, overflow: 'hidden' },
  band: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.m - 2 },
  words: { flex: 1 },
  add: { justifyContent: 'flex-start', paddingHorizontal: SPACE.m + 1 },
});
