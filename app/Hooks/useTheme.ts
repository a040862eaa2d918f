import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from '@Constants/Theme';
import { useToneStore } from '@Stores/toneStore';

export function useTheme(): Palette {
  return PALETTES[useToneStore((state) => state.tone)];
}

/** Makes a hook that gives a style sheet for the current tone, built once for each tone. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T) {
  const sheets = new Map<Palette, T>();
  const sheetFor = (palette: Palette) => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles(): T {
    return sheetFor(useTheme());
  };
}
