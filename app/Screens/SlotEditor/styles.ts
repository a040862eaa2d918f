import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

/** The header and the buttons stay on screen above the keyboard, so their text grows less. */
export const PINNED_TEXT_SCALE = 1.4;

export const PINNED_LINE = { numberOfLines: 1, maxFontSizeMultiplier: PINNED_TEXT_SCALE };

export const useStyles = themedStyles((palette) => ({
  header: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACE.m },
  hours: { flexShrink: 1 },
  slotSwitch: {
    flexDirection: 'row',
    marginLeft: 'auto',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.field,
  },
  slotChoice: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: palette.field,
  },
  slotChosen: { backgroundColor: palette.accent },
  field: { maxHeight: 120 },
  fieldOnShortScreen: { maxHeight: 72 },
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.l, marginVertical: -SPACE.xs },
  options: { paddingHorizontal: SPACE.l, gap: SPACE.xs },
  chipRow: { flexGrow: 0, marginHorizontal: -SPACE.l },
  chips: { minHeight: TARGET, alignItems: 'center', gap: 6, paddingHorizontal: SPACE.l },
  chip: { maxWidth: 190 },
  rule: { height: 1, backgroundColor: palette.rule },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tool: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  footer: { flexDirection: 'row', gap: SPACE.s },
  save: { flex: 2 },
  saveAndNext: { flex: 3 },
}));
