import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '@/constants/tokens';
import { CHIP_INSET, MIN_INLINE_WIDTH, SlotChip } from './SlotChip';
import { useSlots } from './use-slots';

/** Every chip shows its value where the row has room; otherwise only the active one does. */
export function SlotChips({ width }: { width: number }): ReactNode {
  const { values, activeIndex } = useSlots();
  const rowWidth = width + 2 * CHIP_INSET;
  const showsAllValues = rowWidth / values.length >= MIN_INLINE_WIDTH;
  const expandedWidth = showsAllValues
    ? rowWidth / values.length
    : rowWidth - (values.length - 1) * MIN_TARGET_SIZE;
  return (
    <View role="radiogroup" accessibilityLabel="Memory slots" style={styles.row}>
      {values.map((value, index) => (
        <SlotChip
          key={index}
          index={index}
          value={value}
          isActive={index === activeIndex}
          width={showsAllValues || index === activeIndex ? expandedWidth : MIN_TARGET_SIZE}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginHorizontal: -CHIP_INSET } });
