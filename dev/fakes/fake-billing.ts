import { ENTITLEMENT_RECORD, PREMIUM_PRODUCT_ID } from '@/lib/premium/entitlement';
import { decodeRecord } from '@/lib/storage/record-codec';
import type { StoreBillingModule, StorePurchase } from '@/modules/store-billing/types';
import { createBilling, type Billing } from '@/services/billing';
import type { KeyValueStorage } from '@/services/storage';

export const FAKE_BILLING_MODES = ['ok', 'slow', 'unavailable', 'cancelled', 'pending'] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

/** A `restorable` purchase was made on another device: only Restore finds it. */
export const FAKE_PURCHASE_STATES = ['owned', 'revoked', 'restorable'] as const;
export type FakePurchaseState = (typeof FAKE_PURCHASE_STATES)[number];

export const FAKE_PRICE = '$4.99';
export const SLOW_RESPONSE_DELAY_MS = 3000;

const PREMIUM_PURCHASE: StorePurchase = {
  productId: PREMIUM_PRODUCT_ID,
  token: 'fake-token',
  state: 'purchased',
  isAcknowledged: true,
};

export type FakeBilling = Billing & {
  setMode(mode: FakeBillingMode): void;
  /** Changes the purchase outside the app, as an approval (`owned`) or a refund (`revoked`) does. */
  setPurchaseState(state: FakePurchaseState): void;
};

/**
 * The production billing rules over a fake store. Until a purchase or `setPurchaseState`, the store agrees with
 * the entitlement cached in `storage`, so a seeded entitlement holds and a purchase survives a reload.
 */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  const listeners = new Set<() => void>();
  let mode: FakeBillingMode = 'ok';
  let purchaseState: FakePurchaseState | null = null;

  async function simulateConnection(): Promise<void> {
    if (mode === 'unavailable') throw new Error('The fake store is in mode unavailable');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
  }

  async function isOwned(): Promise<boolean> {
    if (purchaseState) return purchaseState === 'owned';
    const text = await storage.get(ENTITLEMENT_RECORD.key);
    return text !== null && decodeRecord(text, ENTITLEMENT_RECORD).data.premium;
  }

  const storeModule: StoreBillingModule = {
    getPrice: () => simulateConnection().then(() => FAKE_PRICE),
    async getPurchases() {
      await simulateConnection();
      return (await isOwned()) ? [PREMIUM_PURCHASE] : [];
    },
    async purchase() {
      await simulateConnection();
      if (mode === 'cancelled' || mode === 'pending') return { status: mode };
      purchaseState = 'owned';
      return { status: 'completed', purchases: [PREMIUM_PURCHASE] };
    },
    acknowledge: simulateConnection,
    async syncPurchases() {
      if (mode === 'cancelled') return 'cancelled';
      if (mode !== 'unavailable' && purchaseState === 'restorable') purchaseState = 'owned';
      return 'completed';
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };

  return {
    ...createBilling(storeModule),
    setMode(nextMode) {
      mode = nextMode;
    },
    setPurchaseState(state) {
      purchaseState = state;
      listeners.forEach((listener) => listener());
    },
  };
}
