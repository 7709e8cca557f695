import type { ReactNode } from 'react';
import { LATEST_TAX_YEAR } from '@/constants/us-payroll';
import type { Fields } from '@/lib/tools/form/fields';
import { US_DOLLAR_DIGITS } from '@/lib/tools/paycheck';
import { CollapsibleSection } from '../shared/CollapsibleSection';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, NumberField, PercentField, type NumberFieldProps } from '../shared/NumberField';
import { PickerField } from '../shared/PickerField';
import { SegmentedField } from '../shared/SegmentedField';
import { Note } from './Note';
import { PAY_FREQUENCY_OPTIONS, type PAYCHECK_FORM } from './paycheck-form';

const PAY_TYPE_OPTIONS = [
  { value: 'salary', label: 'Salary' },
  { value: 'hourly', label: 'Hourly' },
] as const;

const TAX_MODE_OPTIONS = [
  { value: 'us', label: `US ${LATEST_TAX_YEAR}` },
  { value: 'flat', label: 'Flat rates' },
] as const;

const FILING_STATUS_OPTIONS = [
  { value: 'single', label: 'Single' },
  { value: 'marriedJoint', label: 'Married, filing jointly' },
  { value: 'marriedSeparate', label: 'Married, filing separately' },
  { value: 'headOfHousehold', label: 'Head of household' },
] as const;

type Props = { fields: Fields<ReturnType<typeof PAYCHECK_FORM.getDefaults>> };

function DollarField(props: NumberFieldProps): ReactNode {
  return (
    <NumberField
      prefix="$"
      minFractionLength={US_DOLLAR_DIGITS}
      maxDecimalPlaces={US_DOLLAR_DIGITS}
      {...props}
    />
  );
}

export function PayFields({ fields }: Props): ReactNode {
  const AmountField = fields.taxMode.value === 'us' ? DollarField : MoneyField;
  return (
    <>
      <SegmentedField label="Pay type" isLabelHidden field={fields.payType} options={PAY_TYPE_OPTIONS} />
      {fields.payType.value === 'salary' ? (
        <AmountField label="Gross salary" field={fields.annualSalary} suffix="/yr" />
      ) : (
        <>
          <AmountField label="Hourly pay" field={fields.hourlyRate} suffix="/hr" />
          <FieldRow>
            <NumberField label="Hours" field={fields.hoursPerWeek} suffix="/week" placeholder="40" />
            <NumberField
              label="Overtime hours"
              field={fields.overtimeHoursPerWeek}
              suffix="/week"
              placeholder="0"
            />
          </FieldRow>
          <Note>Overtime pays time and a half.</Note>
        </>
      )}
      <PickerField label="Paid" field={fields.periodsPerYear} options={PAY_FREQUENCY_OPTIONS} />
    </>
  );
}

export function TaxFields({ fields, isDeferralLimited }: Props & { isDeferralLimited: boolean }): ReactNode {
  return (
    <>
      <SegmentedField label="Taxes" field={fields.taxMode} options={TAX_MODE_OPTIONS} />
      {fields.taxMode.value === 'us' ? <UsTaxFields fields={fields} /> : <FlatTaxFields fields={fields} />}
      {isDeferralLimited && (
        <Note>The yearly 401(k) limit caps your contribution. It’s higher from age 50.</Note>
      )}
    </>
  );
}

function UsTaxFields({ fields }: Props): ReactNode {
  return (
    <>
      <PickerField label="Filing status" field={fields.filingStatus} options={FILING_STATUS_OPTIONS} />
      <CollapsibleSection
        title="State tax, 401(k), benefits"
        fields={[fields.stateTaxPercent, fields.traditional401kPercent, fields.age, fields.annualSection125]}
      >
        <PercentField
          label="State and local tax"
          field={fields.stateTaxPercent}
          placeholder="0"
          note="One flat rate"
        />
        <FieldRow>
          <PercentField label="401(k)" field={fields.traditional401kPercent} placeholder="0" />
          <NumberField label="Age" field={fields.age} placeholder="Under 50" />
        </FieldRow>
        <DollarField
          label="Pre-tax benefits"
          field={fields.annualSection125}
          suffix="/yr"
          placeholder="0"
          note="Health premiums, HSA and FSA"
        />
      </CollapsibleSection>
    </>
  );
}

function FlatTaxFields({ fields }: Props): ReactNode {
  return (
    <>
      <FieldRow>
        <PercentField label="Income tax" field={fields.incomeTaxPercent} placeholder="0" />
        <PercentField label="Social security" field={fields.socialContributionPercent} placeholder="0" />
      </FieldRow>
      <CollapsibleSection
        title="Pension and allowance"
        fields={[fields.pensionPercent, fields.annualAllowance]}
      >
        <PercentField
          label="Pre-tax pension"
          field={fields.pensionPercent}
          suffix="% of pay"
          placeholder="0"
        />
        <MoneyField label="Tax-free allowance" field={fields.annualAllowance} suffix="/yr" placeholder="0" />
      </CollapsibleSection>
    </>
  );
}
