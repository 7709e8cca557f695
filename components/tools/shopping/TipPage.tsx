import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { calculateTip, tipSchema } from '@/lib/tools/tip';
import { BreakdownCard, BreakdownRow } from '../shared/Breakdown';
import { ChoiceField } from '../shared/ChoiceField';
import { CollapsibleSection } from '../shared/CollapsibleSection';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, PercentField } from '../shared/NumberField';
import { PresetChips } from '../shared/PresetChips';
import { ResultCard } from '../shared/ResultCard';
import { SliderField } from '../shared/SliderField';
import { StepperField } from '../shared/StepperField';
import { ToolPage } from '../shared/ToolPage';
import { useFormatters } from '../shared/use-formatters';
import { useToolForm } from '../shared/use-tool-form';
import { ShareRows } from './ShareRows';

const TIP_FORM = defineToolForm({
  toolId: 'tip',
  schema: tipSchema,
  getDefaults: ({ scaleAmount }) => ({
    bill: scaleAmount('64'),
    tipPercent: '18',
    personCount: '1',
    includedTax: '',
    roundUp: 'none',
  }),
});

const TIP_PRESETS = ['10', '15', '18', '20'];

const ROUND_UP_OPTIONS = [
  { value: 'none', label: 'No' },
  { value: 'total', label: 'Total' },
  { value: 'share', label: 'Each share' },
] as const;

export function TipPage(): ReactNode {
  const { inputs, fields } = useToolForm(TIP_FORM);
  const { formatMoney, formatCompactMoney, formatPercent } = useFormatters();
  const result = inputs && calculateTip(inputs);
  return (
    <ToolPage
      result={
        <ResultCard
          label="Tip"
          value={formatMoney(result?.tip)}
          decimalValue={result?.tip}
          statistics={[
            { label: 'Total', value: formatCompactMoney(result?.total) },
            { label: 'Each pays', value: formatCompactMoney(result?.shares[0]) },
            { label: 'Tip each', value: formatCompactMoney(result?.tipShares[0]) },
          ]}
        />
      }
    >
      <Card>
        <FieldRow>
          <MoneyField label="Bill" field={fields.bill} />
          <PercentField label="Tip" field={fields.tipPercent} />
        </FieldRow>
        <PresetChips
          label="Common tips"
          field={fields.tipPercent}
          presets={TIP_PRESETS}
          formatPreset={formatPercent}
        />
        <SliderField label="Tip percent" isLabelHidden field={fields.tipPercent} min={0} max={40} />
        <StepperField label="People" field={fields.personCount} />
      </Card>
      <Card>
        <ChoiceField label="Round up" field={fields.roundUp} options={ROUND_UP_OPTIONS} />
        <CollapsibleSection title="Tip before tax" fields={[fields.includedTax]}>
          <MoneyField label="Tax in the bill" field={fields.includedTax} placeholder="0" />
        </CollapsibleSection>
      </Card>
      {result && (
        <BreakdownCard title="Breakdown">
          <BreakdownRow label="Bill" value={formatMoney(result.bill)} />
          <BreakdownRow
            label={result.effectivePercent ? `Tip (${formatPercent(result.effectivePercent)})` : 'Tip'}
            value={formatMoney(result.tip)}
          />
          <BreakdownRow label="Total" value={formatMoney(result.total)} isTotal />
          <ShareRows shares={result.shares} />
        </BreakdownCard>
      )}
    </ToolPage>
  );
}
