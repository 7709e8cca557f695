import { PREMIUM_PRODUCT_ID, type Entitlement } from '@/lib/premium/entitlement';
import type { StoreBillingModule, StorePurchase } from '@/modules/store-billing/types';

/** `pending` means that the purchase awaits a parent's approval or a delayed payment. */
export type BillingErrorCode = 'unavailable' | 'cancelled' | 'pending';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing request failed with code ${code}`, options);
    this.code = code;
  }
}

/** The app store's billing. Every promise rejects only with a BillingError. */
export type Billing = {
  /** Reads the entitlement that the store caches on the device. It never prompts. */
  getEntitlement(): Promise<Entitlement>;
  buy(): Promise<Entitlement>;
  /** Resolves to a free entitlement when the account has no purchase. It may prompt for sign-in. */
  restore(): Promise<Entitlement>;
  /** Resolves to the store's localized price. */
  getPrice(): Promise<string>;
  /** Calls `listener` on a change made outside the app, such as an approval or a refund. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
};

type Ownership = 'owned' | 'pending' | 'none';

function createEntitlement(ownership: Ownership): Entitlement {
  return { premium: ownership === 'owned', productId: PREMIUM_PRODUCT_ID, verifiedAt: Date.now() };
}

function getOwnership(purchases: StorePurchase[]): Ownership {
  const states = purchases.map(({ state }) => state);
  if (states.includes('purchased')) return 'owned';
  if (states.includes('pending')) return 'pending';
  // An unverified transaction proves neither a purchase nor its absence.
  if (states.includes('unverified')) throw new BillingError('unavailable');
  return 'none';
}

function needsAcknowledgement({ state, isAcknowledged }: StorePurchase): boolean {
  return !isAcknowledged && (state === 'purchased' || state === 'revoked');
}

/**
 * Acknowledges the premium product's purchases, because Play refunds an unacknowledged one after three days.
 * A failed acknowledgement does not withhold premium; the next query repeats it.
 */
function processPurchases(store: StoreBillingModule, purchases: StorePurchase[]): Ownership {
  const premiumPurchases = purchases.filter(({ productId }) => productId === PREMIUM_PRODUCT_ID);
  void Promise.allSettled(
    premiumPurchases.filter(needsAcknowledgement).map(({ token }) => store.acknowledge(token)),
  );
  return getOwnership(premiumPurchases);
}

async function queryOwnership(store: StoreBillingModule): Promise<Ownership> {
  return processPurchases(store, await store.getPurchases());
}

async function launchPurchase(store: StoreBillingModule): Promise<Ownership> {
  const result = await store.purchase(PREMIUM_PRODUCT_ID);
  switch (result.status) {
    case 'completed':
      return processPurchases(store, result.purchases);
    case 'already-owned':
      return queryOwnership(store);
    case 'pending':
      return 'pending';
    case 'cancelled':
      throw new BillingError('cancelled');
  }
}

async function buyPremium(store: StoreBillingModule): Promise<Entitlement> {
  const ownership = await launchPurchase(store);
  if (ownership === 'pending') throw new BillingError('pending');
  if (ownership === 'none') throw new BillingError('unavailable');
  return createEntitlement(ownership);
}

async function restorePremium(store: StoreBillingModule): Promise<Entitlement> {
  if ((await store.syncPurchases()) === 'cancelled') throw new BillingError('cancelled');
  const ownership = await queryOwnership(store);
  if (ownership === 'pending') throw new BillingError('pending');
  return createEntitlement(ownership);
}

/** With a null `storeModule`, every request is `unavailable`. */
export function createBilling(storeModule: StoreBillingModule | null): Billing {
  async function callStore<Value>(request: (store: StoreBillingModule) => Promise<Value>): Promise<Value> {
    if (!storeModule) throw new BillingError('unavailable');
    try {
      return await request(storeModule);
    } catch (error) {
      throw error instanceof BillingError ? error : new BillingError('unavailable', { cause: error });
    }
  }

  return {
    getEntitlement: () => callStore(queryOwnership).then(createEntitlement),
    buy: () => callStore(buyPremium),
    restore: () => callStore(restorePremium),
    getPrice: () => callStore((store) => store.getPrice(PREMIUM_PRODUCT_ID)),
    subscribe(listener) {
      const subscription = storeModule?.addListener('onPurchasesChange', listener);
      return () => subscription?.remove();
    },
  };
}
