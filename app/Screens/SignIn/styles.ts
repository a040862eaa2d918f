import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const useStyles = themedStyles((palette) => ({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xl },
  words: { gap: SPACE.s },
  hint: { textAlign: 'center' },
  // Its room is kept, so that the buttons do not move when the link arrives.
  policy: { minHeight: TARGET, marginVertical: -SPACE.m },
  sketch: { borderTopWidth: 1, borderColor: palette.rule },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  hour: { minWidth: 44 },
  slot: { flex: 1, height: 40, borderRadius: RADIUS.card },
}));
