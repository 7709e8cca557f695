import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { MAX_DECIMAL_PLACES, VISIBLE_DIGIT_COUNT } from '@/constants/limits';
import { Decimal } from '@/lib/decimal';
import { roundForDisplay } from '@/lib/number-format/format-number';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { calculatePercentage, percentageSchema, type Percentage } from '@/lib/tools/percentage';
import { ChoiceField } from '../../shared/ChoiceField';
import { MoneyField, NumberField, PercentField } from '../../shared/NumberField';
import { ResultCard } from '../../shared/ResultCard';
import { SegmentedField } from '../../shared/SegmentedField';
import { ToolPage } from '../../shared/ToolPage';
import { NO_VALUE, useCurrency, useFormatters } from '../../shared/use-formatters';
import { useToolForm } from '../../shared/use-tool-form';
import { useReadableFormat } from '../use-readable-format';
import { FIELD_DEFINITIONS, getMode, MODE_GROUPS, type ValueKind } from './percentage-modes';
import { PercentageChart } from './PercentageChart';

const PERCENTAGE_FORM = defineToolForm({
  toolId: 'percentage',
  schema: percentageSchema,
  getDefaults: () => ({
    mode: 'find-part',
    percent: '15',
    whole: '240',
    part: '36',
    oldValue: '80',
    newValue: '100',
    changePercent: '20',
    amount: '120',
    taxPercent: '8',
    cost: '60',
    price: '100',
    markupPercent: '50',
    marginPercent: '40',
  }),
});

const QUOTIENT_DIGIT_COUNT = 7;
const FIELD_COMPONENTS = { number: NumberField, money: MoneyField, percent: PercentField };
const GROUP_OPTIONS = MODE_GROUPS.map((group) => ({ value: group, label: group.label }));

function useValueFormatters(): Record<ValueKind, (value: string | null | undefined) => string> {
  const { formatDecimal, formatMoney } = useFormatters();
  const currencyDigits = useCurrency().digits;
  const formatQuotient = useReadableFormat(QUOTIENT_DIGIT_COUNT);
  // A value that fits the display is exact, so the sentence repeats what was typed.
  const formatValue = (value: string | null | undefined): string =>
    new Decimal(value ?? 0).precision() > VISIBLE_DIGIT_COUNT ? formatQuotient(value) : formatDecimal(value);
  return {
    number: formatValue,
    percent: (value) => (value ? `${formatValue(value)}%` : NO_VALUE),
    // A unit cost such as 0.125 keeps its digits.
    money: (value) => {
      const decimalPlaces = Math.min(MAX_DECIMAL_PLACES, new Decimal(value ?? 0).decimalPlaces());
      return formatMoney(value, Math.max(currencyDigits, decimalPlaces));
    },
  };
}

export function PercentagePage(): ReactNode {
  const { values, inputs, fields } = useToolForm(PERCENTAGE_FORM);
  const formatters = useValueFormatters();
  const { formatPercent } = useFormatters();
  const result = inputs && calculatePercentage(inputs);
  const { group, mode } = getMode(values.mode);

  function formatMember(member: keyof Percentage): string {
    if (member === 'percentOfBase' || member === 'percentOfTotal') return formatPercent(result?.[member], 2);
    const kind = member === 'value' && mode.isResultPercent ? 'percent' : group.amountKind;
    return formatters[kind](result?.[member]);
  }

  const sentence = mode.createSentence({
    formatResult: formatMember,
    formatInput: (name) => formatters[FIELD_DEFINITIONS[name].kind](result && values[name]),
  });

  return (
    <ToolPage
      result={
        <ResultCard
          label={mode.resultLabel}
          value={formatMember('value')}
          decimalValue={result && roundForDisplay(result.value)}
          message={result ? sentence : 'Check the numbers below.'}
          statistics={group.statistics.map(({ label, member }) => ({ label, value: formatMember(member) }))}
        />
      }
    >
      <Card>
        <SegmentedField
          label="Kind of calculation"
          isLabelHidden
          field={{
            value: group,
            onChange: ({ modes }) => fields.mode.onChange(modes.includes(mode) ? mode.id : modes[0].id),
          }}
          options={GROUP_OPTIONS}
        />
        <ChoiceField
          label={group.prompt}
          field={fields.mode}
          options={group.modes.map(({ id, label }) => ({
            value: id,
            label,
            accessibilityLabel: `${group.prompt} ${label.toLowerCase()}`,
          }))}
        />
        {mode.fieldNames.map((name) => {
          const { label, kind } = FIELD_DEFINITIONS[name];
          const Field = FIELD_COMPONENTS[kind];
          return <Field key={name} label={label} field={fields[name]} />;
        })}
      </Card>
      {result && (
        <PercentageChart groupId={group.id} result={result} formatAmount={formatters[group.amountKind]} />
      )}
    </ToolPage>
  );
}
