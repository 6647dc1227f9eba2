import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}

/** Returns a hook that gives the style sheet built for the current colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useThemedStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
