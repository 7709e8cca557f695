import type { ReactNode } from 'react';
import { LicenseList } from '@/components/settings/LicenseList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function LicensesRoute(): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader title="Licenses" subtitle="Open source in Sumdeck" />
      <LicenseList />
    </ScreenFrame>
  );
}
