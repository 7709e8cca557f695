import type { ReactNode } from 'react';
import { AppShell } from '@/components/app/AppShell';
import { ScreenStack } from '@/components/app/ScreenStack';
import { StorageBanner } from '@/components/data/StorageBanner';
import { TimerAlert } from '@/components/tools/egg-timer/TimerAlert';

// A deep link opens its screen on top of the calculator.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <ScreenStack />
      <StorageBanner />
      <TimerAlert />
    </AppShell>
  );
}
