import { useState, type ReactNode } from 'react';
import { LATEST_TAX_YEAR } from '@/constants/us-payroll';
import { DEDUCTION_NAMES, type DeductionName, type PaycheckResult } from '@/lib/tools/paycheck';
import { ShareChartCard } from '../charts/ShareChartCard';
import { BreakdownRow } from '../shared/Breakdown';
import { SegmentedField } from '../shared/SegmentedField';
import { useFormatters } from '../shared/use-formatters';
import { Note } from './Note';

const DEDUCTION_LABELS: Record<DeductionName, string> = {
  federalTax: 'Federal tax',
  socialSecurity: 'Social Security',
  medicare: 'Medicare',
  additionalMedicare: 'Additional Medicare',
  stateTax: 'State and local tax',
  traditional401k: '401(k)',
  section125: 'Pre-tax benefits',
  incomeTax: 'Income tax',
  socialContributions: 'Social security',
  pension: 'Pension',
};

const PERIOD_OPTIONS = [
  { value: 'perPeriod', label: 'Per paycheck' },
  { value: 'annual', label: 'Per year' },
] as const;

type Props = { result: PaycheckResult; isUs: boolean; formatAmount: (amount: string) => string };

export function PaycheckDetails({ result, isUs, formatAmount }: Props): ReactNode {
  const { formatPercent } = useFormatters();
  const [period, setPeriod] = useState<'perPeriod' | 'annual'>('perPeriod');
  const breakdown = result[period];
  const deductions = DEDUCTION_NAMES.flatMap((name) => {
    const amount = breakdown[name];
    return amount === undefined ? [] : [{ label: DEDUCTION_LABELS[name], amount }];
  });
  return (
    <ShareChartCard
      title="Where your pay goes"
      control={
        <SegmentedField
          label="Breakdown period"
          isLabelHidden
          field={{ value: period, onChange: setPeriod }}
          options={PERIOD_OPTIONS}
        />
      }
      parts={[{ label: 'Take-home pay', amount: breakdown.net }, ...deductions]}
      total={{ label: 'Gross pay', amount: breakdown.gross }}
      highlightedIndex={0}
      describeShare={(share) => `You take home ${share} of your pay.`}
      formatAmount={formatAmount}
    >
      <BreakdownRow label="Taxable a year" value={formatAmount(result.taxableIncome)} />
      {isUs && <BreakdownRow label="Federal bracket" value={formatPercent(result.marginalRatePercent)} />}
      <Note>
        {isUs
          ? `An estimate for ${LATEST_TAX_YEAR}: a year’s tax with the standard deduction, spread evenly over your paychecks. It leaves out credits, other income and your W-4 choices.`
          : 'An estimate from the flat rates you enter. Tax brackets and contribution ceilings aren’t applied.'}
      </Note>
    </ShareChartCard>
  );
}
