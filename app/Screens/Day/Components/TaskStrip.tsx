import { memo, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { DAY } from '@Constants/Wording/day';
import { useDay } from '@Hooks/useDay';
import { useSegment } from '@Hooks/usePlatform';
import type { DayTask } from '@Services/planning/dayTasks';
import { useClockStore } from '@Stores/clockStore';
import { letGo, useGridStore } from '@Stores/gridStore';
import type { GridDrag } from '../GridDrag';
import { dragWith, LONG_PRESS_MS } from '../hooks/useDrag';
import { HEADER_TEXT, useStyles } from '../styles';

// A phone starts to scroll at 8 to 10 points sideways, so the finger's main direction decides.
const PULL = 8;

interface TaskChipProps {
  task: DayTask;
  drag: GridDrag;
  /** What a browser may do with a finger on the chip. */
  touchAction: 'pan-x' | 'none';
}

const TaskChip = memo(function TaskChip({ task, drag, touchAction }: TaskChipProps) {
  const styles = useStyles();
  const isHeld = useGridStore(({ held }) => held?.task?.id === task.id);
  const colour = useSegment(task.segmentId)?.colour;

  const { gesture, pickUp } = useMemo(() => {
    const held = { task, text: task.title, segmentId: task.segmentId };
    const pickUp = () => useGridStore.setState({ held });
    // Pulling down drags at once; sideways scrolls the strip, unless the chip was held first.
    const pans = [
      Gesture.Pan().activeOffsetY(PULL),
      Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS),
    ];
    return {
      pickUp,
      gesture: Gesture.Race(...pans.map((pan) => dragWith(pan, drag, pickUp, held))),
    };
  }, [drag, task]);

  return (
    // The library reads `touchAction` only as it attaches, so a new value needs a new detector.
    <GestureDetector key={touchAction} gesture={gesture} touchAction={touchAction}>
      <View collapsable={false}>
        <Chip
          label={task.title}
          aria-label={task.done ? DAY.doneTask(task.title) : task.title}
          aria-pressed={isHeld}
          accessibilityState={{ selected: isHeld }}
          accessibilityHint={DAY.placeHint}
          colour={isHeld ? undefined : colour}
          icon={isHeld ? 'hand-left-outline' : task.done ? 'checkmark-circle' : undefined}
          selected={isHeld}
          style={styles.taskChip}
          onPress={() => !drag.isBusy && (isHeld ? letGo() : pickUp())}
        />
      </View>
    </GestureDetector>
  );
});

/** Unchanged during a drag, or a sync could take away the chip that carries the gesture. */
function useSteadyTasks(): DayTask[] | undefined {
  const latest = useDay(({ date, days }) => days[date]?.unplacedTasks);
  const isDragging = useGridStore((grid) => grid.dragging);
  const [shown, setShown] = useState(latest);
  if (!isDragging && shown !== latest) setShown(latest);
  return shown;
}

/** The date's tasks that are in no slot yet. Drag one to a slot, or tap it and then the slot. */
export function TaskStrip({ drag }: { drag: GridDrag }) {
  const styles = useStyles();
  const tasks = useSteadyTasks();
  const today = useClockStore((clock) => clock.today);
  const label = useDay(({ date }) => (date === today ? DAY.todaysTasks : DAY.tasks));
  const [width, setWidth] = useState(0);
  const [chipsWidth, setChipsWidth] = useState(0);
  if (!tasks?.length) return null;
  const scrolls = chipsWidth > width + 1;
  return (
    <View role="group" aria-label={label} style={styles.tasks}>
      <AppText variant="small" ink="muted" {...HEADER_TEXT} numberOfLines={2}>
        {label.replace(' ', '\n')}
      </AppText>
      <ScrollView
        horizontal
        scrollEnabled={scrolls}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(contentWidth) => setChipsWidth(contentWidth)}
        style={styles.fills}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.taskChips}
      >
        {/* Keyed by place, so that a change of day keeps each chip and its gestures. */}
        {tasks.map((task, place) => (
          <TaskChip key={place} task={task} drag={drag} touchAction={scrolls ? 'pan-x' : 'none'} />
        ))}
      </ScrollView>
    </View>
  );
}
