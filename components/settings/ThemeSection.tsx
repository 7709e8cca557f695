import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DEFAULT_THEMES, SYSTEM_THEME_ID, THEMES, type Theme } from '@/constants/themes';
import { SPACE } from '@/constants/tokens';
import { useIsPremium, useRunWithPremium } from '@/context/premium';
import { useUpdateSettings } from '@/context/settings';
import { useActiveTheme } from '@/context/theme';
import { ThemeTile } from './ThemeTile';

const COLOR_SCHEMES = ['light', 'dark'] as const;

export function ThemeSection(): ReactNode {
  const { theme: activeTheme, isFollowingSystem } = useActiveTheme();
  const isPremium = useIsPremium();
  const runWithPremium = useRunWithPremium();
  const updateSettings = useUpdateSettings();

  function selectTheme(theme: Theme): void {
    const saveTheme = (): void => updateSettings({ themeId: theme.id });
    if (theme.isPremium) runWithPremium('themes', saveTheme);
    else saveTheme();
  }

  return (
    <Section title="Theme">
      <Card isList>
        <View role="radiogroup" accessibilityLabel="Theme" style={styles.grid}>
          {COLOR_SCHEMES.map((scheme) => (
            <View key={scheme} style={styles.row}>
              {THEMES.filter((theme) => theme.palette.scheme === scheme).map((theme) => (
                <ThemeTile
                  key={theme.id}
                  theme={theme}
                  isSelected={theme === activeTheme}
                  isLocked={theme.isPremium && !isPremium}
                  onPress={() => selectTheme(theme)}
                />
              ))}
            </View>
          ))}
        </View>
        <SwitchRow
          icon="contrast-outline"
          title="Match device"
          subtitle={`Uses ${DEFAULT_THEMES.light.name} or ${DEFAULT_THEMES.dark.name}`}
          value={isFollowingSystem}
          onChange={(isOn) => updateSettings({ themeId: isOn ? SYSTEM_THEME_ID : activeTheme.id })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.sm,
    padding: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  // The light and dark rows share one line on a wide screen.
  row: { flexDirection: 'row', flexGrow: 1, flexBasis: 250 },
});
