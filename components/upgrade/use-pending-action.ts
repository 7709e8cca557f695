import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { navigateBack } from '@/components/ui/navigate-back';
import { useIsPremium } from '@/context/premium';
import { useStores } from '@/context/stores';
import { BILLING_OUTCOME_MESSAGES } from '@/lib/premium/billing-outcome';

/**
 * Closes the calling screen when premium unlocks the action that opened it. The action runs on unmount, so that
 * its own navigation and dialogs start from the screen below; without premium it is dropped.
 */
export function usePendingAction(): void {
  const { premium, toasts } = useStores();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !isPremium || !premium.getState().pendingAction) return;
    toasts.show(BILLING_OUTCOME_MESSAGES.purchased);
    navigateBack();
  }, [isFocused, isPremium, premium, toasts]);

  useEffect(() => premium.settlePendingAction, [premium]);
}
