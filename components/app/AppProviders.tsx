import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { RenderErrorBoundary } from '@/components/data/RenderErrorBoundary';
import { StorageGuard } from '@/components/data/StorageGuard';
import { LocaleProvider } from '@/context/locale';
import { ServicesContext } from '@/context/services';
import { ReloadContext, StoresContext } from '@/context/stores';
import { ActivePaletteProvider } from '@/context/theme';
import type { Services } from '@/services/services';
import { loadAppStores, type AppStores } from '@/stores/app-stores';
import { useAppFonts } from './use-app-fonts';

/** `reloadCount` is the key of the screens, so that no component keeps state from the previous stores. */
type LoadedStores = { stores: AppStores; reloadCount: number };

/** Renders nothing until the fonts and the start-up records are loaded; the splash screen covers that time. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const [loaded, setLoaded] = useState<LoadedStores | null>(null);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    void loadAppStores(services).then((stores) => setLoaded({ stores, reloadCount: 0 }));
  }, [services]);

  useEffect(() => {
    // Starts pending writes at once: timers stop in the background, where the system may kill the app.
    const subscription = AppState.addEventListener('change', () => void loaded?.stores.repository.flush());
    return () => subscription.remove();
  }, [loaded]);

  if (!loaded || !areFontsReady) return null;
  const { stores, reloadCount } = loaded;

  async function reloadStores(): Promise<void> {
    await stores.repository.flush();
    await stores.repository.close();
    setLoaded({ stores: await loadAppStores(services), reloadCount: reloadCount + 1 });
  }

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ReloadContext value={reloadStores}>
          <StorageGuard key={reloadCount}>
            <RenderErrorBoundary>
              <LocaleProvider>
                <ActivePaletteProvider>{children}</ActivePaletteProvider>
              </LocaleProvider>
            </RenderErrorBoundary>
          </StorageGuard>
        </ReloadContext>
      </StoresContext>
    </ServicesContext>
  );
}
