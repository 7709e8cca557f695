import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_HISTORY_ENTRY_COUNT, MAX_UNDO_STEP_COUNT } from '@/constants/limits';
import type { Calculation } from '@/lib/calculator/calculator-state';
import {
  applyHistoryChange,
  getAppendChange,
  NO_HISTORY_CHANGE,
  type HistoryChange,
} from '@/lib/history/history-change';
import { getOperators, type HistoryEntry } from '@/lib/history/history-entry';
import { formatLimit } from '@/lib/number-format/format-number';
import { EMPTY_JOURNAL, type Journal } from '@/lib/sessions/journal-pages';
import { getSessionKey, type Session } from '@/lib/sessions/session';
import {
  ACTION_LABELS,
  applyStep,
  captureCalculator,
  revertStep,
  type ActionKind,
  type UndoStep,
} from '@/lib/undo/undo-step';
import type { Repository } from '../persistence/repository';
import type { ToastStore } from '../toast-store';
import { openJournalStorage, type JournalStorage } from './journal-storage';

const HISTORY_FULL_MESSAGE = `All ${formatLimit(MAX_HISTORY_ENTRY_COUNT)} history entries are pinned, so this one wasn’t saved. Unpin some to make room.`;

export type SessionDependencies = { repository: Repository; toasts: ToastStore; createId: () => string };

/** The journal's fields are empty until `isJournalLoaded`. */
export type SessionState = Journal & { session: Session; isJournalLoaded: boolean };

/** An undoable action. */
export type SessionAction = {
  kind: ActionKind;
  changes?: Partial<Pick<Session, 'calculator' | 'memory'>>;
  /** Appended to the history. */
  calculation?: Calculation & { templateName?: string };
  historyChange?: HistoryChange;
};

export type SessionStore = StoreApi<SessionState> & {
  id: string;
  loadJournal(): Promise<unknown>;
  /** Applies and stores `changes` without an undo step. */
  update(changes: Partial<Session>): void;
  perform(action: SessionAction): void;
  undo(): void;
  redo(): void;
  /** Stops storing changes. Resolves when the store can queue no further write. */
  close(): Promise<void>;
};

export function createSessionStore(initialSession: Session, dependencies: SessionDependencies): SessionStore {
  const { repository, toasts, createId } = dependencies;
  const { id } = initialSession;
  const store = createStore<SessionState>(() => ({
    ...EMPTY_JOURNAL,
    session: initialSession,
    isJournalLoaded: false,
  }));
  let storage: JournalStorage | null = null;
  let storagePromise: Promise<JournalStorage> | null = null;
  let isClosed = false;
  const deferredOperations: ((storage: JournalStorage) => void)[] = [];

  function loadJournal(): Promise<JournalStorage> {
    storagePromise ??= openJournalStorage(repository, id, initialSession.revision).then((opened) => {
      storage = opened;
      store.setState({ ...opened.initialJournal, isJournalLoaded: true });
      for (const operation of deferredOperations.splice(0)) operation(opened);
      return opened;
    });
    return storagePromise;
  }

  function runWithJournal(operation: (storage: JournalStorage) => void): void {
    if (isClosed) return;
    if (storage) return operation(storage);
    deferredOperations.push(operation);
    void loadJournal();
  }

  /** The session record is written last, because its revision commits the change. */
  function commit(journalStorage: JournalStorage, state: Journal & { session: Session }): void {
    store.setState(state);
    journalStorage.save(state);
    repository.write(getSessionKey(id), state.session);
  }

  function getHistoryChange({ calculation, historyChange }: SessionAction, minSeq: number): HistoryChange {
    if (!calculation) return historyChange ?? NO_HISTORY_CHANGE;
    const { history } = store.getState();
    const entry: HistoryEntry = {
      id: createId(),
      seq: Math.max(minSeq, (history.at(-1)?.seq ?? -1) + 1),
      ...calculation,
      ops: getOperators(calculation.expression),
      pinned: false,
      comment: null,
      createdAt: Date.now(),
    };
    const change = getAppendChange(history, entry);
    if (!change) toasts.show(HISTORY_FULL_MESSAGE, 'error');
    return change ?? NO_HISTORY_CHANGE;
  }

  function perform(action: SessionAction): void {
    const { changes = {} } = action;
    const previous = store.getState().session;
    const previousFields = {
      ...(changes.calculator && { calculator: previous.calculator }),
      ...(changes.memory && { memory: previous.memory }),
    };
    // The display never waits for the journal to load.
    store.setState({ session: { ...previous, ...changes } });

    runWithJournal((journalStorage) => {
      const { session, history, undoSteps, redoSteps } = store.getState();
      const latestStep = redoSteps.at(-1) ?? undoSteps.at(-1);
      const step: UndoStep = {
        seq: Math.max(journalStorage.minStepSeq, (latestStep?.seq ?? -1) + 1),
        kind: action.kind,
        before: { revision: session.revision, ...previousFields },
        after: { revision: createId(), ...changes },
        ...getHistoryChange(action, journalStorage.minEntrySeq),
      };
      commit(journalStorage, {
        session: { ...session, revision: step.after.revision },
        history: applyHistoryChange(history, step),
        undoSteps: [...undoSteps, step].slice(-MAX_UNDO_STEP_COUNT),
        redoSteps: [],
      });
    });
  }

  function undoStep(journalStorage: JournalStorage): void {
    const state = store.getState();
    const step = state.undoSteps.at(-1);
    if (!step) return toasts.show('Nothing to undo');
    const undoneStep = captureCalculator(step, 'after', state.session.calculator);
    const stacks = { undoSteps: state.undoSteps.slice(0, -1), redoSteps: [undoneStep, ...state.redoSteps] };
    commit(journalStorage, { ...revertStep(state, step), ...stacks });
    toasts.show(`Undid ${ACTION_LABELS[step.kind]}`);
  }

  function redoStep(journalStorage: JournalStorage): void {
    const state = store.getState();
    const [step, ...redoSteps] = state.redoSteps;
    if (!step) return toasts.show('Nothing to redo');
    const undoSteps = [...state.undoSteps, captureCalculator(step, 'before', state.session.calculator)];
    commit(journalStorage, { ...applyStep(state, step), undoSteps, redoSteps });
    toasts.show(`Redid ${ACTION_LABELS[step.kind]}`);
  }

  return {
    ...store,
    id,
    loadJournal,
    update(changes) {
      const session = { ...store.getState().session, ...changes };
      store.setState({ session });
      if (!isClosed) repository.write(getSessionKey(id), session);
    },
    perform,
    undo: () => runWithJournal(undoStep),
    redo: () => runWithJournal(redoStep),
    async close() {
      isClosed = true;
      await storagePromise;
    },
  };
}
