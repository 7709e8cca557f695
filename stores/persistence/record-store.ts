import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordDefinition } from '@/lib/storage/record-definition';
import type { Repository } from './repository';

export type RecordState<Data> = { data: Data; isLoaded: boolean };

/** One stored record held in memory. `data` is the default until `isLoaded`. */
export type RecordStore<Data> = StoreApi<RecordState<Data>> & {
  loaded: Promise<void>;
  /** Replaces the data and queues its write. An update made before the load is applied after it. */
  update(getNextData: (data: Data) => Data): void;
};

export type RecordStores = {
  /** Returns the one store for `definition.key`. The first call starts reading the record. */
  get<Data>(definition: RecordDefinition<Data>): RecordStore<Data>;
};

function createRecordStore<Data>(
  repository: Repository,
  definition: RecordDefinition<Data>,
): RecordStore<Data> {
  const store = createStore<RecordState<Data>>(() => ({
    data: definition.recover(undefined),
    isLoaded: false,
  }));
  const loaded = repository.read(definition).then((data) => store.setState({ data, isLoaded: true }));

  function update(getNextData: (data: Data) => Data): void {
    if (!store.getState().isLoaded) return void loaded.then(() => update(getNextData));
    const data = getNextData(store.getState().data);
    if (data === store.getState().data) return;
    store.setState({ data });
    repository.write(definition.key, data);
  }

  return { ...store, loaded, update };
}

export function createRecordStores(repository: Repository): RecordStores {
  const storesByKey = new Map<string, unknown>();
  return {
    get<Data>(definition: RecordDefinition<Data>) {
      if (!storesByKey.has(definition.key)) {
        storesByKey.set(definition.key, createRecordStore(repository, definition));
      }
      return storesByKey.get(definition.key) as RecordStore<Data>;
    },
  };
}
