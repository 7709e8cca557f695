import { BLACK_PALETTE, EMBER_PALETTE, FOREST_PALETTE, NEON_PALETTE, NIGHT_PALETTE } from './dark-palettes';
import { DAY_PALETTE, IRIS_PALETTE, MINT_PALETTE, PAPER_PALETTE, ROSE_PALETTE } from './light-palettes';
import type { ColorScheme, Palette } from './palette';

/** `id` is stored in the settings, so it must not change. */
export type Theme = { id: string; name: string; isPremium: boolean; palette: Palette };

/** The `themeId` setting that selects the default theme of the system's color scheme. */
export const SYSTEM_THEME_ID = 'system';

export const DEFAULT_THEMES: Record<ColorScheme, Theme> = {
  light: { id: 'day', name: 'Day', isPremium: false, palette: DAY_PALETTE },
  dark: { id: 'night', name: 'Night', isPremium: false, palette: NIGHT_PALETTE },
};

export const THEMES: Theme[] = [
  DEFAULT_THEMES.light,
  { id: 'paper', name: 'Paper', isPremium: false, palette: PAPER_PALETTE },
  { id: 'mint', name: 'Mint', isPremium: true, palette: MINT_PALETTE },
  { id: 'rose', name: 'Rose', isPremium: true, palette: ROSE_PALETTE },
  { id: 'iris', name: 'Iris', isPremium: true, palette: IRIS_PALETTE },
  DEFAULT_THEMES.dark,
  { id: 'black', name: 'Black', isPremium: false, palette: BLACK_PALETTE },
  { id: 'forest', name: 'Forest', isPremium: true, palette: FOREST_PALETTE },
  { id: 'ember', name: 'Ember', isPremium: true, palette: EMBER_PALETTE },
  { id: 'neon', name: 'Neon', isPremium: true, palette: NEON_PALETTE },
];
