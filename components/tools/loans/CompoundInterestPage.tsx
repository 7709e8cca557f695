import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { calculateCompoundInterest } from '@/lib/tools/compound-interest';
import { CollapsibleSection } from '../shared/CollapsibleSection';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, NumberField, PercentField } from '../shared/NumberField';
import { PickerField } from '../shared/PickerField';
import { ResultCard } from '../shared/ResultCard';
import { SegmentedField } from '../shared/SegmentedField';
import { ToolPage } from '../shared/ToolPage';
import { useFormatters } from '../shared/use-formatters';
import { useToolForm } from '../shared/use-tool-form';
import {
  COMPOUND_INTEREST_FORM,
  COMPOUNDING_OPTIONS,
  DEPOSIT_FREQUENCY_OPTIONS,
} from './compound-interest-form';
import { CompoundInterestDetails } from './CompoundInterestDetails';

const TIMING_OPTIONS = [
  { value: 'start', label: 'Start of period' },
  { value: 'end', label: 'End of period' },
] as const;

export function CompoundInterestPage(): ReactNode {
  const { inputs, fields } = useToolForm(COMPOUND_INTEREST_FORM);
  const { formatMoney, formatCompactMoney, formatPercent } = useFormatters();
  const result = inputs && calculateCompoundInterest(inputs);
  return (
    <ToolPage
      result={
        <ResultCard
          label="Future value"
          value={formatMoney(result?.futureValue)}
          decimalValue={result?.futureValue}
          statistics={[
            { label: 'Paid in', value: formatCompactMoney(result?.totalContributed) },
            { label: 'Interest', value: formatCompactMoney(result?.totalInterest) },
            { label: 'APY', value: formatPercent(result?.annualYieldPercent) },
          ]}
        />
      }
    >
      <Card>
        <FieldRow>
          <MoneyField label="Start with" field={fields.principal} />
          <NumberField label="Time" field={fields.years} suffix="years" />
        </FieldRow>
        <FieldRow>
          <PercentField label="Interest rate" field={fields.annualRatePercent} />
          <PickerField label="Compounded" field={fields.compoundsPerYear} options={COMPOUNDING_OPTIONS} />
        </FieldRow>
        <FieldRow>
          <MoneyField label="Deposit" field={fields.deposit} placeholder="0" />
          <PickerField
            label="Every"
            accessibilityLabel="Deposit every"
            field={fields.depositsPerYear}
            options={DEPOSIT_FREQUENCY_OPTIONS}
          />
        </FieldRow>
        <CollapsibleSection
          title="Goal and deposit options"
          fields={[fields.goal, fields.depositGrowthPercent]}
        >
          <MoneyField label="Savings goal" field={fields.goal} placeholder="None" />
          <PercentField
            label="Raise the deposit by"
            field={fields.depositGrowthPercent}
            suffix="%/yr"
            placeholder="0"
          />
          <SegmentedField label="Deposit at" field={fields.depositTiming} options={TIMING_OPTIONS} />
        </CollapsibleSection>
      </Card>
      <DeferredContent>
        {inputs && result && <CompoundInterestDetails input={inputs} result={result} />}
      </DeferredContent>
    </ToolPage>
  );
}
