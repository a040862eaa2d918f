import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const YEAR_WIDTH = 72;

export const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    flexShrink: 1,
    width: '92%',
    minWidth: 7 * TARGET,
    marginVertical: SPACE.s,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.page,
    boxShadow: `0 4px 24px ${palette.scrim}`,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.l },
  title: { flex: 1 },
  years: { paddingHorizontal: SPACE.s },
  year: { minWidth: YEAR_WIDTH, paddingHorizontal: 2 },
  months: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.s },
  month: { minWidth: '16.6%', flexGrow: 1, alignItems: 'center' },
  week: { flexDirection: 'row' },
  weekdays: {
    flexDirection: 'row',
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
  weekday: { flex: 1, textAlign: 'center' },
  day: { flex: 1, minHeight: TARGET, alignItems: 'center' },
  chosenMonth: { textDecorationLine: 'underline' },
}));
