import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { RowSpinner } from '@/components/data/RowSpinner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsPremium } from '@/context/premium';
import { useStores } from '@/context/stores';
import { BILLING_OUTCOME_MESSAGES } from '@/lib/premium/billing-outcome';

function getStatusText(isPremium: boolean, isAwaitingApproval: boolean): { title: string; subtitle: string } {
  if (isPremium) return { title: 'Sumdeck Premium', subtitle: 'Everything is unlocked' };
  if (isAwaitingApproval) return { title: 'Sumdeck Premium', subtitle: 'Waiting for approval' };
  return { title: 'Upgrade to Premium', subtitle: 'Sessions, templates, undo and more' };
}

export function PremiumSection(): ReactNode {
  const isPremium = useIsPremium();
  const { premium, toasts } = useStores();
  const { activeRequest, isAwaitingApproval } = useStore(premium);
  const isRestoring = activeRequest === 'restore';

  async function restorePurchases(): Promise<void> {
    const outcome = await premium.sendRequest('restore');
    if (!outcome) return;
    toasts.show(BILLING_OUTCOME_MESSAGES[outcome], outcome === 'restored' ? 'info' : 'error');
  }

  return (
    <Section title="Premium">
      <Card isList>
        <ListRow
          icon={isPremium ? 'sparkles' : 'sparkles-outline'}
          {...getStatusText(isPremium, isAwaitingApproval)}
          onPress={() => router.navigate('/upgrade')}
        />
        <ListRow
          icon="refresh-outline"
          title="Restore purchases"
          subtitle={isRestoring ? 'Waiting for the store…' : 'If you bought Premium before'}
          aria-busy={isRestoring}
          disabled={activeRequest === 'buy'}
          accessory={isRestoring ? <RowSpinner /> : null}
          onPress={restorePurchases}
        />
      </Card>
    </Section>
  );
}
