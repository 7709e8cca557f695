import type { ReactNode } from 'react';
import { DataSection } from '@/components/data/DataSection';
import { Screen } from '@/components/ui/Screen';
import { PremiumSection } from '@/components/upgrade/PremiumSection';

export default function SettingsRoute(): ReactNode {
  return (
    <Screen title="Settings">
      <PremiumSection />
      <DataSection />
    </Screen>
  );
}
