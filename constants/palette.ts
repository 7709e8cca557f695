export type ColorScheme = 'light' | 'dark';

/** Color stops from top left to bottom right. White text meets WCAG AA on each. */
export type Gradient = readonly [string, string, string];

/** The roles that a tool replaces with its own hue. */
export type AccentColors = {
  accent: string;
  accentTint: string;
  onAccent: string;
  gradient: Gradient;
};

export type Palette = AccentColors & {
  scheme: ColorScheme;
  background: string;
  surface: string;
  card: string;
  /** Background of inputs and of cards that lie on a surface. */
  inset: string;
  /** Background of function keys, tracks and neutral badges. */
  neutralTint: string;
  text: string;
  secondaryText: string;
  danger: string;
  dangerTint: string;
  success: string;
  warning: string;
  border: string;
  inputBorder: string;
};

/** Colors that are the same in every theme. */
export const FIXED_COLORS = {
  onGradient: '#FFFFFF',
  onGradientSecondary: '#F1F5F9',
  /** Fill of tiles and buttons on a gradient. It darkens, so it only raises the contrast of white text. */
  gradientOverlay: 'rgba(0, 0, 0, 0.22)',
  gradientBorder: 'rgba(255, 255, 255, 0.28)',
  highlight: '#FDE68A',
  onHighlight: '#0B1120',
  scrim: 'rgba(4, 8, 18, 0.56)',
} as const;
