import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { withAlpha } from '@Utils/colours';

/** The header and the buttons stay on screen above the keyboard, so their text grows less. */
export const PINNED_TEXT_SCALE = 1.4;

export const PINNED_LINE = { numberOfLines: 1, maxFontSizeMultiplier: PINNED_TEXT_SCALE };

export const HOUR_WIDTH = TARGET + 2;

const CHIP_GAP = 6;
const SEAM = 2;

const FIELD_BORDER = 2;
/** The space above and below the field's lines. */
export const FIELD_INSET = 10;

export const useStyles = themedStyles((palette) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  when: { flexGrow: 1, flexShrink: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -SPACE.s,
  },
  until: {
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: palette.page,
    backgroundColor: palette.field,
  },
  chosen: { backgroundColor: palette.accent },
  slotSwitch: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: palette.field },
  slotChoice: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: palette.field,
  },

  strip: { flexGrow: 0, marginHorizontal: -SPACE.l, marginTop: SPACE.xs, marginBottom: -2 },
  hours: { paddingHorizontal: SPACE.l },
  hour: { width: HOUR_WIDTH, alignItems: 'center', gap: SPACE.xs },
  hourInSpan: { backgroundColor: withAlpha(palette.accent, 0.14) },
  firstHour: { borderTopLeftRadius: RADIUS.button, borderBottomLeftRadius: RADIUS.button },
  lastHour: { borderTopRightRadius: RADIUS.button, borderBottomRightRadius: RADIUS.button },
  slotMarks: { flexDirection: 'row', gap: 2 },
  slotMark: { width: 15, height: 6, borderRadius: 3 },
  draftMark: { borderWidth: 1, borderColor: palette.ink },

  body: { flexShrink: 1 },
  field: {
    borderWidth: FIELD_BORDER,
    borderRadius: RADIUS.card,
    borderColor: palette.accentText,
    backgroundColor: palette.field,
    paddingLeft: SPACE.m,
  },
  // The inset is a clear border, since lines that scroll would show in padding, sliced.
  input: {
    minHeight: 0,
    paddingVertical: 0,
    paddingTop: 0,
    paddingHorizontal: 0,
    borderWidth: 0,
    borderTopWidth: FIELD_INSET,
    borderBottomWidth: FIELD_INSET,
    borderColor: 'transparent',
    borderRadius: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: 'transparent',
  },
  besideEmptyButton: { marginRight: TARGET - SPACE.xs },
  leftInput: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  emptyButton: { position: 'absolute', top: 0, right: 0 },

  scroller: { flexGrow: 1, marginHorizontal: -SPACE.l, marginBottom: -SPACE.xs },
  scrolled: { flexGrow: 1 },
  options: { flexGrow: 1, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.xs },
  chipRow: { flexGrow: 0, marginHorizontal: -SPACE.l },
  chips: { alignItems: 'center', gap: CHIP_GAP, paddingHorizontal: SPACE.l },
  roomForChips: { minHeight: TARGET },
  taskChip: { maxWidth: 190 },
  joinedChip: { marginLeft: SEAM - CHIP_GAP },
  chipWords: { flexShrink: 1 },
  chipEnd: { flexShrink: 0 },
  remark: { maxWidth: 200 },
  rule: { height: 1, marginTop: 'auto', backgroundColor: palette.rule },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -SPACE.xs,
  },
  tool: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  footer: { flexDirection: 'row', gap: SPACE.s },
  save: { flexGrow: 1, flexShrink: 1, minWidth: '30%', paddingHorizontal: SPACE.s },
  saveAndNext: { flexGrow: 2, flexShrink: 1, paddingHorizontal: SPACE.s },
}));
