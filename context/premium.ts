import { router } from 'expo-router';
import { useStore } from 'zustand';
import type { PremiumFeature } from '@/lib/premium/entitlement';
import { useStores } from './stores';

export function useIsPremium(): boolean {
  return useStore(useStores().entitlement, (state) => state.data.premium);
}

/** Returns a function that runs `action` now with premium, and otherwise after a purchase on the Upgrade screen. */
export function useRunWithPremium(): (feature: PremiumFeature, action: () => void) => void {
  const { entitlement, premium } = useStores();
  return (feature, action) => {
    if (entitlement.getState().data.premium) return action();
    premium.setState({ pendingAction: action });
    router.navigate({ pathname: '/upgrade', params: { feature } });
  };
}
