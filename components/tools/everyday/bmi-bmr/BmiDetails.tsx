import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Decimal } from '@/lib/decimal';
import { MIN_ADULT_AGE, type BmiBmr } from '@/lib/tools/bmi-bmr';
import { BreakdownCard, BreakdownRow } from '../../shared/Breakdown';
import { useFormatters } from '../../shared/use-formatters';
import { ACTIVITY_OPTIONS, WAIST_RISK_NAMES } from './bmi-text';
import { BmiGauge } from './BmiGauge';

export function BmiDetails({ result, weightUnit }: { result: BmiBmr; weightUnit: string }): ReactNode {
  const { formatDecimal } = useFormatters();
  const { category, healthyWeight, waistToHeightRatio, waistRisk } = result;
  const excess = new Decimal(healthyWeight?.excess ?? 0);
  return (
    <>
      <BreakdownCard title="Body mass index">
        {category && <BmiGauge bmi={result.bmi} category={category} />}
        {healthyWeight && (
          <BreakdownRow
            label="Healthy weight"
            value={`${formatDecimal(healthyWeight.min, 1)}–${formatDecimal(healthyWeight.max, 1)} ${weightUnit}`}
          />
        )}
        {!excess.isZero() && (
          <BreakdownRow
            label={excess.isNegative() ? 'Below that range' : 'Above that range'}
            value={`${formatDecimal(excess.abs(), 1)} ${weightUnit}`}
          />
        )}
        {waistToHeightRatio && (
          <BreakdownRow label="Waist-to-height ratio" value={formatDecimal(waistToHeightRatio, 2)} />
        )}
        {waistRisk && <BreakdownRow label="Risk from waist size" value={WAIST_RISK_NAMES[waistRisk]} />}
        <AppText variant="caption" color="secondaryText">
          {category
            ? 'BMI is a screening number, not a diagnosis. It doesn’t tell muscle from fat or apply in pregnancy.'
            : `Under age ${MIN_ADULT_AGE}, BMI is read from a growth chart for age and sex, and the calories below leave out growth. Ask a doctor or nurse.`}
        </AppText>
      </BreakdownCard>
      <BreakdownCard title="Calories a day to keep your weight">
        <BreakdownRow label="At rest (BMR)" value={formatDecimal(result.bmr)} />
        {ACTIVITY_OPTIONS.map(({ value, label }) => (
          <BreakdownRow key={value} label={label} value={formatDecimal(result.caloriesByActivity[value])} />
        ))}
      </BreakdownCard>
    </>
  );
}
