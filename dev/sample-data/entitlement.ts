import { PREMIUM_PRODUCT_ID, type Entitlement } from '@/lib/premium/entitlement';

export const PREMIUM_ENTITLEMENT: Entitlement = {
  premium: true,
  productId: PREMIUM_PRODUCT_ID,
  verifiedAt: Date.UTC(2027, 0, 1),
};
