import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/themes';
import { PaletteContext } from './palette';

/** Provides the palette of the selected theme and applies it to the status bar and the root view. */
export function ActivePaletteProvider({ children }: PropsWithChildren): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette.background]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
