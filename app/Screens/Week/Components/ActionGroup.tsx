import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { SPACE } from '@Constants/Theme';
import { PLAN } from '@Constants/Wording/planning';
import type { PlannedAction } from '@Core/plan';
import type { Cycle, Goal } from '@Core/records';
import { themedStyles } from '@Hooks/useTheme';
import { AddLink } from './AddLink';
import { PlanRow } from './PlanRow';
import { TaskRow } from './TaskRow';

interface ActionGroupProps {
  cycle: Cycle;
  goal: Goal;
  action: PlannedAction;
  /** Nothing follows it in the card, so it needs no rule. */
  isLast: boolean;
}

export function ActionGroup({
  cycle: { status, weekStart },
  goal,
  action,
  isLast,
}: ActionGroupProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const readOnly = status === 'closed';

  return (
    <View style={!isLast && styles.ruled}>
      <View style={styles.head}>
        <PlanRow
          readOnly={readOnly}
          editLabel={`${PLAN.Action.edit} ${action.title}`}
          onEdit={() => navigation.navigate('ActionEditor', { goal, action })}
          style={styles.grow}
        >
          <AppText ink="muted" style={styles.grow}>
            {action.title}
          </AppText>
        </PlanRow>
        {!readOnly && (
          <AddLink
            entity="DailyTask"
            parentTitle={action.title}
            onPress={() => navigation.navigate('TaskEditor', { weekStart, action })}
            style={styles.add}
          />
        )}
      </View>
      {action.tasks.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          readOnly={readOnly}
          onEdit={() => navigation.navigate('TaskEditor', { weekStart, action, task })}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ruled: { borderBottomWidth: 1, borderColor: palette.rule },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.m },
  grow: { flex: 1 },
  add: { maxWidth: '45%', gap: SPACE.xs },
}));
