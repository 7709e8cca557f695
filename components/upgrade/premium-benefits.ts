import type { IconName } from '@/components/ui/Icon';
import { MAX_SESSION_COUNT, MAX_UNDO_STEP_COUNT, PREMIUM_SLOT_COUNT } from '@/constants/limits';
import type { PremiumFeature } from '@/lib/premium/entitlement';

export type PremiumBenefit = {
  feature: PremiumFeature;
  icon: IconName;
  title: string;
  description: string;
  /** Heads the Upgrade screen when this feature opened it. */
  headline: string;
};

export const PREMIUM_BENEFITS: PremiumBenefit[] = [
  {
    feature: 'sessions',
    icon: 'layers-outline',
    title: `${MAX_SESSION_COUNT} sessions`,
    description: 'Separate history and memory',
    headline: 'Unlock a session for every job',
  },
  {
    feature: 'templates',
    icon: 'documents-outline',
    title: 'Templates',
    description: 'Save formulas and reuse them',
    headline: 'Unlock templates for your formulas',
  },
  {
    feature: 'undo',
    icon: 'arrow-undo-outline',
    title: 'Undo and redo',
    description: `Go back up to ${MAX_UNDO_STEP_COUNT} steps`,
    headline: 'Unlock undo and redo for mistakes',
  },
  {
    feature: 'slots',
    icon: 'grid-outline',
    title: `${PREMIUM_SLOT_COUNT} memory slots`,
    description: 'Twice as many per session',
    headline: 'Unlock twice the memory slots',
  },
  {
    feature: 'themes',
    icon: 'color-palette-outline',
    title: 'Premium themes',
    description: 'More looks, light and dark',
    headline: 'Unlock every premium theme',
  },
];
