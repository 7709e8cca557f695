import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FIXED_COLORS } from '@/constants/palette';
import { FONT_FAMILY } from '@/constants/tokens';
import { useDisplayContent, type DisplaySource } from './display-content';
import { CARET_WIDTH } from './display-metrics';

type Props = { source: DisplaySource };

export function ExpressionLines({ source }: Props): ReactNode {
  const lineCount = useDisplayContent(source, ({ lines }) => lines.length);
  const { expressionFontSize: fontSize, expressionLineHeight: lineHeight } = source.metrics;
  const textStyle = [styles.line, { fontSize, lineHeight, height: lineHeight }];
  return (
    <>
      {Array.from({ length: lineCount }, (_, index) => (
        <Text key={index} allowFontScaling={false} selectable={false} style={textStyle}>
          <LineString source={source} index={index} />
        </Text>
      ))}
      <Caret source={source} />
    </>
  );
}

function LineString({ source, index }: Props & { index: number }): ReactNode {
  return useDisplayContent(source, ({ lineTexts }) => lineTexts[index]);
}

function Caret({ source }: Props): ReactNode {
  const lineIndex = useDisplayContent(source, ({ caret }) => caret?.lineIndex);
  const distance = useDisplayContent(source, ({ caret }) => caret?.distance);
  const { expressionFontSize, expressionLineHeight: height } = source.metrics;
  if (lineIndex === undefined) return null;
  // At the end of a line the caret stands in the padding; elsewhere it is centered between two characters.
  const right = distance ? distance * expressionFontSize + CARET_WIDTH : 0;
  return <View testID="caret" style={[styles.caret, { top: lineIndex * height, right, height }]} />;
}

const styles = StyleSheet.create({
  line: {
    paddingRight: CARET_WIDTH + 1,
    fontFamily: FONT_FAMILY.medium,
    fontVariant: ['tabular-nums'],
    color: FIXED_COLORS.onGradientSecondary,
    textAlign: 'right',
  },
  caret: {
    position: 'absolute',
    width: CARET_WIDTH,
    borderRadius: 1,
    backgroundColor: FIXED_COLORS.onGradient,
  },
});
