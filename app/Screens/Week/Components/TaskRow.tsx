import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { PLAN } from '@Constants/Wording/planning';
import type { DailyTask } from '@Core/records';
import { useDiary } from '@Hooks/useAccount';
import { useTheme } from '@Hooks/useTheme';
import { setTaskDone } from '@Services/planning/tasks';
import { useClockStore } from '@Stores/clockStore';
import { dateLabel } from '@Utils/dateLabels';
import { showWriteFailure } from '@Utils/toasts';
import { useStyles } from '../styles';
import { PlanRow } from './PlanRow';

interface TaskRowProps {
  task: DailyTask;
  readOnly: boolean;
  onEdit: () => void;
}

export function TaskRow({ task: { id, title, date, done }, readOnly, onEdit }: TaskRowProps) {
  const styles = useStyles();
  const diary = useDiary();
  const palette = useTheme();
  const isToday = useClockStore(({ today }) => today === date);
  const day = dateLabel(date, 'EEE d');

  return (
    <View style={styles.task}>
      <Touchable
        role="checkbox"
        aria-label={`${title}, ${day}`}
        aria-checked={done}
        disabled={readOnly}
        onPress={() => setTaskDone(diary, id, !done).catch(showWriteFailure)}
        style={styles.tick}
      >
        <Icon
          name={done ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          colour={readOnly ? palette.ink : done ? palette.accentText : palette.muted}
        />
      </Touchable>
      <PlanRow
        readOnly={readOnly}
        editLabel={`${PLAN.DailyTask.edit} ${title}, ${day}`}
        onEdit={onEdit}
        style={styles.grow}
      >
        <AppText ink={done ? 'muted' : 'ink'} style={[styles.grow, done && styles.done]}>
          {title}
        </AppText>
        <AppText variant="caption" ink={isToday ? 'accentText' : 'muted'}>
          {day}
        </AppText>
      </PlanRow>
    </View>
  );
}
