import { SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const useStyles = themedStyles(() => ({
  content: { gap: SPACE.s, paddingBottom: SPACE.s },
  heading: { marginTop: SPACE.s },
  actions: { flexDirection: 'row', gap: SPACE.s },
  action: { flex: 1 },
}));
