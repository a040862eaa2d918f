import { SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const useStyles = themedStyles((palette) => ({
  grow: { flex: 1 },
  lastArrow: { marginRight: -SPACE.m },
  empty: { flexGrow: 1, gap: SPACE.m },
  summary: { gap: SPACE.m, paddingBottom: SPACE.l },
  pair: { flexDirection: 'row', gap: SPACE.s },
  choices: { gap: SPACE.s },
  hinted: { gap: SPACE.xs },
  hint: { textAlign: 'center' },
  card: { gap: 0, padding: 0, marginBottom: SPACE.m, overflow: 'hidden' },
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  band: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.m - 2 },
  ruled: { borderBottomWidth: 1, borderColor: palette.rule },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.m },
  addAction: { justifyContent: 'flex-start', paddingHorizontal: SPACE.m + 1 },
  addTask: { maxWidth: '45%', gap: SPACE.xs },
  task: { flexDirection: 'row', paddingRight: SPACE.m },
  tick: { alignItems: 'center' },
  done: { textDecorationLine: 'line-through' },
}));
