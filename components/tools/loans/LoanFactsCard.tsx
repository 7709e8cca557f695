import type { ReactNode } from 'react';
import type { LoanSummary } from '@/lib/tools/finance/amortization';
import { formatMonth } from '@/lib/tools/finance/periods';
import { BreakdownCard, BreakdownRow } from '../shared/Breakdown';
import { useFormatters } from '../shared/use-formatters';
import { useToday } from './use-today';

/** `loan` has at least one payment. */
export function LoanFactsCard({ loan }: { loan: LoanSummary }): ReactNode {
  const today = useToday();
  const { formatMoney, formatDecimal } = useFormatters();
  return (
    <BreakdownCard title="Payments">
      <BreakdownRow label="Number of payments" value={formatDecimal(loan.paymentCount)} />
      <BreakdownRow label="First month’s interest" value={formatMoney(loan.schedule[0].interest)} />
      <BreakdownRow label="Half paid off" value={formatMonth(today, loan.halfPaidPaymentNumber)} />
      <BreakdownRow label="Last payment" value={formatMoney(loan.finalPayment)} />
    </BreakdownCard>
  );
}
