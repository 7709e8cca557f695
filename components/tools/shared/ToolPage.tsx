import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentStyles, ScrollContent } from '@/components/ui/ScrollContent';
import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { usePalette } from '@/context/palette';
import { ToolPageFooter } from './ToolPageFooter';
import { usePageLayout } from './use-page-layout';

// Keeps the focused field and its message above the action bar.
const STICKY_BAR_CLEARANCE = 128;

type Props = {
  /** Stays in view above the scrolling inputs, or beside them in landscape. */
  result?: ReactNode;
  /** Stays in view below the scrolling inputs, and in portrait above the keyboard. */
  actions?: ReactNode;
  /** False hides "Reset to defaults", which empties the tool's stored values. */
  isResettable?: boolean;
  children: ReactNode;
};

export function ToolPage({ result, actions, isResettable = true, children }: Props): ReactNode {
  const isSideBySide = usePageLayout().isSideBySide && result !== undefined;
  // In landscape the keyboard leaves no room for both a field and the bar.
  const hasStickyActions = actions !== undefined && !isSideBySide;
  return (
    <View style={[styles.page, isSideBySide && styles.sideBySide]}>
      {result !== undefined && (
        <ScrollView
          scrollEnabled={isSideBySide}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.scrollView, isSideBySide ? styles.resultBeside : styles.resultAbove]}
          contentContainerStyle={[contentStyles.column, styles.bar, isSideBySide && styles.resultColumn]}
        >
          {result}
        </ScrollView>
      )}
      <View style={styles.inputs}>
        <ScrollContent
          style={styles.scrollView}
          {...(hasStickyActions && { bottomOffset: STICKY_BAR_CLEARANCE })}
        >
          {children}
          <ToolPageFooter isResettable={isResettable} />
        </ScrollContent>
        {actions && <ActionBar isSticky={hasStickyActions}>{actions}</ActionBar>}
      </View>
    </View>
  );
}

function ActionBar({ isSticky, children }: { isSticky: boolean; children: ReactNode }): ReactNode {
  const { background } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      enabled={isSticky}
      offset={{ opened: insets.bottom }}
      style={isSticky && { backgroundColor: background }}
    >
      <View style={[contentStyles.column, styles.bar]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', alignSelf: 'center' },
  sideBySide: { flexDirection: 'row', maxWidth: MAX_CONTENT_WIDTH },
  // Leaves horizontal drags to the carousel.
  scrollView: { touchAction: 'pan-y' },
  resultAbove: { flexGrow: 0, flexShrink: 0 },
  resultBeside: { flexGrow: 0, width: '48%' },
  resultColumn: { paddingRight: 0 },
  bar: { paddingBottom: SPACE.sm },
  inputs: { flex: 1 },
});
