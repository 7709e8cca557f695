import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/tokens';
import { useStores } from '@/context/stores';
import type { BillingOutcome } from '@/lib/premium/billing-outcome';
import type { BillingRequest } from '@/stores/premium-store';
import { OutcomeNotice } from './OutcomeNotice';

/** Buy and Restore, under the outcome of the last request. */
export function PurchaseControls(): ReactNode {
  const { premium } = useStores();
  const { activeRequest, isAwaitingApproval, price } = useStore(premium);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(isAwaitingApproval ? 'pending' : null);
  const buyLabel = price === null ? 'Buy Premium' : `Buy for ${price}`;

  useEffect(() => {
    void premium.loadPrice().then((isLoaded) => {
      if (!isLoaded) setOutcome((current) => current ?? 'unavailable');
    });
  }, [premium]);

  async function sendRequest(request: BillingRequest): Promise<void> {
    setOutcome(null);
    setOutcome(await premium.sendRequest(request));
  }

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
