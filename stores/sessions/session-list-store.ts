import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_SESSION_COUNT } from '@/constants/limits';
import {
  createSession,
  DEFAULT_SESSION_NAME,
  defineSessionRecord,
  getSessionKey,
  getStoredSessionIds,
  isKeyOfSession,
  SESSION_LIST_RECORD,
  type Session,
  type SessionList,
} from '@/lib/sessions/session';
import { createSessionStore, type SessionDependencies, type SessionStore } from './session-store';

// A constant, so that a launch that cannot list the keys does not create a second first session.
const FIRST_SESSION_ID = 'main';

export type SessionListState = {
  active: SessionStore;
  /** Holds only the active session until `loadAll` resolves. */
  sessions: SessionStore[];
};

export type SessionListStore = StoreApi<SessionListState> & {
  /** Reads the record of every session, but no journal. */
  loadAll(): Promise<void>;
  select(session: SessionStore): void;
  /** Creates and selects a session. Does nothing at the limit. */
  add(name: string): Promise<void>;
  /** Removes a session with all its records. Does nothing for the last session. */
  remove(session: SessionStore): Promise<void>;
};

export async function loadSessionListStore(dependencies: SessionDependencies): Promise<SessionListStore> {
  const { repository, createId } = dependencies;

  function createEmptySession(id: string, name: string): Session {
    return createSession({ id, name, createdAt: Date.now(), revision: createId() });
  }

  async function readSession(id: string): Promise<SessionStore> {
    const name = id === FIRST_SESSION_ID ? DEFAULT_SESSION_NAME : 'Recovered session';
    const session = await repository.read(defineSessionRecord(createEmptySession(id, name)));
    return createSessionStore({ ...session, id }, dependencies);
  }

  const storedList = await repository.read(SESSION_LIST_RECORD);
  let { deletedIds } = storedList;

  /** Includes sessions that have a record but are missing from a corrupt or outdated list. */
  async function findSessionIds(): Promise<string[]> {
    const storedIds = getStoredSessionIds((await repository.listKeys()) ?? []);
    return [...new Set([...storedList.sessionIds, ...storedIds])].filter((id) => !deletedIds.includes(id));
  }

  const activeId = storedList.activeId ?? (await findSessionIds())[0] ?? FIRST_SESSION_ID;
  const initialSession = await readSession(activeId);
  const store = createStore<SessionListState>(() => ({ active: initialSession, sessions: [initialSession] }));

  function saveList(): void {
    const { active, sessions } = store.getState();
    const list: SessionList = { sessionIds: sessions.map(({ id }) => id), activeId: active.id, deletedIds };
    repository.write(SESSION_LIST_RECORD.key, list);
  }

  async function removeDeletedRecords(): Promise<void> {
    const ids = deletedIds;
    if (ids.length === 0) return;
    // Queued writes may create keys that must be listed.
    const keys = (await repository.flush()) ? await repository.listKeys() : null;
    if (!keys) return;
    const deletedKeys = keys.filter((key) => ids.some((id) => isKeyOfSession(key, id)));
    deletedKeys.forEach(repository.remove);
    // The repository does not remove a key that it could not read, so the next launch tries again.
    if (deletedKeys.some(repository.isUnreadable)) return;
    deletedIds = deletedIds.filter((id) => !ids.includes(id));
    saveList();
  }

  async function readAllSessions(): Promise<void> {
    const ids = [...new Set([...(await findSessionIds()), activeId])];
    const sessions = await Promise.all(ids.map((id) => (id === activeId ? initialSession : readSession(id))));
    if (storedList.sessionIds.length === 0) {
      sessions.sort((left, right) => left.getState().session.createdAt - right.getState().session.createdAt);
    }
    store.setState({ sessions });
    if (ids.length !== storedList.sessionIds.length) saveList();
    await removeDeletedRecords();
  }

  let allSessionsPromise: Promise<void> | null = null;
  const loadAll = (): Promise<void> => (allSessionsPromise ??= readAllSessions());

  function select(session: SessionStore): void {
    const { active, sessions } = store.getState();
    if (session === active || !sessions.includes(session)) return;
    store.setState({ active: session });
    saveList();
  }

  return {
    ...store,
    loadAll,
    select,
    async add(name) {
      await loadAll();
      const { sessions } = store.getState();
      if (sessions.length >= MAX_SESSION_COUNT) return;
      const session = createEmptySession(createId(), name);
      const sessionStore = createSessionStore(session, dependencies);
      repository.write(getSessionKey(session.id), session);
      store.setState({ sessions: [...sessions, sessionStore] });
      select(sessionStore);
    },
    async remove(session) {
      await loadAll();
      const { active, sessions } = store.getState();
      const remaining = sessions.filter((candidate) => candidate !== session);
      if (remaining.length === 0) return;
      deletedIds = [...deletedIds, session.id];
      const previousSession = remaining[Math.max(0, sessions.indexOf(session) - 1)];
      store.setState({ sessions: remaining, active: active === session ? previousSession : active });
      saveList();
      await session.close();
      await removeDeletedRecords();
    },
  };
}
