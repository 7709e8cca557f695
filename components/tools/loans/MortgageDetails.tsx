import type { ReactNode } from 'react';
import { useLocale } from '@/context/locale';
import { formatMonthCount, formatMonth } from '@/lib/tools/finance/periods';
import type { MortgageResult } from '@/lib/tools/mortgage';
import { ShareChartCard } from '../charts/ShareChartCard';
import { BreakdownCard, BreakdownRow } from '../shared/Breakdown';
import { useFormatters } from '../shared/use-formatters';
import { LoanFactsCard } from './LoanFactsCard';
import { LoanYearsChart } from './LoanYearsChart';
import { Note } from './Note';
import { RepaymentCard } from './RepaymentCard';
import { ScheduleLink } from './ScheduleLink';
import { useToday } from './use-today';

type Props = { result: MortgageResult };

export function MortgageDetails({ result }: Props): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <>
      {result.firstMonthTotal !== result.monthlyPrincipalAndInterest && (
        <ShareChartCard
          title="Each month"
          parts={[
            { label: 'Loan payment', amount: result.monthlyPrincipalAndInterest },
            { label: 'Property tax', amount: result.monthlyPropertyTax },
            { label: 'Insurance', amount: result.monthlyInsurance },
            { label: 'HOA fees', amount: result.monthlyHoa },
            { label: 'PMI', amount: result.monthlyPmi },
            { label: 'Extra payment', amount: result.monthlyExtraPayment },
          ]}
          total={{ label: 'Total', amount: result.firstMonthTotal }}
          highlightedIndex={0}
          describeShare={(share) => `The loan payment is ${share} of your monthly cost.`}
          formatAmount={formatMoney}
        />
      )}
      {Number(result.monthlyExtraPayment) > 0 && (
        <BreakdownCard title="With extra payments">
          <BreakdownRow label="Interest saved" value={formatMoney(result.interestSaved)} />
          <BreakdownRow label="Time saved" value={formatMonthCount(result.monthsSaved)} />
        </BreakdownCard>
      )}
      {result.isPmiRequired && <PmiCard result={result} />}
      {result.paymentCount > 0 && (
        <>
          <LoanYearsChart loan={result} />
          <ScheduleLink title="Payment schedule" />
          <RepaymentCard loan={result} principal={{ label: 'Loan', amount: result.loanAmount }} />
          <LoanFactsCard loan={result} />
        </>
      )}
    </>
  );
}

function PmiCard({ result }: Props): ReactNode {
  const today = useToday();
  const { formatMoney } = useFormatters();
  const { currencyCode } = useLocale();
  if (result.pmiPaymentCount === 0) {
    return (
      currencyCode === 'USD' && (
        <BreakdownCard title="Mortgage insurance">
          <Note>
            With less than 20% down, lenders usually charge PMI. Enter your PMI rate above to include it.
          </Note>
        </BreakdownCard>
      )
    );
  }
  const requestNumber = result.pmiCancellationRequestPaymentNumber;
  return (
    <BreakdownCard title="Mortgage insurance">
      {requestNumber < result.pmiPaymentCount && (
        <BreakdownRow label="Ask to cancel after" value={formatMonth(today, requestNumber)} />
      )}
      <BreakdownRow label="Last PMI payment" value={formatMonth(today, result.pmiPaymentCount)} />
      <BreakdownRow label="Total PMI" value={formatMoney(result.totalPmi)} />
    </BreakdownCard>
  );
}
