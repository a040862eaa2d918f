import type { Palette } from '@Constants/Theme';

/** Colours the page, its scroll bars and the browser's own bar. */
export function paintWindow(palette: Palette): void {
  const { style } = document.documentElement;
  style.backgroundColor = palette.page;
  style.colorScheme = palette.isDark ? 'dark' : 'only light';
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', palette.page);
}
