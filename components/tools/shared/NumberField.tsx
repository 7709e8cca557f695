import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { NumberInput, numberInputStyles, type NumberInputProps } from '@/components/ui/NumberInput';
import { useCalculatorValue } from '@/context/sessions';
import { Decimal } from '@/lib/decimal';
import { roundForDisplay } from '@/lib/number-format/format-number';
import type { Field } from '@/lib/tools/form/fields';
import { isInRange } from '@/lib/tools/input-schemas';
import { useCurrency, useFormatters } from './use-formatters';

export type NumberFieldProps = Omit<NumberInputProps, 'value' | 'onChange' | 'error'> & {
  field: Field;
  /** Rounds the calculator's value. */
  maxDecimalPlaces?: number;
};

/** A number input bound to a form. Its keypad and sign button follow the field's range. */
export function NumberField({ field, maxDecimalPlaces, ...props }: NumberFieldProps): ReactNode {
  const [focusState, setFocusState] = useState<'untouched' | 'focused' | 'blurred'>('untouched');
  // Text without a digit is the start of a number while the user is typing.
  const isIncomplete = focusState === 'focused' && /^[-−.,]*$/.test(field.value);
  return (
    <NumberInput
      value={field.value}
      onChange={field.onChange}
      error={isIncomplete ? null : field.error}
      isInteger={field.range?.isInteger}
      isSigned={field.range?.min.startsWith('-')}
      onFocus={() => setFocusState('focused')}
      onBlur={() => setFocusState('blurred')}
      trailing={
        focusState !== 'untouched' && (
          <CalculatorValueButton field={field} maxDecimalPlaces={maxDecimalPlaces} />
        )
      }
      {...props}
    />
  );
}

/** `isUnitPrice` is for prices such as 1.799 a liter, which have more digits than the currency. */
export function MoneyField({
  isUnitPrice = false,
  suffix,
  ...props
}: NumberFieldProps & { isUnitPrice?: boolean }): ReactNode {
  const { symbol, isSymbolLeading, digits } = useCurrency();
  return (
    <NumberField
      prefix={isSymbolLeading ? symbol : undefined}
      suffix={isSymbolLeading ? suffix : `${symbol} ${suffix ?? ''}`.trim()}
      minFractionLength={digits}
      maxDecimalPlaces={isUnitPrice ? undefined : digits}
      isSingleSeparatorDecimal={isUnitPrice && digits > 0}
      {...props}
    />
  );
}

export function PercentField(props: NumberFieldProps): ReactNode {
  return <NumberField suffix="%" isSingleSeparatorDecimal {...props} />;
}

function CalculatorValueButton({
  field,
  maxDecimalPlaces,
}: Pick<NumberFieldProps, 'field' | 'maxDecimalPlaces'>): ReactNode {
  const calculatorValue = useCalculatorValue();
  const { formatDecimal } = useFormatters();
  if (calculatorValue === null) return null;
  const value = new Decimal(roundForDisplay(calculatorValue, maxDecimalPlaces)).toString();
  if (value === '0' || value === field.value || (field.range && !isInRange(value, field.range))) return null;
  return (
    <IconButton
      icon="calculator-outline"
      variant="plain"
      color="accent"
      accessibilityLabel={`Use the calculator’s value, ${formatDecimal(value)}`}
      onPress={() => field.onChange(value)}
      style={numberInputStyles.button}
    />
  );
}
