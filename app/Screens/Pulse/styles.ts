import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const useStyles = themedStyles((palette) => ({
  group: { gap: SPACE.xs },
  scale: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs / 2 },
  step: { padding: SPACE.xs / 2 },
  key: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: palette.field,
  },
  // A pale segment colour alone would barely stand out from the other keys.
  picked: { borderWidth: 2, borderColor: palette.ink },
}));
