import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { DEFAULT_THEMES, THEMES, type Theme } from '@/constants/themes';
import { PaletteContext } from './palette';
import { useIsPremium } from './premium';
import { useSetting } from './settings';

/** A premium theme stays stored after a downgrade; the app follows the system until premium returns. */
export function useActiveTheme(): { theme: Theme; isFollowingSystem: boolean } {
  const themeId = useSetting('themeId');
  const isPremium = useIsPremium();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const selectedTheme = THEMES.find((theme) => theme.id === themeId && (isPremium || !theme.isPremium));
  return { theme: selectedTheme ?? DEFAULT_THEMES[systemScheme], isFollowingSystem: !selectedTheme };
}

/** Provides the active theme's palette and applies it to the status bar, the root view and native controls. */
export function ActivePaletteProvider({ children }: PropsWithChildren): ReactNode {
  const { theme, isFollowingSystem } = useActiveTheme();
  const { palette } = theme;
  const nativeScheme = isFollowingSystem ? 'unspecified' : palette.scheme;

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette.background]);

  useEffect(() => {
    // Date pickers, share sheets and the iOS keyboard follow this override. react-native-web omits the method.
    Appearance.setColorScheme?.(nativeScheme);
  }, [nativeScheme]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
