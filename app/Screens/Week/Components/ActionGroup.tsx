import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { PLAN } from '@Constants/Wording/planning';
import type { PlannedAction } from '@Core/plan';
import type { Cycle } from '@Core/records';
import { useStyles } from '../styles';
import { AddLink, PlanRow } from './PlanRow';
import { TaskRow } from './TaskRow';

interface ActionGroupProps {
  cycle: Cycle;
  action: PlannedAction;
  /** Nothing follows it in the card, so it needs no rule. */
  isLast: boolean;
}

export function ActionGroup({ cycle: { status, weekStart }, action, isLast }: ActionGroupProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const readOnly = status === 'closed';
  const openTask = (id?: string) =>
    navigation.navigate('PlanEditor', { entity: 'DailyTask', id, parentId: action.id, weekStart });

  return (
    <View style={!isLast && styles.ruled}>
      <View style={styles.action}>
        <PlanRow
          readOnly={readOnly}
          editLabel={`${PLAN.Action.edit} ${action.title}`}
          onEdit={() =>
            navigation.navigate('PlanEditor', {
              entity: 'Action',
              id: action.id,
              parentId: action.goalId,
              weekStart,
            })
          }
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
            onPress={() => openTask()}
            style={styles.addTask}
          />
        )}
      </View>
      {action.tasks.map((task) => (
        <TaskRow key={task.id} task={task} readOnly={readOnly} onEdit={() => openTask(task.id)} />
      ))}
    </View>
  );
}
