import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { FIXED_COLORS } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/tokens';

// A monospace font tells l, I and 1 apart, and its width follows from the character count.
const MONOSPACE_FONT = Platform.OS === 'ios' ? 'Menlo' : 'monospace';
const CHARACTER_WIDTH_EM = 0.62;
const LINE_HEIGHT_RATIO = 1.2;
const MAX_FONT_SIZE = 28;
const MAX_LINE_LENGTH = 22;
const TEXT_HEIGHT = 60;

/** Distributes `segments` evenly. Natural wrapping would leave gaps after symbols, which read as spaces. */
function splitLines(segments: string[]): string[] {
  const lineCount = Math.ceil(segments.join('').length / MAX_LINE_LENGTH);
  const segmentsPerLine = Math.ceil(segments.length / lineCount);
  return Array.from({ length: Math.ceil(segments.length / segmentsPerLine) }, (_, index) =>
    segments.slice(index * segmentsPerLine, (index + 1) * segmentsPerLine).join(''),
  );
}

/** Shows every character at a constant height, so that the length slider does not move during a drag. */
export function PasswordText({ segments }: { segments: string[] }): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const lines = splitLines(segments);
  const longestLength = Math.max(...lines.map((line) => line.length));
  const fontSize = Math.floor(
    Math.min(
      MAX_FONT_SIZE,
      width / (longestLength * CHARACTER_WIDTH_EM),
      TEXT_HEIGHT / (lines.length * LINE_HEIGHT_RATIO),
    ),
  );
  return (
    // Spaces make a screen reader spell the password.
    <View accessible role="group" accessibilityLabel={segments.join(' ')} style={styles.panel}>
      <View
        testID="password-text"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}
        style={styles.lines}
      >
        {lines.map((line, lineIndex) => (
          <Text
            key={lineIndex}
            allowFontScaling={false}
            style={[styles.line, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
          >
            {line.split(/([^a-z]+)/i).map((run, runIndex) => (
              <Text key={runIndex} style={runIndex % 2 === 1 && styles.nonLetters}>
                {run}
              </Text>
            ))}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    backgroundColor: FIXED_COLORS.gradientOverlay,
  },
  lines: { height: TEXT_HEIGHT, justifyContent: 'center' },
  line: {
    fontFamily: MONOSPACE_FONT,
    fontWeight: 'bold',
    color: FIXED_COLORS.onGradient,
    textAlign: 'center',
  },
  nonLetters: { color: FIXED_COLORS.highlight },
});
