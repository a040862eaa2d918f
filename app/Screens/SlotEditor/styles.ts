import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { withAlpha } from '@Utils/colours';

/** The field's border, and the space between that and its lines. */
export const FIELD_EDGE = { border: 2, inset: 10 };

/** With this `flexShrink`, a part gives up all its spare room before its neighbour gives any. */
const SHRINKS_FIRST = 10_000;

const CHIP_GAP = 6;

export const useStyles = themedStyles((palette) => ({
  fills: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  chosen: { backgroundColor: palette.accent },

  preceding: { flexShrink: SHRINKS_FIRST, justifyContent: 'flex-end', overflow: 'hidden' },
  earlierHour: { height: TARGET, flexDirection: 'row', alignItems: 'center', gap: CHIP_GAP },
  figures: { fontVariant: ['tabular-nums'], marginHorizontal: SPACE.xs },
  earlierSlot: { flex: 1, paddingVertical: SPACE.xs },
  earlierEntry: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.button,
  },
  vacant: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.neutral },

  when: { marginLeft: SPACE.xs, marginRight: 'auto' },
  wraps: { flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
  ownRow: { width: '90%' },
  redo: { minWidth: TARGET, alignItems: 'center' },
  undo: { flex: 1, maxWidth: 2 * TARGET, alignItems: 'flex-end', paddingRight: SPACE.xs },
  slotSwitch: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: palette.field },
  slotChoice: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: palette.field,
  },

  until: { flexShrink: 0, marginHorizontal: SPACE.xs },
  ends: { flex: 1, marginRight: -SPACE.m },
  choice: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  blockSwitch: {
    gap: SPACE.xs,
    paddingHorizontal: CHIP_GAP,
    borderWidth: 1.5,
    borderColor: palette.accentText,
  },
  passed: { marginHorizontal: 1, backgroundColor: withAlpha(palette.accent, 0.16) },
  taken: {
    position: 'absolute',
    top: 3,
    left: SPACE.xs,
    right: SPACE.xs,
    height: 3,
    borderRadius: 2,
  },

  body: { flexShrink: 1 },
  note: {
    zIndex: 2,
    alignItems: 'flex-start',
    marginTop: -6,
    marginBottom: -8,
    paddingHorizontal: SPACE.s,
    pointerEvents: 'none',
  },
  labels: {
    position: 'absolute',
    left: CHIP_GAP,
    right: CHIP_GAP,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  edgeText: {
    flexShrink: 1,
    paddingHorizontal: CHIP_GAP,
    borderRadius: SPACE.s,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
  counter: { flexShrink: 0, marginLeft: 'auto' },
  field: {
    zIndex: 1,
    flexShrink: 1,
    flexDirection: 'row',
    borderWidth: FIELD_EDGE.border,
    borderRadius: RADIUS.card,
    borderColor: palette.accentText,
    backgroundColor: palette.field,
    paddingLeft: SPACE.m,
  },
  // The inset is a clear border, since lines that scroll would show in padding, sliced.
  input: {
    flexShrink: 1,
    minHeight: 0,
    paddingVertical: 0,
    paddingTop: 0,
    paddingHorizontal: 0,
    borderWidth: 0,
    borderTopWidth: FIELD_EDGE.inset,
    borderBottomWidth: FIELD_EDGE.inset,
    borderColor: 'transparent',
    borderRadius: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: 'transparent',
  },
  // No `pointerEvents`: iOS would take the keyboard from it before the next input has it.
  leftInput: { position: 'absolute', left: 0, right: 0, maxHeight: TARGET, opacity: 0 },
  replace: { paddingHorizontal: SPACE.m },

  options: { flexShrink: SHRINKS_FIRST, minHeight: TARGET - SPACE.s, marginHorizontal: -SPACE.m },
  scrolled: { paddingHorizontal: SPACE.m },
  more: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    borderBottomWidth: SPACE.xs,
    borderColor: palette.page,
    pointerEvents: 'none',
  },
  moreArrow: {
    marginBottom: -2,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderColor: palette.neutral,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.page,
  },
  notes: { gap: SPACE.xs, paddingTop: SPACE.m },
  chipRow: { justifyContent: 'center', marginHorizontal: -SPACE.m },
  chips: { alignItems: 'flex-end', paddingHorizontal: SPACE.m },
  suggestions: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: CHIP_GAP },
  untouchable: { pointerEvents: 'none' },
  hint: { marginHorizontal: SPACE.l },
  taskChip: { maxWidth: 190 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tool: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  half: { width: '50%' },

  footer: { flex: 1, flexDirection: 'row', gap: SPACE.s },
  button: { minHeight: TARGET, paddingHorizontal: SPACE.xs, paddingVertical: 0 },
  save: { flex: 3 },
  next: { flex: 5 },
}));
