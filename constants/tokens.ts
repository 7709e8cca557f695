export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 8, input: 12, button: 14, card: 20, large: 24, full: 999 } as const;

export const FONT_FAMILY = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  semibold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
} as const;

export const TYPE_SCALE = {
  hero: { fontFamily: FONT_FAMILY.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export const GUTTER = SPACE.lg;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const TRANSITION_DURATION_MS = 200;

/** Upper bound of the system text size for text that wraps. */
export const MAX_FONT_SCALE = 2;
/** Upper bound of the system text size for text in controls whose size is fixed. */
export const MAX_FIXED_FONT_SCALE = 1.3;
