import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStores } from '@/context/stores';
import { getAdjacentCaret, getCaretAt } from '@/lib/calculator/expression-lines';
import type { DisplaySource } from './display-content';
import { ExpressionLines } from './ExpressionLines';

const CARET_ACTIONS = [
  { name: 'previous', label: 'Move cursor left' },
  { name: 'next', label: 'Move cursor right' },
];

// The area above the text also accepts taps, because one line is shorter than a finger.
// Android reads the margin from the gesture, and iOS from the view.
const TAP_MARGIN = { top: 24 };
const MAX_TAP_DISTANCE = 10;

/** Scrolls the expression and moves its caret. */
export function ExpressionView({
  source,
  isActive,
}: {
  source: DisplaySource;
  isActive: boolean;
}): ReactNode {
  const { store, metrics } = source;
  const { calculator } = useStores();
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
      const { lines } = source.getContent();
      const lineIndex = Math.max(0, Math.min(lines.length - 1, Math.floor(y / metrics.expressionLineHeight)));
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
          <ExpressionLines source={source} />
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } });
