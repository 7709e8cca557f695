import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { FIXED_COLORS } from '@/constants/palette';
import { FONT_FAMILY } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import type { CalculatorState } from '@/lib/calculator/calculator-state';
import {
  getLineText,
  layoutExpression,
  locateCaret,
  type ExpressionLine,
} from '@/lib/calculator/expression-lines';
import { NO_BREAK_SPACE, type NumberFormat } from '@/lib/number-format/number-format';
import type { SessionStore } from '@/stores/sessions/session-store';
import { LINE_HEIGHT_RATIO, type DisplayMetrics } from './display-metrics';

const CARET_WIDTH = 2;

export function getLineHeight(metrics: DisplayMetrics): number {
  return Math.round(metrics.expressionFontSize * LINE_HEIGHT_RATIO);
}

export function getLines(
  state: CalculatorState,
  metrics: DisplayMetrics,
  format: NumberFormat,
): ExpressionLine[] {
  const maxWidth = (metrics.contentWidth - 2 * CARET_WIDTH) / metrics.expressionFontSize;
  return layoutExpression(state.justEvaluated ? `${state.expression}=` : state.expression, format, maxWidth);
}

type Props = { store: SessionStore; metrics: DisplayMetrics };

/** Each line is one Text and the caret lies above them, so typing at the end changes a single view. */
export function ExpressionLines({ store, metrics }: Props): ReactNode {
  const state = useStore(store, ({ session }) => session.calculator);
  const lines = getLines(state, metrics, useLocale().numberFormat);
  const fontSize = metrics.expressionFontSize;
  const lineHeight = getLineHeight(metrics);
  const textStyle = [styles.line, { fontSize, lineHeight, height: lineHeight }];
  const { lineIndex, distance } = locateCaret(lines, state.caret);
  // At the end of a line the caret stands in the padding; elsewhere it is centered between two characters.
  const caretRight = distance === 0 ? 0 : distance * fontSize + CARET_WIDTH;
  return (
    <>
      {lines.map((line, index) => (
        <Text key={index} allowFontScaling={false} selectable={false} style={textStyle}>
          {/* Text layout drops an ordinary space at the end of a line, which would misplace the caret. */}
          {getLineText(line).replaceAll(' ', NO_BREAK_SPACE)}
        </Text>
      ))}
      {!state.justEvaluated && <Caret top={lineIndex * lineHeight} right={caretRight} height={lineHeight} />}
    </>
  );
}

function Caret(position: { top: number; right: number; height: number }): ReactNode {
  return <View testID="caret" style={[styles.caret, position]} />;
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
