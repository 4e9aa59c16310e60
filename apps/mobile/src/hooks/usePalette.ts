/** The colours for the system's light or dark mode, and style sheets made from them. */
import { StyleSheet, useColorScheme } from 'react-native';

import { type Palette, PALETTES } from '../constants/theme';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}

export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(make(PALETTES.light));
  const dark = StyleSheet.create(make(PALETTES.dark));
  return function useStyles() {
    return usePalette() === PALETTES.dark ? dark : light;
  };
}
