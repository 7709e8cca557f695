import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FIXED_COLORS, type Palette } from '@/constants/palette';
import { MAX_FONT_SCALE, TYPE_SCALE } from '@/constants/tokens';
import { usePalette } from '@/context/palette';

export type TextColor =
  | keyof Pick<Palette, 'text' | 'secondaryText' | 'accent' | 'onAccent' | 'danger' | 'success' | 'warning'>
  | 'onGradient'
  | 'onGradientSecondary';

export function getTextColor(palette: Palette, color: TextColor): string {
  return color === 'onGradient' || color === 'onGradientSecondary' ? FIXED_COLORS[color] : palette[color];
}

type Props = TextProps & {
  variant?: keyof typeof TYPE_SCALE;
  color?: TextColor;
  /** Uses tabular figures, for numbers that change or align. */
  isNumeric?: boolean;
};

export function AppText({ variant = 'body', color = 'text', isNumeric, style, ...props }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: getTextColor(palette, color) }, isNumeric && styles.numeric, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE_SCALE, numeric: { fontVariant: ['tabular-nums'] } });
