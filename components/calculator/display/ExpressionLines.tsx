import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { FIXED_COLORS } from '@/constants/palette';
import { FONT_FAMILY } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import type { CalculatorState } from '@/lib/calculator/calculator-state';
import {
  findCaretLineIndex,
  layoutExpression,
  splitLineAtCaret,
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

export function ExpressionLines({
  store,
  metrics,
}: {
  store: SessionStore;
  metrics: DisplayMetrics;
}): ReactNode {
  const state = useStore(store, ({ session }) => session.calculator);
  const lines = getLines(state, metrics, useLocale().numberFormat);
  const caretLineIndex = state.justEvaluated ? -1 : findCaretLineIndex(lines, state.caret);
  return lines.map((line, index) => {
    const hasCaret = index === caretLineIndex;
    const { before, after } = splitLineAtCaret(line, hasCaret ? state.caret : Infinity);
    return <Line key={index} before={before} after={after} hasCaret={hasCaret} metrics={metrics} />;
  });
}

type LineProps = { before: string; after: string; hasCaret: boolean; metrics: DisplayMetrics };

function Line({ before, after, hasCaret, metrics }: LineProps): ReactNode {
  const lineHeight = getLineHeight(metrics);
  const textStyle = [styles.text, { fontSize: metrics.expressionFontSize, lineHeight }];
  // Text layout drops an ordinary space at the end of a run, which would misplace the caret.
  const renderText = (text: string): ReactNode => (
    <Text allowFontScaling={false} selectable={false} style={textStyle}>
      {text.replaceAll(' ', NO_BREAK_SPACE)}
    </Text>
  );
  return (
    <View style={[styles.line, { height: lineHeight }]}>
      {renderText(before)}
      {hasCaret && <View testID="caret" style={styles.caret} />}
      {after !== '' && renderText(after)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'flex-end' },
  text: {
    flexShrink: 0,
    fontFamily: FONT_FAMILY.medium,
    fontVariant: ['tabular-nums'],
    color: FIXED_COLORS.onGradientSecondary,
  },
  caret: { width: CARET_WIDTH, marginLeft: 1, borderRadius: 1, backgroundColor: FIXED_COLORS.onGradient },
});
