import type { ReactNode } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { FIXED_COLORS } from '@/constants/palette';
import type { TextRange } from '@/lib/text-match';

type Props = {
  text: string;
  /** Sorted and disjoint. */
  ranges: TextRange[];
  /** Replaces the yellow marker. */
  markStyle?: StyleProp<TextStyle>;
};

/** The content of an AppText, with `ranges` marked. The marks inherit the enclosing text's font and scale. */
export function HighlightedText({ text, ranges, markStyle = styles.highlight }: Props): ReactNode {
  return [
    ...ranges.flatMap(({ start, end }, index) => [
      text.slice(ranges[index - 1]?.end ?? 0, start),
      <Text key={start} testID="highlight" style={markStyle}>
        {text.slice(start, end)}
      </Text>,
    ]),
    text.slice(ranges.at(-1)?.end ?? 0),
  ];
}

const styles = StyleSheet.create({
  highlight: { color: FIXED_COLORS.onHighlight, backgroundColor: FIXED_COLORS.highlight },
});
