import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { PLAN } from '@Constants/Wording/planning';
import type { PlannedGoal } from '@Core/plan';
import type { Cycle } from '@Core/records';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import { inkOn } from '@Utils/colours';
import { useStyles } from '../styles';
import { ActionGroup } from './ActionGroup';
import { AddLink, PlanRow } from './PlanRow';

export function GoalCard({ cycle, goal }: { cycle: Cycle; goal: PlannedGoal }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const palette = useTheme();
  const segment = useSegment(goal.segmentId);
  const ink = segment ? inkOn(segment.colour) : palette.ink;
  const { weekStart, status } = cycle;
  const readOnly = status === 'closed';
  const details = [segment?.name, goal.target && PLAN.targetLine(goal.target)].filter(Boolean);

  return (
    <Card style={styles.card}>
      <PlanRow
        readOnly={readOnly}
        editLabel={[`${PLAN.Goal.edit} ${goal.title}`, ...details].join(', ')}
        onEdit={() =>
          navigation.navigate('PlanEditor', {
            entity: 'Goal',
            id: goal.id,
            parentId: cycle.id,
            weekStart,
          })
        }
        style={[styles.band, { backgroundColor: segment?.colour ?? palette.field }]}
      >
        <View style={styles.grow}>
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
          action={action}
          isLast={readOnly && index === goal.actions.length - 1}
        />
      ))}
      {!readOnly && (
        <AddLink
          entity="Action"
          parentTitle={goal.title}
          onPress={() =>
            navigation.navigate('PlanEditor', { entity: 'Action', parentId: goal.id, weekStart })
          }
          style={styles.addAction}
        />
      )}
    </Card>
  );
}
