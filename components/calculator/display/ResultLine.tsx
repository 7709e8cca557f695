import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import { FIXED_COLORS } from '@/constants/palette';
import { FONT_FAMILY, MIN_TARGET_SIZE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useSetting } from '@/context/settings';
import { formatDisplayValue } from '@/lib/calculator/format-display-value';
import { getFittedFontSize } from '@/lib/text-metrics';
import { ClipboardMenu } from './ClipboardMenu';
import { LINE_HEIGHT_RATIO } from './display-metrics';
import type { SessionPageProps } from './SessionPage';

/** The large line. A tap or a long-press offers Copy and Paste. */
export function ResultLine(props: SessionPageProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);
  const height = props.metrics.valueFontSize * LINE_HEIGHT_RATIO;
  // The button takes its accessibility label from its text, so a key press renders only ResultText.
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Opens copy and paste"
        onPress={openMenu}
        onLongPress={openMenu}
        style={({ pressed }) => [styles.target, { height }, pressed && styles.pressed]}
      >
        <ResultText {...props} />
      </Pressable>
      {isMenuOpen && <ClipboardMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

function ResultText({ store, metrics, isActive }: SessionPageProps): ReactNode {
  const calculator = useStore(store, (state) => state.session.calculator);
  const text = formatDisplayValue(calculator, useLocale().numberFormat, useSetting('decimalPlaces'));
  const fontSize = getFittedFontSize(text, metrics.contentWidth, metrics.valueFontSize);
  return (
    <Text
      testID={isActive ? 'display-value' : undefined}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  text: {
    fontFamily: FONT_FAMILY.bold,
    fontVariant: ['tabular-nums'],
    color: FIXED_COLORS.onGradient,
    textAlign: 'right',
  },
});
