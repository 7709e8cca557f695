import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BillingOutcome } from '@/lib/premium/billing-outcome';
import type { Entitlement } from '@/lib/premium/entitlement';
import type { BillingError } from '@/services/billing';
import type { Services } from '@/services/services';
import type { RecordStore } from './persistence/record-store';

export type BillingRequest = 'buy' | 'restore';

export type PremiumState = {
  /** The locked action that opened the Upgrade screen. It runs after a purchase. */
  pendingAction: (() => void) | null;
  activeRequest: BillingRequest | null;
  isAwaitingApproval: boolean;
  /** The store's localized price, once loaded. */
  price: string | null;
};

export type PremiumStore = StoreApi<PremiumState> & {
  /** Updates the cached entitlement from the store, and keeps it when the store does not answer. */
  refreshEntitlement(): Promise<void>;
  /** Resolves to whether the store answered. */
  loadPrice(): Promise<boolean>;
  /** Resolves to null, without calling the store, while another request is active. */
  sendRequest(request: BillingRequest): Promise<BillingOutcome | null>;
  /** Clears `pendingAction`, and runs it if the user has premium. */
  settlePendingAction(): void;
};

export type PremiumDependencies = { services: Services; entitlement: RecordStore<Entitlement> };

export function createPremiumStore({
  services: { billing },
  entitlement,
}: PremiumDependencies): PremiumStore {
  const store = createStore<PremiumState>(() => ({
    pendingAction: null,
    activeRequest: null,
    isAwaitingApproval: false,
    price: null,
  }));
  // Queries can overlap each other and a purchase. An answer older than the applied one is discarded.
  let lastSequence = 0;
  let appliedSequence = 0;

  function applyEntitlement(answer: Entitlement, sequence: number): void {
    if (sequence < appliedSequence) return;
    appliedSequence = sequence;
    if (answer.premium) store.setState({ isAwaitingApproval: false });
    // An unchanged status causes no write, so `verifiedAt` is the time at which it was first verified.
    entitlement.update((cached) => (cached.premium === answer.premium ? cached : answer));
  }

  /** An offline store answers from its cache, which can be empty. A price query shows that it is reachable. */
  async function confirmFreeAnswer(answer: Entitlement): Promise<Entitlement> {
    if (!answer.premium) await billing.getPrice();
    return answer;
  }

  async function refreshEntitlement(): Promise<void> {
    const sequence = ++lastSequence;
    const answer = await billing
      .getEntitlement()
      .then((result) => (entitlement.getState().data.premium ? confirmFreeAnswer(result) : result))
      .catch(() => null);
    if (answer) applyEntitlement(answer, sequence);
  }

  async function loadPrice(): Promise<boolean> {
    const price = await billing.getPrice().catch(() => null);
    store.setState({ price });
    return price !== null;
  }

  function applyAnswer(request: BillingRequest, answer: Entitlement): BillingOutcome {
    applyEntitlement(answer, ++lastSequence);
    store.setState({ isAwaitingApproval: false });
    if (request === 'buy') return 'purchased';
    return answer.premium ? 'restored' : 'nothing-to-restore';
  }

  async function sendRequest(request: BillingRequest): Promise<BillingOutcome | null> {
    if (store.getState().activeRequest) return null;
    store.setState({ activeRequest: request });
    const outcome = await billing[request]()
      .then(confirmFreeAnswer)
      .then(
        (answer) => applyAnswer(request, answer),
        (error: BillingError) => error.code,
      );
    store.setState({ activeRequest: null });
    if (outcome === 'pending') store.setState({ isAwaitingApproval: true });
    return outcome;
  }

  function settlePendingAction(): void {
    const { pendingAction } = store.getState();
    store.setState({ pendingAction: null });
    if (entitlement.getState().data.premium) pendingAction?.();
  }

  return { ...store, refreshEntitlement, loadPrice, sendRequest, settlePendingAction };
}
