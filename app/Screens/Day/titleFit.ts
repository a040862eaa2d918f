import { MAX_APP_WIDTH, SPACE, TARGET, TYPE } from '@Constants/Theme';
import type { CalendarDate } from '@Core/calendar';
import { dayLabel } from '@Utils/dateLabels';
import { MOST_HEADER_SCALE } from './styles';

// Widths in points. The badge is given room for "2 pending", so that a save never resizes the date.
const BADGE_TEXT = 68;
const TODAY_TEXT = 42;
const ICON = 20;
/** The mean width of a date's letters, for each point of their size. */
const LETTER = 0.56;
const LEAST_BESIDE_BUTTONS = 90;
const LEAST_WITH_BADGE_ICON = 190;

export type TitleRoom = ReturnType<typeof titleRoom>;

/** Shares the title row between the date, the sync badge, Today and Search. */
export function titleRoom(windowWidth: number, fontScale: number, hasSyncTrouble = false) {
  const scale = Math.min(fontScale, MOST_HEADER_SCALE);
  const line = Math.min(windowWidth, MAX_APP_WIDTH) - SPACE.l - ICON;
  const beside = line - (BADGE_TEXT + TODAY_TEXT) * scale - 3 * SPACE.m - TARGET;
  const hasOwnLine = beside < LEAST_BESIDE_BUTTONS;
  // "2 pending" does not say that the phone is offline, so trouble always gets its icon.
  const hasBadgeIcon = hasSyncTrouble || beside >= LEAST_WITH_BADGE_ICON;
  const width = hasOwnLine ? line - SPACE.l : beside - (hasBadgeIcon ? ICON : 0);
  return { width, scale, hasOwnLine, hasBadgeIcon };
}

/** The date in full if that fits, or else in brief and as large as fits. It is never cut. */
export function fitDate(date: CalendarDate, today: CalendarDate, { width, scale }: TitleRoom) {
  const wanted = TYPE.title.fontSize * scale;
  const largestFor = (text: string) => Math.floor(width / (text.length * LETTER));
  const full = dayLabel(date, today);
  const label = largestFor(full) >= 0.75 * wanted ? full : dayLabel(date, today, true);
  return {
    label,
    fontSize: Math.min(wanted, largestFor(label)),
    lineHeight: TYPE.title.lineHeight * scale,
  };
}
