import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { KeyId } from '@/constants/keys';
import { usePlayHaptic } from '@/context/settings';
import { useStores } from '@/context/stores';
import { getKeyOrigin, type KeypadGeometry } from '@/lib/calculator/keypad-geometry';
import { useDismissHint } from '../hints';
import { EditableKey } from './EditableKey';
import { getKeyAccessibilityProps } from './key-accessibility';
import { KeyFace } from './KeyFace';
import { KeyHighlight } from './KeyHighlight';
import type { KeypadEditor } from './use-keypad-editor';
import { useKeypadGesture } from './use-keypad-gesture';

type Props = { geometry: KeypadGeometry; editor: KeypadEditor };

export function Keypad({ geometry, editor }: Props): ReactNode {
  const { isEditing, layout } = editor;
  const { calculator } = useStores();
  const playHaptic = usePlayHaptic();
  const dismissHint = useDismissHint();

  const { gesture, touch } = useKeypadGesture({
    geometry,
    isEditing,
    onTouchDown: () => playHaptic('key'),
    onPress: (index) => (isEditing ? editor.selectKey(layout[index]) : calculator.pressKey(layout[index])),
    onLongPress() {
      playHaptic('long-press');
      dismissHint('keypad-long-press');
      editor.start();
    },
    onSwipe() {
      dismissHint('keypad-swipe');
      router.navigate('/tools');
    },
    onDrop: (index, targetIndex) => editor.swap(layout[index], layout[targetIndex]),
  });

  function renderKey(keyId: KeyId, index: number): ReactNode {
    const { x, y } = getKeyOrigin(geometry, index);
    return (
      <KeyFace
        key={keyId}
        keyId={keyId}
        width={geometry.keyWidth}
        height={geometry.keyHeight}
        {...getKeyAccessibilityProps(keyId, () => calculator.pressKey(keyId))}
        style={{ position: 'absolute', left: x, top: y }}
      />
    );
  }

  function renderEditableKey(keyId: KeyId, index: number): ReactNode {
    return (
      <EditableKey
        key={keyId}
        keyId={keyId}
        index={index}
        geometry={geometry}
        touch={touch}
        isSelected={keyId === editor.selectedKeyId}
        onSelect={() => editor.selectKey(keyId)}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="keypad" collapsable={false} style={{ width: geometry.width, height: geometry.height }}>
        {layout.map(isEditing ? renderEditableKey : renderKey)}
        <KeyHighlight geometry={geometry} touch={touch} isEditing={isEditing} />
      </View>
    </GestureDetector>
  );
}
