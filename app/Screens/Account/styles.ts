import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const useStyles = themedStyles((palette) => ({
  person: { paddingBottom: SPACE.m, borderBottomWidth: 1, borderBottomColor: palette.rule },
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.s,
  },
  planName: { flexShrink: 1 },
  status: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentWash,
  },
  tones: { flexDirection: 'row', gap: SPACE.s },
  tone: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.m,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: palette.rule,
  },
  chosenTone: { borderColor: palette.accentText },
}));
