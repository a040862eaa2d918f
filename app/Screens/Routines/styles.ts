import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const useStyles = themedStyles((palette) => ({
  list: { gap: SPACE.s },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.s,
    borderRadius: RADIUS.card,
    backgroundColor: palette.field,
  },
  time: { minWidth: 64, alignItems: 'center', padding: SPACE.s, borderRadius: RADIUS.button },
  words: { flex: 1 },
}));
