import { useEffect } from 'react';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { useIsPremium } from '@/context/premium';
import { useStores } from '@/context/stores';

/**
 * Closes the calling screen when premium unlocks the action that opened it. The action runs on unmount, so that
 * its own navigation and dialogs start from the screen below; without premium it is dropped.
 */
export function usePendingAction(): void {
  const { premium, toasts } = useStores();
  const isPremium = useIsPremium();

  useEffect(() => {
    if (!isPremium || !premium.getState().pendingAction) return;
    toasts.show('Premium unlocked');
    navigateBack();
  }, [isPremium, premium, toasts]);

  useEffect(() => premium.settlePendingAction, [premium]);
}
