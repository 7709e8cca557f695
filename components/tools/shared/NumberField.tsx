import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { NumberInput, type NumberInputProps } from '@/components/ui/NumberInput';
import { MIN_TARGET_SIZE, SPACE, TYPE_SCALE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useCalculatorValue } from '@/context/sessions';
import { Decimal } from '@/lib/decimal';
import { roundForDisplay } from '@/lib/number-format/format-number';
import { formatInputValue } from '@/lib/number-format/number-editing';
import { estimateTextWidth } from '@/lib/text-metrics';
import type { Field } from '@/lib/tools/form/fields';
import { isInRange } from '@/lib/tools/input-schemas';
import { useColumnWidth } from './FieldRow';
import { useCurrency } from './use-formatters';

const INPUT_FONT_SIZE = 17;

export type NumberFieldProps = Omit<NumberInputProps, 'value' | 'onChange' | 'error'> & {
  field: Field;
  /** Rounds the calculator's value. */
  maxDecimalPlaces?: number;
};

/** A number input bound to a form. Its keypad and sign button follow the field's range. */
export function NumberField({ field, maxDecimalPlaces, trailing, ...props }: NumberFieldProps): ReactNode {
  const { numberFormat } = useLocale();
  const calculatorValue = useCalculatorValue();
  const [focusState, setFocusState] = useState<'untouched' | 'focused' | 'blurred'>('untouched');
  // Text without a digit is the start of a number while the user is typing.
  const isIncomplete = focusState === 'focused' && /^[-−.,]*$/.test(field.value);
  const isSigned = props.isSigned ?? field.range?.min.startsWith('-');
  // The button outlasts the focus, so that a screen reader or a keyboard can move to it.
  const offeredValue =
    focusState === 'untouched' ? null : getOfferedValue(calculatorValue, field, maxDecimalPlaces);

  const buttonCount = [isSigned, offeredValue, trailing].filter(Boolean).length;
  const text = formatInputValue(field.value, numberFormat, props);
  useColumnWidth(estimateFieldWidth(text, [props.prefix, props.suffix], buttonCount));

  return (
    <NumberInput
      value={field.value}
      onChange={field.onChange}
      error={isIncomplete ? null : field.error}
      isInteger={field.range?.isInteger}
      isSigned={isSigned}
      onFocus={() => setFocusState('focused')}
      onBlur={() => setFocusState('blurred')}
      trailing={
        offeredValue === null ? (
          trailing
        ) : (
          <>
            <IconButton
              icon="calculator-outline"
              variant="plain"
              color="accent"
              accessibilityLabel={`Use the calculator’s value, ${formatInputValue(offeredValue, numberFormat)}`}
              onPress={() => field.onChange(offeredValue)}
            />
            {trailing}
          </>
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

/** Returns null when the calculator's value is zero, out of the field's range or already in the field. */
function getOfferedValue(
  calculatorValue: string | null,
  field: Field,
  maxDecimalPlaces?: number,
): string | null {
  if (calculatorValue === null) return null;
  const value = new Decimal(roundForDisplay(calculatorValue, maxDecimalPlaces)).toString();
  const isUsable = value !== '0' && value !== field.value && (!field.range || isInRange(value, field.range));
  return isUsable ? value : null;
}

function estimateFieldWidth(text: string, affixes: (string | undefined)[], buttonCount: number): number {
  const affixWidths = affixes.map((affix) =>
    affix ? estimateTextWidth(affix) * TYPE_SCALE.control.fontSize + SPACE.sm : 0,
  );
  const trailingWidth = Math.max(SPACE.md, buttonCount * MIN_TARGET_SIZE);
  return affixWidths.reduce(
    (sum, width) => sum + width,
    SPACE.md + estimateTextWidth(text) * INPUT_FONT_SIZE + trailingWidth,
  );
}
