import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** Asks before the screen is left by any means: the header, Android's back button or the iOS back swipe. */
export function UnsavedChangesGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They haven’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
