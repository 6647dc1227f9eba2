import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}

/** Returns a hook that gives the current colour scheme's style sheet, built on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useThemedStyles() {
    const scheme = useContext(ColorSchemeContext);
    return (styleSheets[scheme] ??= StyleSheet.create(buildStyles(PALETTES[scheme])));
  };
}
