import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { contentStyles, ScrollContent } from '@/components/ui/ScrollContent';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { useIsPremium } from '@/context/premium';
import { BenefitList } from './BenefitList';
import { PREMIUM_BENEFITS } from './premium-benefits';
import { PurchaseControls } from './PurchaseControls';
import { UpgradeHero } from './UpgradeHero';
import { usePendingAction } from './use-pending-action';

const MIN_REGULAR_HEIGHT = 700;

const OFFER = {
  headline: 'A calculator for every job you juggle',
  caption: 'Pay once. No subscription, no account.',
};
const CONFIRMATION = {
  headline: 'Premium is yours. Thank you!',
  caption: 'Everything is unlocked for good.',
};

/** `feature` comes from the URL, so it can be any text. */
export function UpgradeScreen({ feature }: { feature?: string }): ReactNode {
  const isPremium = useIsPremium();
  const { width, height } = useWindowDimensions();
  usePendingAction();
  useAnnouncement(isPremium ? CONFIRMATION.headline : null);

  const isCompact = height < MIN_REGULAR_HEIGHT;
  const benefit = PREMIUM_BENEFITS.find((candidate) => candidate.feature === feature);
  const heroText = isPremium ? CONFIRMATION : { ...OFFER, headline: benefit?.headline ?? OFFER.headline };
  const hero = <UpgradeHero {...heroText} isCompact={isCompact} />;
  const benefits = <BenefitList requestedBenefit={benefit} isUnlocked={isPremium} />;
  const controls = isPremium ? <Button label="Done" onPress={navigateBack} /> : <PurchaseControls />;

  return (
    <ScreenFrame>
      <ScreenHeader title="Upgrade" />
      {isCompact && width > height ? (
        <View style={styles.columns}>
          <ScrollContent style={styles.column}>
            {hero}
            {controls}
          </ScrollContent>
          <ScrollContent style={styles.column} tabIndex={0}>
            {benefits}
          </ScrollContent>
        </View>
      ) : (
        <>
          <ScrollContent tabIndex={0}>
            {hero}
            {benefits}
          </ScrollContent>
          <View style={[contentStyles.column, styles.footer]}>{controls}</View>
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  column: { flex: 1 },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
