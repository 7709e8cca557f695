import { StyleSheet } from 'react-native';
import type { Palette } from '@/constants/palette';
import { createRequiredContext } from './create-required-context';

/** A subtree may provide its own palette, as a tool page does for its accent. */
export const [PaletteContext, usePalette] = createRequiredContext<Palette>('PaletteContext');

/** Returns a hook for the styles of the current palette. They are created once per palette object. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new WeakMap<Palette, Styles>();
  function getCachedStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(getStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }
  return function useStyles() {
    return getCachedStyles(usePalette());
  };
}
