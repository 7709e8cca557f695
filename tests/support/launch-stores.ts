import { createFakeServices } from '@/dev/fakes/fake-services';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { parseKeySequence } from '@/dev/key-sequence';
import { loadAppStores } from '@/stores/app-stores';

/** Starts the real stores on `storage` and completes the loads that follow the first frame. */
export async function launchStores(storage = createMemoryStorage(), serviceOverrides = {}) {
  const services = createFakeServices({ ...serviceOverrides, storage });
  const stores = await loadAppStores(services);
  await stores.sessionList.loadAll();
  await stores.sessionList.getState().active.loadJournal();
  return {
    ...stores,
    storage,
    services,
    getActiveStore: () => stores.sessionList.getState().active,
    getActiveState: () => stores.sessionList.getState().active.getState(),
    typeKeys: (sequence) => parseKeySequence(sequence).forEach(stores.calculator.pressKey),
    async relaunch() {
      await stores.repository.flush();
      await stores.repository.close();
      return launchStores(storage, services);
    },
    /** Discards the writes that are still queued, as a killed process does, and launches on working storage. */
    async killAndRelaunch() {
      await stores.repository.close();
      storage.remainingWriteCount = Infinity;
      return launchStores(storage, services);
    },
  };
}
