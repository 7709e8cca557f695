import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import appConfig from '@/app.json';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const PRIVACY_STATEMENT =
  'No account, no ads, no tracking. What you enter leaves this device only when you copy or share it. ' +
  'The only outside contact is with your app store, for Premium.';

export function AboutSection(): ReactNode {
  const { name, version } = appConfig.expo;
  return (
    <Section title="About">
      <Card isList>
        <ListRow icon="calculator-outline" title={name} subtitle={`Version ${version}`} />
        <ListRow
          icon="shield-checkmark-outline"
          title="Your data stays with you"
          subtitle={PRIVACY_STATEMENT}
          style={styles.longRow}
        />
        <ListRow
          icon="document-text-outline"
          title="Open-source licenses"
          onPress={() => router.navigate('/settings/licenses')}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ longRow: { alignItems: 'flex-start' } });
