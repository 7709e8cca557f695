import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { LocaleProvider } from '@/context/locale';
import { ServicesContext } from '@/context/services';
import { ReloadContext, StoresContext } from '@/context/stores';
import { ActivePaletteProvider } from '@/context/theme';
import type { Services } from '@/services/services';
import { loadAppStores, type AppStores } from '@/stores/app-stores';
import { useAppFonts } from './use-app-fonts';

/** Renders nothing until the fonts and the start-up records are loaded; the splash screen covers that time. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const [stores, setStores] = useState<AppStores | null>(null);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    void loadAppStores(services).then(setStores);
  }, [services]);

  if (!stores || !areFontsReady) return null;

  async function reloadStores(): Promise<void> {
    await stores?.repository.close();
    setStores(await loadAppStores(services));
  }

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ReloadContext value={reloadStores}>
          <LocaleProvider>
            <ActivePaletteProvider>{children}</ActivePaletteProvider>
          </LocaleProvider>
        </ReloadContext>
      </StoresContext>
    </ServicesContext>
  );
}
