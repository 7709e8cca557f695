import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HistorySheet } from '@/components/history/HistorySheet';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { GUTTER, MIN_TARGET_SIZE } from '@/constants/tokens';
import { getScreenLayout } from '@/lib/calculator/screen-layout';
import { CalculatorHeader } from './CalculatorHeader';
import { Display } from './display/Display';
import { Keypad } from './keypad/Keypad';
import { KeypadEditorBar } from './keypad/KeypadEditorBar';
import { useKeypadEditor } from './keypad/use-keypad-editor';
import { MemoryBar } from './memory/MemoryBar';
import { useSessionPreload } from './use-session-preload';

export function CalculatorScreen(): ReactNode {
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  useSessionPreload();
  return (
    <View style={styles.fill}>
      <View aria-hidden={isHistoryOpen} collapsable={false} style={styles.fill}>
        <ScreenFrame>
          <Calculator onOpenHistory={() => setIsHistoryOpen(true)} />
        </ScreenFrame>
      </View>
      {isHistoryOpen && <HistorySheet onClose={() => setIsHistoryOpen(false)} />}
    </View>
  );
}

function Calculator({ onOpenHistory }: { onOpenHistory: () => void }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const layout = getScreenLayout(width - left - right, height - top - bottom);
  const { gap, panelWidth } = layout;
  const editor = useKeypadEditor();
  return (
    <View style={[styles.content, layout.isLandscape && styles.landscape, { gap }]}>
      <View style={{ width: panelWidth, gap }}>
        {editor.isEditing ? (
          <View style={styles.editorHeader}>
            <ScreenHeader title="Edit keypad" subtitle="Drag a key onto another" onBack={editor.discard} />
          </View>
        ) : (
          <CalculatorHeader width={panelWidth} onOpenHistory={onOpenHistory} />
        )}
        <Display width={panelWidth} height={layout.displayHeight} isInteractive={!editor.isEditing} />
        <View style={{ height: layout.memoryBarHeight }}>
          {editor.isEditing ? <KeypadEditorBar editor={editor} /> : <MemoryBar width={panelWidth} />}
        </View>
      </View>
      <Keypad geometry={layout.keypad} editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  landscape: { flexDirection: 'row' },
  editorHeader: { height: MIN_TARGET_SIZE, justifyContent: 'center', marginHorizontal: -GUTTER },
});
