import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export const YEAR_WIDTH = 72;

/** Ten rows of targets and the weekdays' names. Results take the same room, so nothing jumps. */
const CALENDAR_HEIGHT = 10 * TARGET + 26;

export const useStyles = themedStyles((palette) => ({
  fills: { flex: 1 },
  // Seven targets fit in 320 points between these margins. In a zoomed window the days shrink.
  screen: { flex: 1, paddingHorizontal: 6, alignItems: 'center', justifyContent: 'center' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    marginVertical: SPACE.s,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.page,
    boxShadow: `0 4px 24px ${palette.scrim}`,
  },
  purpose: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SPACE.s },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.s,
    paddingRight: SPACE.xs,
  },
  searchField: { flex: 1, minWidth: 0, textAlignVertical: 'center' },
  body: { height: CALENDAR_HEIGHT, flexShrink: 1 },
  found: { paddingVertical: SPACE.s, paddingLeft: SPACE.l + SPACE.l, paddingRight: SPACE.l },
  foundColour: {
    position: 'absolute',
    left: SPACE.l,
    top: SPACE.m,
    bottom: SPACE.s,
    width: 8,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  planned: {
    marginTop: SPACE.s,
    marginHorizontal: SPACE.l,
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
  nothingFound: { padding: SPACE.xl, textAlign: 'center' },

  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.l },
  years: { paddingHorizontal: SPACE.s },
  year: { minWidth: YEAR_WIDTH, paddingHorizontal: 2 },
  months: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.s },
  // Not `minWidth`: when it breaks lines, Yoga takes that share of the grandparent's width.
  month: { width: '16.6%', alignItems: 'center' },
  week: { flexDirection: 'row' },
  weekdays: {
    flexDirection: 'row',
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
  weekday: { flex: 1, textAlign: 'center' },
  day: { minWidth: 0 },
  otherMonth: { flex: 1, minHeight: TARGET },
  chosenMonth: { textDecorationLine: 'underline' },
}));
