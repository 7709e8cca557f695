import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { SectionLabel } from './SectionLabel';

/** An uppercase label above a group of cards. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm, marginTop: SPACE.sm } });
