import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { navigateBack } from '@/components/ui/navigate-back';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useIsPremium } from '@/context/premium';
import { BenefitList } from './BenefitList';
import { PREMIUM_BENEFITS } from './premium-benefits';
import { PurchaseControls } from './PurchaseControls';
import { UpgradeHero } from './UpgradeHero';
import { UpgradeLayout, useIsCompactHeight } from './UpgradeLayout';
import { usePendingAction } from './use-pending-action';
import { usePurchaseFlow } from './use-purchase-flow';

const OFFER = {
  headline: 'A calculator for every job you juggle',
  caption: 'Pay once. No subscription, no account.',
};
const CONFIRMATION = { headline: 'Premium is yours. Thank you!', caption: 'Every feature is unlocked.' };

/** `feature` comes from the URL, so it can be any text. */
export function UpgradeScreen({ feature }: { feature?: string }): ReactNode {
  const isPremium = useIsPremium();
  const isCompact = useIsCompactHeight();
  const purchaseFlow = usePurchaseFlow();
  usePendingAction();
  useAnnouncement(isPremium ? CONFIRMATION.headline : null);

  const benefit = PREMIUM_BENEFITS.find((candidate) => candidate.feature === feature);
  const heroText = isPremium ? CONFIRMATION : { ...OFFER, headline: benefit?.headline ?? OFFER.headline };
  return (
    <ScreenFrame>
      <ScreenHeader title="Upgrade" />
      <UpgradeLayout
        hero={<UpgradeHero {...heroText} isCompact={isCompact} />}
        benefits={<BenefitList requestedBenefit={benefit} isUnlocked={isPremium} />}
        controls={
          isPremium ? <Button label="Done" onPress={navigateBack} /> : <PurchaseControls {...purchaseFlow} />
        }
      />
    </ScreenFrame>
  );
}
