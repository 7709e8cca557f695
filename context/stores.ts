import { useStore } from 'zustand';
import type { RecordDefinition } from '@/lib/storage/record-definition';
import type { AppStores } from '@/stores/app-stores';
import type { StorageStatus } from '@/stores/persistence/repository';
import type { RecordState, RecordStore } from '@/stores/persistence/record-store';
import { createRequiredContext } from './create-required-context';

export const [StoresContext, useStores] = createRequiredContext<AppStores>('StoresContext');

/** Provides a function that replaces all stores with new ones read from storage, and remounts every screen. */
export const [ReloadContext, useReloadStores] = createRequiredContext<() => Promise<void>>('ReloadContext');

/** Subscribes to a stored record, which is read at first use. */
export function useRecord<Data>(
  definition: RecordDefinition<Data>,
): RecordState<Data> & Pick<RecordStore<Data>, 'update'> {
  const store = useStores().records.get(definition);
  return { ...useStore(store), update: store.update };
}

export function useStorageStatus(): StorageStatus {
  return useStore(useStores().repository.status);
}
