import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { BLACK, DEEP_INK, WHITE } from '@Constants/Theme';

extend([a11y]);

const inks = new Map<string, string>();

/** Ink with a contrast of at least 4.5 on this colour. Black reaches it wherever white cannot. */
export function inkOn(background: string): string {
  const ink =
    inks.get(background) ??
    // The library rounds its ratios, so the bar is set just above the standard's.
    [DEEP_INK, WHITE].find((candidate) => colord(background).contrast(candidate) > 4.55) ??
    BLACK;
  inks.set(background, ink);
  return ink;
}

export function withAlpha(colour: string, alpha: number): string {
  return colord(colour).alpha(alpha).toRgbString();
}
