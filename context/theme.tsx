import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DEFAULT_THEMES, THEMES, type Theme } from '@/constants/themes';
import { PaletteContext } from './palette';
import { useIsPremium } from './premium';
import { useServices } from './services';
import { useSetting } from './settings';

/** A premium theme stays stored after a downgrade; the app follows the system until premium returns. */
export function useActiveTheme(): { theme: Theme; isFollowingSystem: boolean } {
  const themeId = useSetting('themeId');
  const isPremium = useIsPremium();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const selectedTheme = THEMES.find((theme) => theme.id === themeId && (isPremium || !theme.isPremium));
  return { theme: selectedTheme ?? DEFAULT_THEMES[systemScheme], isFollowingSystem: !selectedTheme };
}

/** Provides the active theme's palette and applies it to the system bars, the root view and native controls. */
export function ActivePaletteProvider({ children }: PropsWithChildren): ReactNode {
  const { theme, isFollowingSystem } = useActiveTheme();
  const { palette } = theme;
  const { systemUi } = useServices();
  const nativeScheme = isFollowingSystem ? null : palette.scheme;
  const barContentStyle = palette.scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette.background]);

  useEffect(() => {
    systemUi.setColorScheme(nativeScheme);
  }, [systemUi, nativeScheme]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </PaletteContext>
  );
}
