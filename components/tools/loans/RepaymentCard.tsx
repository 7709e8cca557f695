import type { ReactNode } from 'react';
import type { LoanSummary } from '@/lib/tools/finance/amortization';
import { ShareChartCard, type ChartPart } from '../charts/ShareChartCard';
import { useFormatters } from '../shared/use-formatters';

/** How the payments of `loan` divide into `principal` and interest. */
export function RepaymentCard({ loan, principal }: { loan: LoanSummary; principal: ChartPart }): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <ShareChartCard
      title="What you repay"
      parts={[principal, { label: 'Interest', amount: loan.totalInterest }]}
      total={{ label: 'Total paid', amount: loan.totalPaid }}
      highlightedIndex={1}
      describeShare={(share) => `Interest is ${share} of everything you repay.`}
      formatAmount={formatMoney}
    />
  );
}
