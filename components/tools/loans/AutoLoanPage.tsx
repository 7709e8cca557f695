import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { calculateAutoLoan, type AutoLoanResult } from '@/lib/tools/auto-loan';
import { ShareChartCard } from '../charts/ShareChartCard';
import { CollapsibleSection } from '../shared/CollapsibleSection';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, NumberField, PercentField } from '../shared/NumberField';
import { PresetChips } from '../shared/PresetChips';
import { ResultCard } from '../shared/ResultCard';
import { SwitchField } from '../shared/SwitchField';
import { ToolPage } from '../shared/ToolPage';
import { useFormatters } from '../shared/use-formatters';
import { useToolForm } from '../shared/use-tool-form';
import { AUTO_LOAN_FORM } from './auto-loan-form';
import { LoanFactsCard } from './LoanFactsCard';
import { LoanYearsChart } from './LoanYearsChart';
import { ScheduleLink } from './ScheduleLink';
import { usePayoffStatistic } from './use-payoff-statistic';

const TERM_PRESETS = ['48', '60', '72'];

export function AutoLoanPage(): ReactNode {
  const { inputs, fields } = useToolForm(AUTO_LOAN_FORM);
  const { formatMoney, formatCompactMoney } = useFormatters();
  const result = inputs && calculateAutoLoan(inputs);
  const payoffStatistic = usePayoffStatistic(result);
  return (
    <ToolPage
      result={
        <ResultCard
          label="Monthly payment"
          value={formatMoney(result?.monthlyPayment)}
          decimalValue={result?.monthlyPayment}
          statistics={[
            { label: 'Financed', value: formatCompactMoney(result?.amountFinanced) },
            { label: 'Interest', value: formatCompactMoney(result?.totalInterest) },
            payoffStatistic,
          ]}
        />
      }
    >
      <Card>
        <FieldRow>
          <MoneyField label="Car price" field={fields.price} />
          <MoneyField label="Down payment" field={fields.downPayment} placeholder="0" />
        </FieldRow>
        <FieldRow>
          <PercentField label="Interest rate" field={fields.annualRatePercent} />
          <NumberField label="Term" field={fields.termMonths} suffix="mo" />
        </FieldRow>
        <PresetChips
          label="Common terms"
          field={fields.termMonths}
          presets={TERM_PRESETS}
          formatPreset={(months) => `${months} mo`}
        />
        <CollapsibleSection
          title="Trade-in, tax and fees"
          fields={[fields.tradeInValue, fields.tradeInOwed, fields.salesTaxPercent, fields.fees]}
        >
          <FieldRow>
            <MoneyField label="Trade-in value" field={fields.tradeInValue} placeholder="0" />
            <MoneyField label="Owed on it" field={fields.tradeInOwed} placeholder="0" />
          </FieldRow>
          <FieldRow>
            <PercentField label="Sales tax" field={fields.salesTaxPercent} placeholder="0" />
            <MoneyField label="Fees" field={fields.fees} placeholder="0" />
          </FieldRow>
          <SwitchField
            label="Trade-in lowers the tax"
            note="Tax only the price minus the trade-in"
            field={fields.tradeInReducesTax}
          />
        </CollapsibleSection>
      </Card>
      <DeferredContent>{result && <AutoLoanDetails result={result} />}</DeferredContent>
    </ToolPage>
  );
}

function AutoLoanDetails({ result }: { result: AutoLoanResult }): ReactNode {
  const { formatMoney } = useFormatters();
  const hasLoan = result.paymentCount > 0;
  return (
    <>
      {hasLoan && <LoanYearsChart loan={result} />}
      {hasLoan && <ScheduleLink title="Payment schedule" />}
      <ShareChartCard
        title="What the car costs"
        parts={[
          { label: 'Price', amount: result.price },
          { label: 'Interest', amount: result.totalInterest },
          { label: 'Sales tax', amount: result.salesTax },
          { label: 'Fees', amount: result.fees },
        ]}
        total={{ label: 'Total cost', amount: result.totalCost }}
        highlightedIndex={0}
        describeShare={(share) => `The price is ${share} of the total cost.`}
        formatAmount={formatMoney}
      />
      {hasLoan && <LoanFactsCard loan={result} />}
    </>
  );
}
