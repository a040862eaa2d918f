import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { withAlpha } from '@Utils/colours';
import { MARK_SIZE, SLOT_GAP, SLOT_PADDING } from './slotWidths';

/** The header leaves the screen to the grid, so its text grows less than the entries' does. */
export const MOST_HEADER_SCALE = 1.3;
export const HEADER_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: MOST_HEADER_SCALE } as const;

/** Nine targets of 44 need 396 points, so the week overlaps the arrows' edges to fit in 390. */
export const WEEK_OVERLAP = 3;
export const GHOST_WIDTH = 150;

const RULE = 1;
const CELL = { height: 46, margin: 3, padding: 5, radius: RADIUS.card - 3 };

export const useStyles = themedStyles((palette) => ({
  fills: { flex: 1 },
  shrinks: { flexShrink: 1 },
  wholeLine: { width: '100%' },

  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACE.l,
  },
  textButton: { paddingLeft: SPACE.m },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  badge: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.field,
  },
  banner: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },

  strip: { flexDirection: 'row', alignItems: 'center', marginTop: 2 },
  week: { flex: 1, flexDirection: 'row', marginHorizontal: -WEEK_OVERLAP },

  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: SPACE.xs,
    paddingLeft: SPACE.l,
  },
  bar: { flex: 1, minWidth: 100, marginRight: SPACE.m },
  // A long legend scrolls, so that some of the grid stays in view.
  legend: { flexGrow: 0, maxHeight: '36%' },
  legendLines: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.xs },
  tool: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  namedTool: { flexShrink: 1, paddingLeft: SPACE.xs, paddingRight: SPACE.l },
  holding: {
    minHeight: TARGET,
    marginTop: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    backgroundColor: palette.accentWash,
  },

  tasks: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.l,
    marginBottom: SPACE.xs,
  },
  taskChip: { maxWidth: 220 },
  taskChips: { gap: 6, paddingRight: SPACE.l },

  grid: { flex: 1, borderTopWidth: RULE, borderColor: palette.rule, userSelect: 'none' },
  row: {
    flexDirection: 'row',
    paddingRight: SPACE.s,
    borderBottomWidth: RULE,
    borderColor: palette.rule,
    minHeight: CELL.height + 2 * CELL.margin + RULE,
  },
  now: { backgroundColor: palette.accentWash },
  nowMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: palette.accentText,
  },
  hourLabel: { alignItems: 'center', justifyContent: 'flex-start', paddingTop: SPACE.l + 1 },
  slotGap: { width: RULE, marginHorizontal: (SLOT_GAP - RULE) / 2, marginVertical: SPACE.m },
  divider: { backgroundColor: palette.rule },

  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    marginVertical: CELL.margin,
    paddingVertical: CELL.padding,
    paddingHorizontal: SLOT_PADDING,
    borderRadius: CELL.radius,
  },
  // Each hour draws its own part of a block within its own row, where Android delivers touches.
  joinsAbove: {
    marginTop: 0,
    paddingTop: CELL.padding + CELL.margin,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinsBelow: {
    marginBottom: -RULE,
    paddingBottom: CELL.padding + CELL.margin + RULE,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  reminder: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  reminderText: { position: 'absolute', left: 0, right: 0 },
  hintEdge: {
    position: 'absolute',
    inset: 0,
    borderRadius: CELL.radius,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.neutral,
  },
  marks: { maxHeight: 2 * MARK_SIZE + SPACE.xs, flexWrap: 'wrap' },
  open: { borderWidth: 1.5, borderColor: withAlpha(palette.accentText, 0.35) },
  outlined: {
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: palette.accentText,
    outlineOffset: -2,
  },

  ghost: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  ghostCard: {
    width: GHOST_WIDTH,
    marginTop: -80,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 12px ${palette.scrim}`,
  },
}));
