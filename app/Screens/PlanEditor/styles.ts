import { SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const useStyles = themedStyles(() => ({
  // It spans the sheet's padding, which the days then reach into.
  scroll: { marginHorizontal: -SPACE.l },
  fields: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  // Seven full-size targets need more than a small phone has between its margins.
  days: { flexDirection: 'row', marginHorizontal: -(SPACE.s + 2) },
  buttons: { flexDirection: 'row', gap: SPACE.s },
  save: { flex: 1 },
}));
