import type { ReactNode } from 'react';
import { MONTHS_PER_YEAR, type LoanSummary } from '@/lib/tools/finance/amortization';
import { formatMonth } from '@/lib/tools/finance/periods';
import { getYearEndPaymentNumber } from '@/lib/tools/finance/schedule-table';
import { SeriesChartCard } from '../charts/SeriesChartCard';
import { useToday } from './use-today';

/** Principal and interest in each year of a loan that has at least one payment. */
export function LoanYearsChart({ loan }: { loan: LoanSummary }): ReactNode {
  const today = useToday();
  const years = loan.yearlySchedule;
  const getFirstPaymentNumber = (index: number): number => index * MONTHS_PER_YEAR + 1;
  return (
    <SeriesChartCard
      title="Each year"
      type="bars"
      series={[
        { label: 'Principal', amounts: years.map((year) => year.principal) },
        { label: 'Interest', amounts: years.map((year) => year.interest) },
      ]}
      footerSeries={{ label: 'Still owed', amounts: years.map((year) => year.balance) }}
      period="year"
      initialSelection="first"
      getAxisLabel={(index) => formatMonth(today, getFirstPaymentNumber(index), 'year')}
      getPointLabel={(index) => ({
        title: `Year ${index + 1}`,
        subtitle: [getFirstPaymentNumber(index), getYearEndPaymentNumber(index, loan.paymentCount)]
          .map((paymentNumber) => formatMonth(today, paymentNumber))
          .join(' – '),
      })}
    />
  );
}
