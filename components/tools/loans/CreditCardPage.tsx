import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DeferredContent } from '@/components/ui/DeferredContent';
import {
  calculateCreditCardPayoff,
  getPayoff,
  SUGGESTED_PAYMENT_COUNT,
  type CreditCardPayoffResult,
} from '@/lib/tools/credit-card-payoff';
import { formatMonthCount } from '@/lib/tools/finance/periods';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, NumberField, PercentField } from '../shared/NumberField';
import { PresetChips } from '../shared/PresetChips';
import { ResultCard } from '../shared/ResultCard';
import { SegmentedField } from '../shared/SegmentedField';
import { ToolPage } from '../shared/ToolPage';
import { useFormatters } from '../shared/use-formatters';
import { useToolForm } from '../shared/use-tool-form';
import { CREDIT_CARD_FORM } from './credit-card-form';
import { CreditCardDetails } from './CreditCardDetails';
import { usePayoffStatistic } from './use-payoff-statistic';

const MODE_OPTIONS = [
  { value: 'payment', label: 'Set a payment' },
  { value: 'target', label: 'Set a deadline' },
] as const;

const TARGET_PRESETS = ['12', '24', '36'];

export function CreditCardPage(): ReactNode {
  const { inputs, fields, values, setValues } = useToolForm(CREDIT_CARD_FORM);
  const result = inputs && calculateCreditCardPayoff(inputs);
  const hasTarget = values.mode === 'target';
  return (
    <ToolPage result={<CreditCardResult result={result} hasTarget={hasTarget} />}>
      <Card>
        <FieldRow>
          <MoneyField label="Card balance" field={fields.balance} />
          <PercentField label="APR" field={fields.aprPercent} />
        </FieldRow>
        <SegmentedField label="Plan" isLabelHidden field={fields.mode} options={MODE_OPTIONS} />
        {hasTarget ? (
          <>
            <NumberField label="Pay it off in" field={fields.targetMonths} suffix="months" />
            <PresetChips
              label="Common deadlines"
              field={fields.targetMonths}
              presets={TARGET_PRESETS}
              formatPreset={(months) => `${months} mo`}
            />
          </>
        ) : (
          <MoneyField label="Monthly payment" field={fields.monthlyPayment} />
        )}
      </Card>
      <DeferredContent>
        {result && (
          <CreditCardDetails
            result={result}
            onSelectPayment={(monthlyPayment) => setValues({ mode: 'payment', monthlyPayment })}
          />
        )}
      </DeferredContent>
    </ToolPage>
  );
}

type ResultProps = { result: CreditCardPayoffResult | null; hasTarget: boolean };

function CreditCardResult({ result, hasTarget }: ResultProps): ReactNode {
  const { formatMoney, formatCompactMoney } = useFormatters();
  const payoff = getPayoff(result);
  const payoffStatistic = usePayoffStatistic(payoff);
  if (result && !payoff) {
    return (
      <ResultCard
        label="Time to pay off"
        value={result.isPaymentTooLow ? 'Payment too low.' : 'More than 100 years'}
        statistics={[
          { label: 'Monthly interest', value: formatMoney(result.firstMonthInterest) },
          { label: `To clear in ${SUGGESTED_PAYMENT_COUNT} mo`, value: formatMoney(result.suggestedPayment) },
        ]}
      />
    );
  }
  const statistics = [
    { label: 'Interest', value: formatCompactMoney(payoff?.totalInterest) },
    { label: 'Total paid', value: formatCompactMoney(payoff?.totalPaid) },
    payoffStatistic,
  ];
  if (hasTarget) {
    const payment = result?.monthlyPayment;
    return (
      <ResultCard
        label="Monthly payment"
        value={formatMoney(payment)}
        decimalValue={payment}
        statistics={statistics}
      />
    );
  }
  const duration = payoff ? formatMonthCount(payoff.paymentCount) : undefined;
  return (
    <ResultCard
      label="Time to pay off"
      value={duration}
      copyText={duration}
      decimalValue={payoff?.paymentCount.toString()}
      statistics={statistics}
    />
  );
}
