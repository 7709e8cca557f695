import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entitlement } from '@/lib/premium/entitlement';
import type { Services } from '@/services/services';
import type { RecordStore } from './persistence/record-store';

export type PremiumState = {
  /** The locked action that opened the Upgrade screen. It runs after a purchase. */
  pendingAction: (() => void) | null;
};

export type PremiumStore = StoreApi<PremiumState>;

export type PremiumDependencies = { services: Services; entitlement: RecordStore<Entitlement> };

export function createPremiumStore(_dependencies: PremiumDependencies): PremiumStore {
  return createStore<PremiumState>(() => ({ pendingAction: null }));
}
