import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/tokens';

type Props = {
  label: string;
  isLabelHidden?: boolean;
  /** The current value, shown opposite the label. */
  valueText?: string;
  error?: string;
  children: ReactNode;
};

/** The label above a control and the error below it. The control carries its own accessibility label. */
export function FieldFrame({ label, isLabelHidden, valueText, error, children }: Props): ReactNode {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <View aria-hidden style={styles.header}>
          <AppText variant="label" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          {valueText !== undefined && (
            <AppText variant="strong" color="accent" isNumeric>
              {valueText}
            </AppText>
          )}
        </View>
      )}
      {children}
      {error !== undefined && (
        <AppText variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
});
