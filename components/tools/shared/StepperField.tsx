import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { announceMessage } from '@/components/ui/announce-message';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/constants/tokens';
import { Decimal } from '@/lib/decimal';
import { isDecimalString } from '@/lib/number-format/number-editing';
import type { Field } from '@/lib/tools/form/fields';
import { FieldFrame } from './FieldFrame';
import { NO_VALUE, useFormatters } from './use-formatters';

type Props = { label: string; field: Field; step?: number };

/** Minus and plus buttons that keep a number within the field's range. */
export function StepperField({ label, field, step = 1 }: Props): ReactNode {
  const { formatDecimal } = useFormatters();
  const { min, max } = field.range ?? { min: '0', max: 'Infinity' };
  const isNumber = isDecimalString(field.value);
  const value = new Decimal(isNumber ? field.value : min);
  const valueText = isNumber ? formatDecimal(value) : NO_VALUE;

  function changeBy(amount: number): void {
    const nextValue = value.plus(amount).toNearest(step).clamp(min, max);
    field.onChange(nextValue.toString());
    announceMessage(`${label}: ${formatDecimal(nextValue)}`);
  }

  return (
    <FieldFrame label={label} isLabelHidden error={field.error}>
      <View style={styles.row}>
        <AppText variant="strong" aria-hidden style={styles.label}>
          {label}
        </AppText>
        <IconButton
          icon="remove"
          accessibilityLabel={`Decrease ${label}`}
          disabled={value.lte(min)}
          onPress={() => changeBy(-step)}
        />
        <View accessible role="group" accessibilityLabel={`${label}: ${valueText}`}>
          <AppText variant="title" isNumeric style={styles.value}>
            {valueText}
          </AppText>
        </View>
        <IconButton
          icon="add"
          accessibilityLabel={`Increase ${label}`}
          disabled={value.gte(max)}
          onPress={() => changeBy(step)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flex: 1 },
  value: { minWidth: 44, textAlign: 'center' },
});
