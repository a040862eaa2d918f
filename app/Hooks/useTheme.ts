import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from '@Constants/Theme';

/** `Paper` follows the tone's store, so that every text and icon need not subscribe to it. */
export const PaletteContext = createContext(PALETTES.cream);

export function useTheme(): Palette {
  return useContext(PaletteContext);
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
