import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';

/** Refreshes the cached entitlement after the first frame, on foreground and when the store reports a change. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { refreshEntitlement } = useStores().premium;

  useEffect(() => {
    const unsubscribe = billing.subscribe(refreshEntitlement);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement();
    });
    void refreshEntitlement();
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [billing, refreshEntitlement]);
}
