import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MIN_TARGET_SIZE } from '@/constants/tokens';
import type { Field } from '@/lib/tools/form/fields';

type Props = { label: string; note?: string; field: Field<boolean>; disabled?: boolean };

export function SwitchField({ label, note, field, disabled }: Props): ReactNode {
  return (
    <SwitchRow
      title={label}
      subtitle={note}
      value={field.value}
      onChange={field.onChange}
      disabled={disabled}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0, paddingVertical: 0 },
});
