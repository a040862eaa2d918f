import { View } from 'react-native';
import { RADIUS, SPACE } from '@Constants/Theme';
import { WEEK } from '@Constants/Wording/planning';
import { completionPct } from '@Core/cycles';
import { tasksOf } from '@Core/plan';
import { themedStyles } from '@Hooks/useTheme';
import type { CyclePlan } from '@Services/planning/cyclePlan';
import { AppText } from '../AppText';

/** A cycle's completion: live while it is open, and as submitted once reflected on. */
export function Completion({ plan: { cycle, goals, reflection } }: { plan: CyclePlan }) {
  const styles = useStyles();
  const tasks = tasksOf(goals);
  const live = completionPct(tasks);
  const percent = cycle.status === 'closed' && reflection ? reflection.completionPct : live;
  const done = tasks.filter((task) => task.done).length;

  return (
    <View style={styles.completion}>
      <View style={styles.figures}>
        <AppText ink="muted" style={styles.count}>
          {percent === live ? WEEK.tasksDone(done, tasks.length) : WEEK.completionAtClose}
        </AppText>
        <AppText variant="title">{`${percent}%`}</AppText>
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  completion: { gap: SPACE.xs },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.s },
  count: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.field },
  bar: { height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.accentText },
}));
