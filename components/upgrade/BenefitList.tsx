import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PREMIUM_BENEFITS, type PremiumBenefit } from './premium-benefits';

type Props = {
  /** Listed first. */
  requestedBenefit: PremiumBenefit | undefined;
  isUnlocked: boolean;
};

export function BenefitList({ requestedBenefit, isUnlocked }: Props): ReactNode {
  const otherBenefits = PREMIUM_BENEFITS.filter((benefit) => benefit !== requestedBenefit);
  const benefits = requestedBenefit ? [requestedBenefit, ...otherBenefits] : otherBenefits;
  return (
    <Card isList>
      {benefits.map(({ feature, icon, title, description }) => (
        <ListRow
          key={feature}
          icon={icon}
          title={title}
          subtitle={description}
          accessory={isUnlocked && <Icon name="checkmark-circle" size={22} color="success" />}
        />
      ))}
    </Card>
  );
}
