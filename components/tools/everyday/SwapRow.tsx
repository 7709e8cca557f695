import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/constants/tokens';

/** The height of a field's label and the gap below it. */
const LABEL_HEIGHT = 22;

type Props = { swapLabel: string; onSwap: () => void; children: ReactNode };

/** Two stacked fields and a button that exchanges their values. */
export function SwapRow({ swapLabel, onSwap, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.fields}>{children}</View>
      <IconButton
        icon="swap-vertical"
        color="accent"
        accessibilityLabel={swapLabel}
        onPress={onSwap}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fields: { flex: 1, gap: SPACE.md },
  button: { width: 48, height: 48, marginTop: LABEL_HEIGHT },
});
