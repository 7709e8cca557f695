import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { FREE_SLOT_COUNT, PREMIUM_SLOT_COUNT } from '@/constants/limits';
import { useLocale } from '@/context/locale';
import { useIsPremium, useRunWithPremium } from '@/context/premium';
import { useStores } from '@/context/stores';
import { formatNumber } from '@/lib/number-format/format-number';
import { ClearSlotsDialog } from './ClearSlotsDialog';
import { useSlots } from './use-slots';

/** Lists every digit of each slot, which a chip may abbreviate. */
export function MemoryDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { calculator } = useStores();
  const { numberFormat } = useLocale();
  const isPremium = useIsPremium();
  const runWithPremium = useRunWithPremium();
  const { values, activeIndex } = useSlots();
  const [isConfirming, setIsConfirming] = useState(false);

  function selectSlot(index: number): void {
    onClose();
    if (index < FREE_SLOT_COUNT) calculator.selectSlot(index);
    else runWithPremium('slots', () => calculator.selectSlot(index));
  }

  if (isConfirming) return <ClearSlotsDialog onClose={onClose} />;
  return (
    <Dialog
      title="Memory"
      placement="bottom"
      onClose={onClose}
      footer={
        <>
          <Button label="Close" variant="secondary" onPress={onClose} style={dialogStyles.button} />
          <Button
            label="Clear all"
            variant="destructive"
            disabled={values.every((value) => value === '0')}
            onPress={() => setIsConfirming(true)}
            style={dialogStyles.button}
          />
        </>
      }
    >
      <View style={dialogStyles.rows}>
        {values.map((value, index) => (
          <ListRow
            key={index}
            role="radio"
            aria-checked={index === activeIndex}
            title={formatNumber(value, numberFormat)}
            subtitle={`Slot ${index + 1}`}
            accessory={index === activeIndex && <Icon name="checkmark-circle" size={24} color="accent" />}
            onPress={() => selectSlot(index)}
          />
        ))}
        {!isPremium && (
          <ListRow
            title={`Slots ${FREE_SLOT_COUNT + 1} to ${PREMIUM_SLOT_COUNT}`}
            subtitle="With Premium"
            accessory={<Icon name="lock-closed" color="accent" />}
            onPress={() => selectSlot(FREE_SLOT_COUNT)}
          />
        )}
      </View>
    </Dialog>
  );
}
