import { PENDING_OPERATION_RECORD } from '@/lib/backup/pending-operation';
import { ENTITLEMENT_RECORD, type Entitlement } from '@/lib/premium/entitlement';
import { SETTINGS_RECORD, type Settings } from '@/lib/settings/settings';
import type { Services } from '@/services/services';
import { applyOperation } from './data/data-operations';
import { createRecordStores, type RecordStore, type RecordStores } from './persistence/record-store';
import { createRepository, type Repository } from './persistence/repository';
import { createPremiumStore, type PremiumStore } from './premium-store';
import { createCalculatorActions, type CalculatorActions } from './sessions/calculator-actions';
import { createHistoryActions, type HistoryActions } from './sessions/history-actions';
import { loadSessionListStore, type SessionListStore } from './sessions/session-list-store';
import type { SessionStore } from './sessions/session-store';
import { createToastStore, type ToastStore } from './toast-store';

const COMPLETION_MESSAGES = { restore: 'Backup restored', erase: 'All data erased' };

export type AppStores = {
  repository: Repository;
  records: RecordStores;
  settings: RecordStore<Settings>;
  entitlement: RecordStore<Entitlement>;
  premium: PremiumStore;
  toasts: ToastStore;
  sessionList: SessionListStore;
  calculator: CalculatorActions;
  history: HistoryActions;
};

/** Reads only what the first frame needs. Every other record is read at first use. */
async function readStores(repository: Repository, services: Services): Promise<AppStores> {
  const records = createRecordStores(repository);
  const settings = records.get(SETTINGS_RECORD);
  const entitlement = records.get(ENTITLEMENT_RECORD);
  const toasts = createToastStore();
  const [sessionList] = await Promise.all([
    loadSessionListStore({ repository, toasts, createId: services.random.createId }),
    settings.loaded,
    entitlement.loaded,
  ]);

  const getActiveStore = (): SessionStore => sessionList.getState().active;
  const isPremium = (): boolean => entitlement.getState().data.premium;
  return {
    repository,
    records,
    settings,
    entitlement,
    premium: createPremiumStore({ services, entitlement }),
    toasts,
    sessionList,
    calculator: createCalculatorActions({ getActiveStore, isPremium, toasts }),
    history: createHistoryActions(getActiveStore),
  };
}

/** Loads the stores, after applying a restore or an erase that is committed but not finished. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const repository = createRepository(services.storage);
  // The marker is read in parallel, because it is absent at almost every launch.
  const [operation, stores] = await Promise.all([
    repository.read(PENDING_OPERATION_RECORD),
    readStores(repository, services),
  ]);
  if (!operation) return stores;

  await repository.close();
  const outcome = await applyOperation(services, operation);
  if (outcome === 'failed') {
    repository.status.setState({ failedOperation: operation });
    return stores;
  }
  const nextStores = await readStores(createRepository(services.storage), services);
  if (outcome === 'completed') nextStores.toasts.show(COMPLETION_MESSAGES[operation]);
  else
    nextStores.toasts.show('The restore didn’t finish. Choose the backup file again in Settings.', 'error');
  return nextStores;
}
