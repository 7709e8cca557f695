import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { FIXED_COLORS } from '@/constants/palette';
import { FONT_FAMILY, MIN_TARGET_SIZE } from '@/constants/tokens';
import { ClipboardMenu } from './ClipboardMenu';
import { useDisplayContent, type DisplaySource } from './display-content';
import { LINE_HEIGHT_RATIO } from './display-metrics';

type Props = { source: DisplaySource; isActive: boolean };

/** The large line. A tap or a long-press offers Copy and Paste. */
export function ResultLine(props: Props): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);
  const height = props.source.metrics.valueFontSize * LINE_HEIGHT_RATIO;
  // The button takes its accessibility label from its text, so a key press does not render it.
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

function ResultText({ source, isActive }: Props): ReactNode {
  const fontSize = useDisplayContent(source, (content) => content.valueFontSize);
  return (
    <Text
      testID={isActive ? 'display-value' : undefined}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }]}
    >
      <ValueString source={source} />
    </Text>
  );
}

function ValueString({ source }: Pick<Props, 'source'>): ReactNode {
  return useDisplayContent(source, (content) => content.value);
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
