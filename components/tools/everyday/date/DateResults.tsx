import type { ReactNode } from 'react';
import type { DateDifference, DateOffset } from '@/lib/tools/date';
import { ShareChartCard } from '../../charts/ShareChartCard';
import { BreakdownCard, BreakdownRow } from '../../shared/Breakdown';
import { ResultCard } from '../../shared/ResultCard';
import { NO_VALUE, useFormatters } from '../../shared/use-formatters';
import { formatDate, formatUnitCounts, formatWeekday } from './date-text';

export function DifferenceResult({ result }: { result: DateDifference | null }): ReactNode {
  const { formatDecimal } = useFormatters();
  return (
    <ResultCard
      label={result?.isReversed ? 'Days, counting back' : 'Days between'}
      value={formatDecimal(result?.totalDays)}
      decimalValue={result?.totalDays.toString()}
      message={
        result &&
        formatUnitCounts({ year: result.years, month: result.months, day: result.days }, formatDecimal)
      }
      statistics={[
        {
          label: 'Weeks and days',
          value: result ? `${formatDecimal(result.totalWeeks)} wk ${result.daysAfterWeeks} d` : NO_VALUE,
        },
        { label: 'Business days', value: formatDecimal(result?.businessDays) },
      ]}
    />
  );
}

export function DifferenceDetails({ result }: { result: DateDifference }): ReactNode {
  const { formatDecimal } = useFormatters();
  if (result.totalDays === 0) return null;
  return (
    <>
      <BreakdownCard title="In other units">
        <BreakdownRow
          label="Months"
          value={formatUnitCounts({ month: result.totalMonths, day: result.days }, formatDecimal)}
        />
        <BreakdownRow
          label="Weeks"
          value={formatUnitCounts({ week: result.totalWeeks, day: result.daysAfterWeeks }, formatDecimal)}
        />
        <BreakdownRow label="Hours" value={formatDecimal(result.totalHours)} />
        <BreakdownRow label="Minutes" value={formatDecimal(result.totalMinutes)} />
      </BreakdownCard>
      <ShareChartCard
        title="Business days"
        parts={[
          { label: 'Monday to Friday', amount: String(result.businessDays) },
          { label: 'Weekend days', amount: String(result.weekendDays) },
        ]}
        total={{ label: 'All days', amount: String(result.totalDays) }}
        highlightedIndex={0}
        describeShare={(share) => `${share} are business days. That count includes public holidays.`}
        formatAmount={formatDecimal}
      />
    </>
  );
}

export function OffsetResult({ result }: { result: DateOffset | null }): ReactNode {
  const { formatDecimal } = useFormatters();
  const date = result ? formatDate(result.resultDate) : undefined;
  return (
    <ResultCard
      label="Date"
      value={date}
      copyText={date}
      message={result ? formatWeekday(result.resultDate) : 'Check the numbers below.'}
      statistics={[
        {
          label: result && result.totalDays < 0 ? 'Days earlier' : 'Days later',
          value: formatDecimal(result && Math.abs(result.totalDays)),
        },
        { label: 'ISO week', value: formatDecimal(result?.isoWeek) },
        { label: 'Day of year', value: formatDecimal(result?.dayOfYear) },
      ]}
    />
  );
}
