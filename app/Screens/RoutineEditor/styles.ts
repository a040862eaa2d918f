import { SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const useStyles = themedStyles(() => ({
  field: { gap: SPACE.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.l },
  label: { flexGrow: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs, maxWidth: '100%' },
  day: { flexGrow: 1 },
  hour: { minWidth: '15.4%' },
  slot: { flex: 1 },
  warning: { maxHeight: 140, flexGrow: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  save: { flexGrow: 1 },
}));
