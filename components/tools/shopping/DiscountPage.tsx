import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { calculateDiscount, discountSchema, type DiscountResult } from '@/lib/tools/discount';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { BreakdownCard, BreakdownRow } from '../shared/Breakdown';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, PercentField } from '../shared/NumberField';
import { PresetChips } from '../shared/PresetChips';
import { ResultCard } from '../shared/ResultCard';
import { StepperField } from '../shared/StepperField';
import { SwitchField } from '../shared/SwitchField';
import { ToolPage } from '../shared/ToolPage';
import { useFormatters } from '../shared/use-formatters';
import { useToolForm } from '../shared/use-tool-form';

const DISCOUNT_FORM = defineToolForm({
  toolId: 'discount',
  schema: v.object({ ...discountSchema.entries, hasFreeItems: v.boolean() }),
  getDefaults: ({ scaleAmount }) => ({
    price: scaleAmount('80'),
    discountPercents: ['25'],
    amountOff: '',
    taxPercent: '',
    hasFreeItems: false,
    paidItemCount: '2',
    freeItemCount: '1',
  }),
  getHiddenFields: (values) => (values.hasFreeItems ? [] : ['paidItemCount', 'freeItemCount']),
});

const DISCOUNT_PRESETS = ['10', '20', '25', '50'];

export function DiscountPage(): ReactNode {
  const { values, inputs, fields } = useToolForm(DISCOUNT_FORM);
  const { formatMoney, formatCompactMoney, formatPercent } = useFormatters();
  const result = inputs && calculateDiscount(inputs);
  const discounts = fields.discountPercents;
  const [firstDiscount, ...extraDiscounts] = discounts.items;
  return (
    <ToolPage
      result={
        <ResultCard
          label="Final price"
          value={formatMoney(result?.total)}
          decimalValue={result?.total}
          statistics={[
            { label: 'You save', value: formatCompactMoney(result?.savingsAmount) },
            { label: 'Total off', value: formatPercent(result?.effectivePercent) },
            values.hasFreeItems
              ? { label: 'Each item', value: formatCompactMoney(result?.totalPerItem) }
              : { label: 'Tax', value: formatCompactMoney(result?.tax) },
          ]}
        />
      }
    >
      <Card>
        <FieldRow>
          <MoneyField label={values.hasFreeItems ? 'Price each' : 'Price'} field={fields.price} />
          <PercentField label="Discount" field={firstDiscount} placeholder="0" />
        </FieldRow>
        <PresetChips
          label="Common discounts"
          field={firstDiscount}
          presets={DISCOUNT_PRESETS}
          formatPreset={formatPercent}
        />
        {extraDiscounts.map((field, index) => (
          <PercentField
            key={index}
            label={`Discount ${index + 2}`}
            field={field}
            placeholder="0"
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                color="secondaryText"
                accessibilityLabel={`Remove discount ${index + 2}`}
                onPress={() => discounts.removeItem(index + 1)}
              />
            }
          />
        ))}
        {discounts.canAppend && (
          <Button
            label="Add another discount"
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => discounts.appendItem('')}
          />
        )}
      </Card>
      <Card>
        <FieldRow>
          <MoneyField label="Amount off" field={fields.amountOff} placeholder="0" />
          <PercentField label="Sales tax" field={fields.taxPercent} placeholder="0" />
        </FieldRow>
        <SwitchField label="Buy some, get some free" field={fields.hasFreeItems} />
        {values.hasFreeItems && (
          <>
            <StepperField label="Buy" field={fields.paidItemCount} />
            <StepperField label="Get free" field={fields.freeItemCount} />
          </>
        )}
      </Card>
      {result && <DiscountBreakdown result={result} />}
    </ToolPage>
  );
}

function DiscountBreakdown({ result }: { result: DiscountResult }): ReactNode {
  const { formatMoney, formatPercent } = useFormatters();
  const adjustments = [
    { label: 'Free items', amount: `-${result.freeItemsValue}` },
    ...result.percentDiscounts.map(({ percent, amount }) => ({
      label: `${formatPercent(percent)} off`,
      amount: `-${amount}`,
    })),
    { label: 'Amount off', amount: `-${result.amountOff}` },
    { label: 'Sales tax', amount: result.tax },
  ].filter(({ amount }) => Number(amount) !== 0);
  return (
    <BreakdownCard title="Breakdown">
      <BreakdownRow
        label={result.itemCount > 1 ? `Price of ${result.itemCount}` : 'Price'}
        value={formatMoney(result.listPrice)}
      />
      {adjustments.map(({ label, amount }, index) => (
        <BreakdownRow key={index} label={label} value={formatMoney(amount)} />
      ))}
      <BreakdownRow label="Final price" value={formatMoney(result.total)} isTotal />
    </BreakdownCard>
  );
}
