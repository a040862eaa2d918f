import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

/** The header leaves the screen to the grid, so its text grows less than the entries' does. */
export const HEADER_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

export const useStyles = themedStyles((palette) => ({
  screen: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
  },
  title: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinks: { flexShrink: 1 },

  strip: { flexDirection: 'row', alignItems: 'center', marginTop: SPACE.xs },
  // Nine targets of 44 need 396 points, so the week overlaps the arrows' edges to fit in 390.
  week: { marginHorizontal: -3 },
  weekdays: { flexGrow: 1 },

  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.l },
  barTarget: { flex: 1 },
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: palette.field,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.m,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  nowButton: { marginRight: -SPACE.m, marginLeft: -SPACE.s },

  tasks: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    marginBottom: SPACE.xs,
  },
  tasksLabel: { maxWidth: 60 },
  taskChips: { gap: 6, paddingLeft: SPACE.xs, paddingRight: SPACE.l },
  taskChip: { maxWidth: 220 },
  holding: {
    position: 'absolute',
    left: SPACE.s,
    right: SPACE.s,
    minHeight: TARGET + SPACE.m,
    justifyContent: 'center',
    backgroundColor: palette.page,
  },

  grid: { flex: 1, borderTopWidth: 1, borderColor: palette.rule, userSelect: 'none' },
  unseen: { opacity: 0 },
  ghost: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  ghostCard: {
    width: 150,
    marginLeft: -75,
    marginTop: -64,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 12px ${palette.scrim}`,
  },
}));
