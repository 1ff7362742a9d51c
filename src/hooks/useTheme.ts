import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/theme';
import { memoize } from '@/models/memoize';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export const useScheme = () => use(ColorSchemeContext);
export const useColors = (): Palette => PALETTES[useScheme()];

/** Makes a hook that gives these styles in the current colours. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const stylesIn = memoize((colors: Palette) => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return stylesIn(useColors());
  };
}
