import type { ReactNode } from 'react';
import { MONTHS_PER_YEAR } from '@/lib/tools/finance/amortization';
import { formatMonth } from '@/lib/tools/finance/periods';
import { WITHDRAWAL_PERCENT, type RetirementResult } from '@/lib/tools/retirement';
import { SeriesChartCard } from '../charts/SeriesChartCard';
import { ShareChartCard } from '../charts/ShareChartCard';
import { useFormatters } from '../shared/use-formatters';
import { Note } from './Note';
import { ScheduleLink } from './ScheduleLink';
import { useToday } from './use-today';

export function RetirementDetails({ result }: { result: RetirementResult }): ReactNode {
  const today = useToday();
  const { formatMoney } = useFormatters();
  const years = result.yearlyTotals;
  return (
    <>
      {years.length > 1 && (
        <>
          <SeriesChartCard
            title="Balance by age"
            type="area"
            series={[
              { label: 'Your savings', amounts: years.map((year) => year.own) },
              { label: 'Employer', amounts: years.map((year) => year.employer) },
              { label: 'Growth', amounts: years.map((year) => year.growth) },
            ]}
            footerSeries={{ label: 'Balance', amounts: years.map((year) => year.balance) }}
            period="year"
            initialSelection="last"
            getAxisLabel={(index) => String(years[index].age)}
            getPointLabel={(index) => ({
              title: `Age ${years[index].age}`,
              subtitle: formatMonth(today, index * MONTHS_PER_YEAR),
            })}
          />
          <ScheduleLink title="Year by year" />
        </>
      )}
      <ShareChartCard
        title="Where it comes from"
        parts={[
          { label: 'You put in', amount: result.employeeTotal },
          { label: 'Employer', amount: result.employerTotal },
          { label: 'Growth', amount: result.growthTotal },
          { label: 'Saved so far', amount: result.startingBalance },
        ]}
        total={{ label: 'At retirement', amount: result.finalBalance }}
        highlightedIndex={2}
        describeShare={(share) => `Investment growth is ${share} of your balance.`}
        formatAmount={formatMoney}
      >
        <Note>
          Monthly income is {WITHDRAWAL_PERCENT}% of the balance a year, in today’s money and before tax. Real
          returns vary from year to year.
        </Note>
      </ShareChartCard>
    </>
  );
}
