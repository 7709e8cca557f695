/** How a purchase or a restore ended. */
export type BillingOutcome =
  'purchased' | 'restored' | 'nothing-to-restore' | 'pending' | 'cancelled' | 'unavailable';

export const BILLING_OUTCOME_MESSAGES: Record<BillingOutcome, string> = {
  purchased: 'Premium unlocked',
  restored: 'Premium restored',
  'nothing-to-restore': 'No purchase to restore',
  pending: 'Waiting for approval. Premium will unlock automatically.',
  cancelled: 'Canceled. You were not charged.',
  unavailable: 'Store unavailable, try later',
};
