import * as v from 'valibot';
import { timestampSchema } from '@/lib/storage/field-schemas';
import type { RecordDefinition } from '@/lib/storage/record-definition';

export const PREMIUM_PRODUCT_ID = 'sumdeck_premium';

export type PremiumFeature = 'sessions' | 'templates' | 'undo' | 'slots' | 'themes';

const entitlementSchema = v.object({
  premium: v.boolean(),
  productId: v.string(),
  verifiedAt: timestampSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { premium: false, productId: PREMIUM_PRODUCT_ID, verifiedAt: 0 };

export const ENTITLEMENT_RECORD: RecordDefinition<Entitlement> = {
  key: 'entitlement',
  schema: entitlementSchema,
  recover: () => FREE_ENTITLEMENT,
};
