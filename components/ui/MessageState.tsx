import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = {
  icon: IconName;
  title: string;
  hint: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
};

/** An empty, locked or failed state. */
export function MessageState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile name={icon} size={64} />
      <AppText role="heading" aria-level={2} variant="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {hint}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
  text: { maxWidth: 320, textAlign: 'center' },
  title: { marginTop: SPACE.md },
  actions: { gap: SPACE.sm, marginTop: SPACE.md, minWidth: 200 },
});
