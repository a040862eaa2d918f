import type { PaperTone } from '@Core/preferences';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const DEEP_INK = '#1B1D1E';

const white = {
  isDark: false,
  page: WHITE,
  field: '#F1F1F0',
  rule: '#E3E3E1',
  ink: '#303334',
  muted: '#63605A',
  /** Stands for "no segment" beside segment colours. */
  neutral: '#9A9C9C',
  /** An entry with no segment. It shows against the page and the current hour's wash. */
  uncoloured: '#D9D9D6',
  accent: '#405DF0',
  onAccent: WHITE,
  accentText: '#3450DC',
  /** A wash of the accent, behind the current hour and notes. */
  accentWash: '#EEF0FD',
  danger: '#B3261E',
  bar: '#303334',
  onBar: WHITE,
  onBarMuted: '#B9BCBD',
  onBarAccent: '#A5B4FF',
  scrim: 'rgba(20, 21, 22, 0.55)',
  glow: 'rgba(64, 93, 240, 0.5)',
};

export type Palette = typeof white;

export const PALETTES: Record<PaperTone, Palette> = {
  cream: {
    ...white,
    page: '#FAF4E6',
    field: '#EFE7D3',
    rule: '#E2D9C2',
    uncoloured: '#DDD2B6',
    accentWash: '#EBE8E7',
  },
  white,
  dark: {
    ...white,
    isDark: true,
    page: '#303334',
    field: '#3F4145',
    rule: '#46494C',
    ink: WHITE,
    muted: '#B9BCBD',
    uncoloured: '#54575C',
    accentText: '#A5B4FF',
    accentWash: '#323749',
    danger: '#FFB4AB',
    bar: '#202123',
  },
};

export const FONT_FAMILY = 'SpaceGrotesk-Medium';

export const TYPE = {
  title: { fontSize: 24, lineHeight: 30 },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16 },
} as const;

export const RADIUS = { button: 10, card: 15, sheet: 20, pill: 999 } as const;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

export const TAB_BAR = { height: 60, plusSize: 58, plusRise: 26 } as const;

export const TOAST_HEIGHT = 48;

/** Room under a tab's content, so that its last row scrolls clear of the bar and of a toast. */
export const TAB_BAR_CLEARANCE = TAB_BAR.height + TAB_BAR.plusRise + TOAST_HEIGHT + SPACE.l;

/** In a wide window the app stays a phone-sized column. */
export const MAX_APP_WIDTH = 520;
