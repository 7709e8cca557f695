import type { ReactNode } from 'react';
import { CurrencyPicker } from '@/components/settings/CurrencyPicker';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function CurrencyRoute(): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader title="Currency" subtitle="Amounts aren’t converted" />
      <CurrencyPicker />
    </ScreenFrame>
  );
}
