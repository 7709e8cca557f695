import { useStore } from 'zustand';
import type { CalculatorState } from '@/lib/calculator/calculator-state';
import {
  getLineText,
  layoutExpression,
  locateCaret,
  type ExpressionLine,
} from '@/lib/calculator/expression-lines';
import { formatDisplayValue } from '@/lib/calculator/format-display-value';
import { NO_BREAK_SPACE, type NumberFormat } from '@/lib/number-format/number-format';
import { getFittedFontSize } from '@/lib/text-metrics';
import type { SessionStore } from '@/stores/sessions/session-store';
import { CARET_WIDTH, type DisplayMetrics } from './display-metrics';

export type DisplayContent = {
  value: string;
  valueFontSize: number;
  lines: ExpressionLine[];
  lineTexts: string[];
  /** null after `=`. */
  caret: { lineIndex: number; distance: number } | null;
};

/** What one session shows at one size and number format. */
export type DisplaySource = { store: SessionStore; metrics: DisplayMetrics; getContent(): DisplayContent };

type Options = { metrics: DisplayMetrics; format: NumberFormat; decimalPlaces: number | null };

function createContent(state: CalculatorState, { metrics, format, decimalPlaces }: Options): DisplayContent {
  const value = formatDisplayValue(state, format, decimalPlaces);
  const maxLineWidth = (metrics.contentWidth - 2 * CARET_WIDTH) / metrics.expressionFontSize;
  const lines = layoutExpression(state.expression + (state.justEvaluated ? '=' : ''), format, maxLineWidth);
  return {
    value,
    valueFontSize: getFittedFontSize(value, metrics.contentWidth, metrics.valueFontSize),
    lines,
    // Text layout drops an ordinary space at the end of a line, which would misplace the caret.
    lineTexts: lines.map((line) => getLineText(line).replaceAll(' ', NO_BREAK_SPACE)),
    caret: state.justEvaluated ? null : locateCaret(lines, state.caret),
  };
}

/** The source computes its content once per calculator state. */
export function createDisplaySource(store: SessionStore, options: Options): DisplaySource {
  let cache: { state: CalculatorState; content: DisplayContent } | undefined;
  function getContent(): DisplayContent {
    const state = store.getState().session.calculator;
    if (cache?.state !== state) cache = { state, content: createContent(state, options) };
    return cache.content;
  }
  return { store, metrics: options.metrics, getContent };
}

/** Each part of the display selects only what it shows, so a typical key press renders two strings. */
export function useDisplayContent<Value extends string | number | undefined>(
  source: DisplaySource,
  select: (content: DisplayContent) => Value,
): Value {
  return useStore(source.store, () => select(source.getContent()));
}
