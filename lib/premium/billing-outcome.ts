/** How a purchase or a restore ended. */
export type BillingOutcome =
  'purchased' | 'restored' | 'nothing-to-restore' | 'pending' | 'cancelled' | 'unavailable';

export const BILLING_OUTCOME_MESSAGES: Record<BillingOutcome, string> = {
  purchased: 'Premium unlocked. Thank you!',
  restored: 'Premium restored',
  'nothing-to-restore': 'No purchase found for this store account',
  pending: 'Waiting for approval. Premium unlocks when the payment goes through.',
  cancelled: 'Canceled. You were not charged.',
  unavailable: 'Store unavailable, try later',
};
