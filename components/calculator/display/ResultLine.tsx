import { useState, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_COLORS } from '@/constants/palette';
import { FONT_FAMILY } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useSetting } from '@/context/settings';
import { formatDisplayValue } from '@/lib/calculator/format-display-value';
import { getFittedFontSize } from '@/lib/text-metrics';
import { ClipboardMenu } from './ClipboardMenu';
import { LINE_HEIGHT_RATIO } from './display-metrics';
import type { SessionPageProps } from './SessionPage';

/** The large line. A tap or a long-press offers Copy and Paste. */
export function ResultLine({ store, metrics, isActive }: SessionPageProps): ReactNode {
  const { numberFormat } = useLocale();
  const decimalPlaces = useSetting('decimalPlaces');
  const calculator = useStore(store, (state) => state.session.calculator);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const text = formatDisplayValue(calculator, numberFormat, decimalPlaces);
  const fontSize = getFittedFontSize(text, metrics.contentWidth, metrics.valueFontSize);
  const openMenu = (): void => setIsMenuOpen(true);
  return (
    <>
      <Touchable
        accessibilityLabel={`Result: ${text}`}
        accessibilityHint="Opens copy and paste"
        onPress={openMenu}
        onLongPress={openMenu}
        style={[styles.target, { height: metrics.valueFontSize * LINE_HEIGHT_RATIO }]}
      >
        <Text
          testID={isActive ? 'display-value' : undefined}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.text, { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }]}
        >
          {text}
        </Text>
      </Touchable>
      {isMenuOpen && <ClipboardMenu state={calculator} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  text: {
    fontFamily: FONT_FAMILY.bold,
    fontVariant: ['tabular-nums'],
    color: FIXED_COLORS.onGradient,
    textAlign: 'right',
  },
});
