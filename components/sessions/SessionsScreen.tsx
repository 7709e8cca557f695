import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/navigate-back';
import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { MAX_SESSION_COUNT, MAX_SESSION_NAME_LENGTH } from '@/constants/limits';
import { useIsPremium, useRunWithPremium } from '@/context/premium';
import { useStores } from '@/context/stores';
import { suggestSessionName } from '@/lib/sessions/session-name';
import type { SessionStore } from '@/stores/sessions/session-store';
import { SessionCard } from './SessionCard';

type OpenDialog = { kind: 'create' } | { kind: 'rename' | 'delete'; store: SessionStore };

const NAME_PROMPT = {
  label: 'Session name',
  maxLength: MAX_SESSION_NAME_LENGTH,
  requiredMessage: 'Enter a name.',
};

const getName = (store: SessionStore): string => store.getState().session.name;

export function SessionsScreen(): ReactNode {
  const { sessionList, toasts } = useStores();
  const { sessions, active } = useStore(sessionList);
  const isPremium = useIsPremium();
  const runWithPremium = useRunWithPremium();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  useEffect(() => void sessionList.loadAll(), [sessionList]);

  function openSession(store: SessionStore): void {
    if (store === active) return navigateBack();
    runWithPremium('sessions', () => {
      sessionList.select(store);
      navigateBack();
    });
  }

  function requestCreate(): void {
    if (sessions.length < MAX_SESSION_COUNT) runWithPremium('sessions', () => setDialog({ kind: 'create' }));
    else toasts.show(`You can have up to ${MAX_SESSION_COUNT} sessions. Delete one to add another.`, 'error');
  }

  function requestDelete(store: SessionStore): void {
    if (sessions.length > 1) setDialog({ kind: 'delete', store });
    else toasts.show('Your only session can’t be deleted.', 'error');
  }

  return (
    <Screen title="Sessions" subtitle={isPremium ? `${sessions.length} of ${MAX_SESSION_COUNT}` : undefined}>
      {sessions.map((store) => (
        <SessionCard
          key={store.id}
          store={store}
          isActive={store === active}
          isLocked={!isPremium && store !== active}
          onOpen={() => openSession(store)}
          onRename={() => setDialog({ kind: 'rename', store })}
          onDelete={() => requestDelete(store)}
        />
      ))}
      <Button label="New session" icon={isPremium ? 'add' : 'lock-closed'} onPress={requestCreate} />
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        Each session has its own history and memory.{' '}
        {isPremium
          ? 'Swipe the display to switch.'
          : `Premium keeps up to ${MAX_SESSION_COUNT} open at once.`}
      </AppText>

      {dialog?.kind === 'create' && (
        <TextPromptDialog
          {...NAME_PROMPT}
          title="New session"
          initialText={suggestSessionName(sessions.map(getName))}
          onSave={(name) => {
            void sessionList.add(name);
            navigateBack();
          }}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'rename' && (
        <TextPromptDialog
          {...NAME_PROMPT}
          title="Rename session"
          initialText={getName(dialog.store)}
          onSave={(name) => dialog.store.update({ name })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'delete' && (
        <ConfirmDialog
          title={`Delete “${getName(dialog.store)}”?`}
          message="Its history and memory are deleted too. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => void sessionList.remove(dialog.store)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
