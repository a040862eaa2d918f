import { SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const useStyles = themedStyles(() => ({
  chart: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', textAlign: 'center' },
  score: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.xs },
  scoreName: { flex: 1 },
}));
