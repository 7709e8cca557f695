import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { LATEST_TAX_YEAR } from '@/constants/us-payroll';
import { CollapsibleSection } from '../shared/CollapsibleSection';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, NumberField, PercentField } from '../shared/NumberField';
import { ResultCard } from '../shared/ResultCard';
import { SwitchField } from '../shared/SwitchField';
import { ToolPage } from '../shared/ToolPage';
import { useFormatters } from '../shared/use-formatters';
import { Note } from './Note';
import { RetirementDetails } from './RetirementDetails';
import { useRetirement } from './use-retirement';

export function RetirementPage(): ReactNode {
  const { fields, canApplyUsLimits, result } = useRetirement();
  const { formatMoney, formatCompactMoney } = useFormatters();
  return (
    <ToolPage
      result={
        <ResultCard
          label="At retirement"
          value={formatMoney(result?.finalBalance)}
          decimalValue={result?.finalBalance}
          statistics={[
            { label: 'In today’s money', value: formatCompactMoney(result?.inflationAdjustedBalance) },
            { label: 'Monthly income', value: formatCompactMoney(result?.monthlyIncome) },
          ]}
        />
      }
    >
      <Card>
        <FieldRow>
          <NumberField label="Your age" field={fields.currentAge} />
          <NumberField label="Retire at" field={fields.retirementAge} />
        </FieldRow>
        <FieldRow>
          <MoneyField label="Yearly salary" field={fields.salary} />
          <MoneyField label="Saved so far" field={fields.currentBalance} placeholder="0" />
        </FieldRow>
        <FieldRow>
          <PercentField label="Contribution" field={fields.contributionPercent} />
          <PercentField label="Return" field={fields.annualReturnPercent} suffix="%/yr" />
        </FieldRow>
        {result?.firstLimitedAge ? (
          <Note>The 401(k) limit first caps what you put in at age {result.firstLimitedAge}.</Note>
        ) : null}
        <CollapsibleSection
          title="Match, raises and inflation"
          fields={[
            fields.matchPercent,
            fields.matchLimitPercent,
            fields.salaryGrowthPercent,
            fields.inflationPercent,
          ]}
        >
          <FieldRow>
            <PercentField label="Employer match" field={fields.matchPercent} placeholder="0" />
            <PercentField label="Match limit" field={fields.matchLimitPercent} placeholder="None" />
          </FieldRow>
          <Note>The match is a share of what you put in. Its limit is a share of your salary.</Note>
          <FieldRow>
            <PercentField label="Raises" field={fields.salaryGrowthPercent} suffix="%/yr" placeholder="0" />
            <PercentField label="Inflation" field={fields.inflationPercent} suffix="%/yr" placeholder="0" />
          </FieldRow>
          {canApplyUsLimits && (
            <SwitchField
              label="Apply 401(k) limits"
              note={`Held at their ${LATEST_TAX_YEAR} amounts`}
              field={fields.hasUsLimits}
            />
          )}
        </CollapsibleSection>
      </Card>
      <DeferredContent>{result && <RetirementDetails result={result} />}</DeferredContent>
    </ToolPage>
  );
}
