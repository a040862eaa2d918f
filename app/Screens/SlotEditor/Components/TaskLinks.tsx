import { View } from 'react-native';
import { Caption } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { EDITOR } from '@Constants/Wording/editor';
import { useDiary } from '@Hooks/useAccount';
import { useDay } from '@Hooks/useDay';
import { useEditorStore } from '@Hooks/useEditor';
import { useSegment } from '@Hooks/usePlatform';
import type { DayTask } from '@Services/planning/dayTasks';
import { setTaskDone } from '@Services/planning/tasks';
import { writeFailureMessage } from '@Utils/failures';
import { useSheet } from '../hooks/useSheet';
import { useStyles } from '../styles';

function LinkChip({ task, ...rest }: { task: DayTask; selected: boolean; onPress: () => void }) {
  return (
    <Chip
      role="checkbox"
      label={task.title}
      aria-label={EDITOR.linkTo(task.title)}
      icon="link-outline"
      colour={useSegment(task.segmentId)?.colour}
      style={useStyles().taskChip}
      {...rest}
    />
  );
}

interface TaskLinksProps {
  /** Lists all the day's tasks, not just the linked one. */
  choosing: boolean;
  onChosen: () => void;
}

/** The entry's task link, and the tick that marks that task done. */
export function TaskLinks({ choosing, onChosen }: TaskLinksProps) {
  const diary = useDiary();
  const { send, complain } = useEditorStore();
  const date = useSheet(({ at }) => at.date);
  const taskId = useSheet(({ edit }) => edit.taskId);
  const tasks = useDay(({ days }) => days[date]?.tasks) ?? [];
  const linked = tasks.find(({ id }) => id === taskId);

  return (
    <View style={useStyles().suggestions}>
      {linked && (
        <Chip
          role="checkbox"
          label={EDITOR.done}
          icon={linked.done ? 'checkmark-circle' : 'ellipse-outline'}
          selected={linked.done}
          disabled={linked.readOnly}
          onPress={() =>
            setTaskDone(diary, linked.id, !linked.done).catch((error) =>
              complain(writeFailureMessage(error)),
            )
          }
        />
      )}
      {tasks
        .filter((task) => choosing || task === linked)
        .map((task) => (
          <LinkChip
            key={task.id}
            task={task}
            selected={task === linked}
            onPress={() => {
              send({ type: 'toggleTask', task });
              onChosen();
            }}
          />
        ))}
      {choosing && tasks.length === 0 && <Caption>{EDITOR.noTasks}</Caption>}
    </View>
  );
}
