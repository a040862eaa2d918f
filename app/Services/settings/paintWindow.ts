import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Palette } from '@Constants/Theme';

/** Colours what lies behind the app, which shows around the keyboard and between screens. */
export function paintWindow(palette: Palette): void {
  void setBackgroundColorAsync(palette.page);
}
