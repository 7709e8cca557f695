import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/tokens';
import { useStores } from '@/context/stores';
import { OutcomeNotice } from './OutcomeNotice';
import type { PurchaseFlow } from './use-purchase-flow';

/** Buy and Restore, under the outcome of the last request. */
export function PurchaseControls({ outcome, sendRequest }: PurchaseFlow): ReactNode {
  const { activeRequest, price } = useStore(useStores().premium);
  const buyLabel = price === null ? 'Buy Premium' : `Buy for ${price}`;
  return (
    <View style={styles.controls}>
      {outcome && <OutcomeNotice outcome={outcome} />}
      <Button
        label={activeRequest === 'buy' ? 'Waiting for the store…' : buyLabel}
        isBusy={activeRequest === 'buy'}
        disabled={activeRequest === 'restore'}
        onPress={() => sendRequest('buy')}
      />
      <Button
        variant="plain"
        isCompact
        label={activeRequest === 'restore' ? 'Restoring…' : 'Restore purchases'}
        isBusy={activeRequest === 'restore'}
        disabled={activeRequest === 'buy'}
        onPress={() => sendRequest('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACE.sm } });
