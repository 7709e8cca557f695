import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@/components/app/AppProviders';
import { createFakeServices } from '@/dev/fakes/fake-services';
import { createSeededStorage } from '@/dev/fakes/memory-storage';
import { PREMIUM_ENTITLEMENT } from '@/dev/sample-data/entitlement';

const FRAME_DURATION_MS = 16;

/** Advances the fake clock and settles the promises and renders that result. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(services, initialUrl) {
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  const { getPathname } = renderRouter('./app', { initialUrl, wrapper });
  await advanceTime();
  await advanceTime();
  return {
    services,
    getPathname,
    /** Simulates a force-quit and a new launch on the same storage. */
    async relaunch(url = initialUrl) {
      // A write starts after the frame that shows its change.
      await advanceTime(FRAME_DURATION_MS);
      screen.unmount();
      return mountApp(services, url);
    },
  };
}

/** Starts the whole app at `url`. `records` maps storage keys to record data; `services` replaces fakes. */
export function renderApp({ url = '/', isPremium = false, records = {}, services = {} } = {}) {
  const storage = createSeededStorage(isPremium ? { entitlement: PREMIUM_ENTITLEMENT, ...records } : records);
  return mountApp(createFakeServices({ storage, ...services }), url);
}
