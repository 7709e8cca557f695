import { useEffect, useState } from 'react';
import { useStores } from '@/context/stores';
import type { BillingOutcome } from '@/lib/premium/billing-outcome';
import type { BillingRequest } from '@/stores/premium-store';

export type PurchaseFlow = {
  /** Why the last request did not unlock premium. */
  outcome: BillingOutcome | null;
  sendRequest(request: BillingRequest): Promise<void>;
};

/** Loads the price for a free user, and keeps the outcome of the requests that the calling screen sends. */
export function usePurchaseFlow(): PurchaseFlow {
  const { premium, entitlement } = useStores();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(() =>
    premium.getState().isAwaitingApproval ? 'pending' : null,
  );

  useEffect(() => {
    if (entitlement.getState().data.premium) return;
    void premium.loadPrice().then((isLoaded) => {
      if (!isLoaded) setOutcome((current) => current ?? 'unavailable');
    });
  }, [premium, entitlement]);

  async function sendRequest(request: BillingRequest): Promise<void> {
    setOutcome(null);
    const nextOutcome = await premium.sendRequest(request);
    if (!entitlement.getState().data.premium) setOutcome(nextOutcome);
  }

  return { outcome, sendRequest };
}
