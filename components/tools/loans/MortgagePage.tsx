import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DeferredContent } from '@/components/ui/DeferredContent';
import type { Field } from '@/lib/tools/form/fields';
import { calculateMortgage, convertDownPayment, type DownPaymentUnit } from '@/lib/tools/mortgage';
import { CollapsibleSection } from '../shared/CollapsibleSection';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, NumberField, PercentField } from '../shared/NumberField';
import { PresetChips } from '../shared/PresetChips';
import { ResultCard } from '../shared/ResultCard';
import { ToolPage } from '../shared/ToolPage';
import { useCurrency, useFormatters } from '../shared/use-formatters';
import { useToolForm } from '../shared/use-tool-form';
import { MORTGAGE_FORM } from './mortgage-form';
import { MortgageDetails } from './MortgageDetails';
import { usePayoffStatistic } from './use-payoff-statistic';

const TERM_PRESETS = ['15', '20', '30'];

export function MortgagePage(): ReactNode {
  const { inputs, fields, values, setValues } = useToolForm(MORTGAGE_FORM);
  const { formatMoney, formatCompactMoney } = useFormatters();
  const currencyDigits = useCurrency().digits;
  const result = inputs && calculateMortgage(inputs);
  const payoffStatistic = usePayoffStatistic(result);

  function linkDownPayment(unit: DownPaymentUnit, name: 'downPayment' | 'downPaymentPercent'): Field {
    return {
      ...fields[name],
      value:
        unit === values.downPaymentUnit ? values[name] : convertDownPayment(values, unit, currencyDigits),
      onChange: (value) => setValues({ downPaymentUnit: unit, [name]: value }),
    };
  }

  return (
    <ToolPage
      result={
        <ResultCard
          label="Monthly payment"
          value={formatMoney(result?.firstMonthTotal)}
          decimalValue={result?.firstMonthTotal}
          statistics={[
            { label: 'Loan', value: formatCompactMoney(result?.loanAmount) },
            { label: 'Interest', value: formatCompactMoney(result?.totalInterest) },
            payoffStatistic,
          ]}
        />
      }
    >
      <Card>
        <MoneyField label="Home price" field={fields.homePrice} />
        <FieldRow>
          <MoneyField label="Down payment" field={linkDownPayment('amount', 'downPayment')} placeholder="0" />
          <PercentField
            label="Percent down"
            field={linkDownPayment('percent', 'downPaymentPercent')}
            placeholder="0"
          />
        </FieldRow>
        <FieldRow>
          <PercentField label="Interest rate" field={fields.annualRatePercent} />
          <NumberField label="Term" field={fields.termYears} suffix="years" />
        </FieldRow>
        <PresetChips
          label="Common terms"
          field={fields.termYears}
          presets={TERM_PRESETS}
          formatPreset={(years) => `${years} yr`}
        />
        <CollapsibleSection
          title="Taxes, fees and extras"
          fields={[
            fields.annualPropertyTax,
            fields.annualInsurance,
            fields.monthlyHoa,
            fields.pmiAnnualPercent,
            fields.extraMonthlyPayment,
          ]}
        >
          <MoneyField label="Property tax" field={fields.annualPropertyTax} suffix="/yr" placeholder="0" />
          <MoneyField label="Insurance" field={fields.annualInsurance} suffix="/yr" placeholder="0" />
          <FieldRow>
            <MoneyField label="HOA fees" field={fields.monthlyHoa} suffix="/mo" placeholder="0" />
            <PercentField label="PMI rate" field={fields.pmiAnnualPercent} suffix="%/yr" placeholder="0" />
          </FieldRow>
          <MoneyField label="Extra payment" field={fields.extraMonthlyPayment} suffix="/mo" placeholder="0" />
        </CollapsibleSection>
      </Card>
      <DeferredContent>{result && <MortgageDetails result={result} />}</DeferredContent>
    </ToolPage>
  );
}
