import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ToastHost } from '@/components/ui/ToastHost';

/** The gesture root, keyboard tracking and overlay layers that surround every screen. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <OverlayHost>{children}</OverlayHost>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
