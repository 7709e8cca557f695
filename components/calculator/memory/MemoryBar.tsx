import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MAX_FIXED_FONT_SCALE } from '@/constants/tokens';
import { usePlayHaptic } from '@/context/settings';
import { useStores } from '@/context/stores';
import { ClearSlotsDialog } from './ClearSlotsDialog';
import { SlotChips } from './SlotChips';

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Clear all slots' }];

export function MemoryBar({ width }: { width: number }): ReactNode {
  const { calculator } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.bar}>
      <SlotChips width={width} />
      <View style={styles.keys}>
        <MemoryKey
          label="MC"
          accessibilityLabel="Memory clear"
          onPress={calculator.clearSlot}
          onLongPress={() => setIsConfirming(true)}
          accessibilityActions={LONG_PRESS_ACTIONS}
          onAccessibilityAction={() => setIsConfirming(true)}
        />
        <MemoryKey label="MR" accessibilityLabel="Memory recall" onPress={calculator.recallSlot} />
        <MemoryKey
          label="M−"
          accessibilityLabel="Memory subtract"
          onPress={() => calculator.accumulateInSlot('−')}
        />
        <MemoryKey
          label="M+"
          accessibilityLabel="Memory add"
          onPress={() => calculator.accumulateInSlot('+')}
        />
      </View>
      {isConfirming && <ClearSlotsDialog onClose={() => setIsConfirming(false)} />}
    </View>
  );
}

function MemoryKey({ label, ...props }: TouchableProps & { label: string }): ReactNode {
  const playHaptic = usePlayHaptic();
  return (
    <Touchable onPressIn={() => playHaptic('key')} style={styles.key} {...props}>
      <AppText variant="strong" color="secondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'space-between' },
  keys: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
