import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import {
  compareNearbyRates,
  type CompoundInterestInput,
  type CompoundInterestResult,
} from '@/lib/tools/compound-interest';
import { MONTHS_PER_YEAR } from '@/lib/tools/finance/amortization';
import { formatMonthCount, formatMonth } from '@/lib/tools/finance/periods';
import { SeriesChartCard } from '../charts/SeriesChartCard';
import { ShareChartCard } from '../charts/ShareChartCard';
import { BreakdownCard, BreakdownRow } from '../shared/Breakdown';
import { useFormatters } from '../shared/use-formatters';
import { DEPOSIT_FREQUENCY_OPTIONS } from './compound-interest-form';
import { ScheduleLink } from './ScheduleLink';
import { useToday } from './use-today';

type Props = { input: CompoundInterestInput; result: CompoundInterestResult };

export function CompoundInterestDetails({ input, result }: Props): ReactNode {
  const today = useToday();
  const { formatMoney, formatDecimal } = useFormatters();
  const years = result.yearlyTotals.slice(1);
  const getMonthOffset = (index: number): number => (index + 1) * MONTHS_PER_YEAR;
  return (
    <>
      <GoalCard input={input} result={result} />
      {result.growthMultiple !== null && (
        <>
          <SeriesChartCard
            title="Growth"
            type="bars"
            series={[
              { label: 'Paid in', amounts: years.map((year) => year.contributed) },
              { label: 'Interest', amounts: years.map((year) => year.interest) },
            ]}
            footerSeries={{ label: 'Balance', amounts: years.map((year) => year.balance) }}
            period="year"
            initialSelection="last"
            getAxisLabel={(index) => formatMonth(today, getMonthOffset(index), 'year')}
            getPointLabel={(index) => ({
              title: `After ${formatMonthCount(getMonthOffset(index))}`,
              subtitle: formatMonth(today, getMonthOffset(index)),
            })}
          />
          <ScheduleLink title="Year by year" />
          <ShareChartCard
            title="Where it comes from"
            parts={[
              { label: 'Paid in', amount: result.totalContributed },
              { label: 'Interest', amount: result.totalInterest },
            ]}
            total={{ label: 'Future value', amount: result.futureValue }}
            highlightedIndex={1}
            describeShare={(share) => `Interest is ${share} of the future value.`}
            formatAmount={formatMoney}
          >
            <BreakdownRow label="Your money grows" value={`${formatDecimal(result.growthMultiple)}×`} />
          </ShareChartCard>
          <NearbyRatesCard input={input} />
        </>
      )}
    </>
  );
}

function GoalCard({ input, result }: Props): ReactNode {
  const { formatMoney, formatPercent } = useFormatters();
  const { goalOptions } = result;
  if (!goalOptions) return null;
  const target = `${formatMoney(input.goal)} in ${formatMonthCount(input.years * MONTHS_PER_YEAR)}`;
  const period = DEPOSIT_FREQUENCY_OPTIONS.find(({ value }) => value === input.depositsPerYear)?.label;
  const isReached = Number(result.futureValue) >= Number(input.goal);
  return (
    <BreakdownCard title="Your goal">
      <AppText>
        {isReached
          ? `You reach ${target}. Any one of these is enough:`
          : `To reach ${target}, you need one of these:`}
      </AppText>
      <BreakdownRow label={`Every ${period?.toLowerCase()}`} value={formatMoney(goalOptions.deposit)} />
      <BreakdownRow label="Start with" value={formatMoney(goalOptions.principal)} />
      {goalOptions.annualYieldPercent !== null && (
        <BreakdownRow label="APY without deposits" value={formatPercent(goalOptions.annualYieldPercent)} />
      )}
    </BreakdownCard>
  );
}

function NearbyRatesCard({ input }: Pick<Props, 'input'>): ReactNode {
  const { formatMoney, formatPercent } = useFormatters();
  return (
    <BreakdownCard title="At other rates">
      {compareNearbyRates(input).map(({ annualRatePercent, futureValue }, index) => (
        <BreakdownRow
          key={index}
          label={`At ${formatPercent(annualRatePercent)}`}
          value={formatMoney(futureValue)}
        />
      ))}
    </BreakdownCard>
  );
}
