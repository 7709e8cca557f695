import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '@/context/create-required-context';

const [DialogCountContext, useSetDialogCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('DialogCountContext');

/** Hides the screens from screen readers while the calling component is mounted. */
export function useHideScreens(): void {
  const setDialogCount = useSetDialogCount();
  useEffect(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [setDialogCount]);
}

/**
 * Draws dialogs above `children`. They are not native modals, because iOS cannot present a share sheet,
 * a file picker or a second modal while one is being dismissed.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </DialogCountContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
