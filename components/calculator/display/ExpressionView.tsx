import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLocale } from '@/context/locale';
import { useStores } from '@/context/stores';
import { getAdjacentCaret, getCaretAt } from '@/lib/calculator/expression-lines';
import { ExpressionLines, getLineHeight, getLines } from './ExpressionLines';
import type { SessionPageProps } from './SessionPage';

const CARET_ACTIONS = [
  { name: 'previous', label: 'Move cursor left' },
  { name: 'next', label: 'Move cursor right' },
];

// The area above the text also accepts taps, because one line is shorter than a finger.
// Android reads the margin from the gesture, and iOS from the view.
const TAP_MARGIN = { top: 24 };
const MAX_TAP_DISTANCE = 10;

/** Scrolls the expression and moves its caret. It does not render on a key press; ExpressionLines does. */
export function ExpressionView({ store, metrics, isActive }: SessionPageProps): ReactNode {
  const { calculator } = useStores();
  const { numberFormat } = useLocale();
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrolledByUserRef = useRef(false);

  function scrollToInput(): void {
    const { expression, caret } = store.getState().session.calculator;
    if (caret < expression.length) return;
    isScrolledByUserRef.current = false;
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  useEffect(() => store.subscribe(() => isScrolledByUserRef.current && scrollToInput()));

  const tap = Gesture.Tap()
    .withTestId(isActive ? 'expression-tap' : '')
    .runOnJS(true)
    .hitSlop(TAP_MARGIN)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const lines = getLines(store.getState().session.calculator, metrics, numberFormat);
      const lineIndex = Math.max(0, Math.min(lines.length - 1, Math.floor(y / getLineHeight(metrics))));
      calculator.moveCaret(
        getCaretAt(lines[lineIndex], (metrics.contentWidth - x) / metrics.expressionFontSize),
      );
    });

  function moveCaretByAction(actionName: string): void {
    const { expression, caret } = store.getState().session.calculator;
    calculator.moveCaret(getAdjacentCaret(expression, caret, actionName === 'previous' ? -1 : 1));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      indicatorStyle="white"
      alwaysBounceVertical={false}
      onContentSizeChange={scrollToInput}
      onScrollBeginDrag={() => (isScrolledByUserRef.current = true)}
      contentContainerStyle={styles.content}
    >
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          testID={isActive ? 'display-expression' : undefined}
          collapsable={false}
          hitSlop={TAP_MARGIN}
          accessible
          accessibilityActions={CARET_ACTIONS}
          onAccessibilityAction={(event) => moveCaretByAction(event.nativeEvent.actionName)}
        >
          <ExpressionLines store={store} metrics={metrics} />
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } });
