import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from '@/services/services';
import { AppProviders } from './AppProviders';
import { preloadAppFonts } from './use-app-fonts';

// AppShell hides the splash screen when the first frame is ready.
void preventAutoHideAsync();
preloadAppFonts();

const routes = require.context('../../app');

/** The root component of both entry points. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
