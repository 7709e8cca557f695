import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Decimal } from '@/lib/decimal';
import {
  getPayoff,
  SUGGESTED_PAYMENT_COUNT,
  type CreditCardPayoffResult,
} from '@/lib/tools/credit-card-payoff';
import { formatMonthCount, formatMonth } from '@/lib/tools/finance/periods';
import { SeriesChartCard } from '../charts/SeriesChartCard';
import { BreakdownCard } from '../shared/Breakdown';
import { useFormatters } from '../shared/use-formatters';
import { LoanFactsCard } from './LoanFactsCard';
import { RepaymentCard } from './RepaymentCard';
import { ScheduleLink } from './ScheduleLink';
import { useToday } from './use-today';

type Props = { result: CreditCardPayoffResult; onSelectPayment: (monthlyPayment: string) => void };

export function CreditCardDetails({ result, onSelectPayment }: Props): ReactNode {
  const today = useToday();
  const payoff = getPayoff(result);
  const suggestion = <SuggestionCard result={result} onSelectPayment={onSelectPayment} />;
  if (!payoff) return suggestion;
  return (
    <>
      <SeriesChartCard
        title="Balance over time"
        type="area"
        series={[
          { label: 'Still owed', amounts: [result.balance, ...payoff.schedule.map((row) => row.balance)] },
        ]}
        period="month"
        initialSelection="first"
        getAxisLabel={(index) => formatMonth(today, index)}
        getPointLabel={(index) => ({
          title: formatMonth(today, index),
          subtitle: index === 0 ? 'Today' : `After ${formatMonthCount(index)}`,
        })}
      />
      {payoff.paymentCount > SUGGESTED_PAYMENT_COUNT && suggestion}
      <ScheduleLink title="Payment schedule" />
      <RepaymentCard loan={payoff} principal={{ label: 'Balance', amount: result.balance }} />
      <LoanFactsCard loan={payoff} />
    </>
  );
}

function SuggestionCard({ result, onSelectPayment }: Props): ReactNode {
  const { formatMoney } = useFormatters();
  const payoff = getPayoff(result);
  const payment = formatMoney(result.suggestedPayment);
  const plan = `${payment} a month clears the card in ${SUGGESTED_PAYMENT_COUNT} months`;
  const savings = new Decimal(payoff?.totalInterest ?? 0).minus(result.suggestedTotalInterest);
  return (
    <BreakdownCard title={payoff ? 'Pay it off sooner' : 'A payment that works'}>
      <AppText>
        {result.isPaymentTooLow &&
          'Your payment has to be more than the interest, or the balance never goes down. '}
        {savings.gt(0) ? `${plan} and saves ${formatMoney(savings)} in interest.` : `${plan}.`}
      </AppText>
      <Button label={`Use ${payment}`} isCompact onPress={() => onSelectPayment(result.suggestedPayment)} />
    </BreakdownCard>
  );
}
