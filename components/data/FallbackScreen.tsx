import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from '@/components/app/AppShell';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { MessageState } from '@/components/ui/MessageState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { contentStyles } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { DEFAULT_THEMES } from '@/constants/themes';
import { PaletteContext } from '@/context/palette';

const MAX_COLUMN_WIDTH = 480;

type Props = {
  icon: IconName;
  title: string;
  hint: string;
  /** The button to try first. */
  action?: ReactNode;
  rowsTitle: string;
  /** Rows with the further options, mildest first. */
  children: ReactNode;
};

/** Shown instead of the whole app. It uses neither the router nor the stored theme, which may be what failed. */
export function FallbackScreen({ action, rowsTitle, children, ...message }: Props): ReactNode {
  const { palette } = DEFAULT_THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  useAnnouncement(message.title);
  return (
    <PaletteContext value={palette}>
      <StatusBar />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppShell>
          <ScreenFrame>
            <ScrollView contentContainerStyle={styles.content}>
              <View style={[contentStyles.column, styles.column]}>
                <MessageState {...message}>{action}</MessageState>
                <Section title={rowsTitle}>
                  <Card isList>{children}</Card>
                </Section>
              </View>
            </ScrollView>
          </ScreenFrame>
        </AppShell>
      </SafeAreaProvider>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  column: { maxWidth: MAX_COLUMN_WIDTH, gap: 0 },
});
