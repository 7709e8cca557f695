import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { bmiBmrSchema, calculateBmiBmr, MIN_ADULT_AGE, type BmiBmr } from '@/lib/tools/bmi-bmr';
import { convertMeasurements } from '@/lib/tools/body-measurements';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { CollapsibleSection } from '../../shared/CollapsibleSection';
import { FieldRow } from '../../shared/FieldRow';
import { NumberField } from '../../shared/NumberField';
import { PickerField } from '../../shared/PickerField';
import { ResultCard } from '../../shared/ResultCard';
import { SegmentedField } from '../../shared/SegmentedField';
import { ToolPage } from '../../shared/ToolPage';
import { useFormatters } from '../../shared/use-formatters';
import { useToolForm } from '../../shared/use-tool-form';
import { ACTIVITY_OPTIONS, CATEGORY_NAMES } from './bmi-text';
import { BmiDetails } from './BmiDetails';

const BMI_BMR_FORM = defineToolForm({
  toolId: 'bmi-bmr',
  schema: bmiBmrSchema,
  getDefaults: ({ measurementSystem }) => ({
    measurementSystem,
    heightCm: '170',
    weightKg: '68',
    waistCm: '',
    heightFt: '5',
    heightIn: '7',
    weightLb: '150',
    waistIn: '',
    age: '30',
    sex: 'female',
    activityFactor: '1.375',
  }),
});

const SYSTEM_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
] as const;

function describeCategory(result: BmiBmr | null): string {
  if (!result) return 'Check the measurements below.';
  return result.category ? CATEGORY_NAMES[result.category] : `Categories start at age ${MIN_ADULT_AGE}.`;
}

export function BmiBmrPage(): ReactNode {
  const { values, inputs, fields, setValues } = useToolForm(BMI_BMR_FORM);
  const { formatDecimal } = useFormatters();
  const result = inputs && calculateBmiBmr(inputs);
  const isMetric = values.measurementSystem === 'metric';
  const weightUnit = isMetric ? 'kg' : 'lb';
  const waistField = isMetric ? fields.waistCm : fields.waistIn;

  function setSystem(measurementSystem: typeof values.measurementSystem): void {
    if (measurementSystem === values.measurementSystem) return;
    setValues({ measurementSystem, ...convertMeasurements(values, measurementSystem) });
  }

  return (
    <ToolPage
      result={
        <ResultCard
          label="BMI"
          value={formatDecimal(result?.bmi, 1)}
          decimalValue={result?.bmi}
          message={describeCategory(result)}
          statistics={[
            { label: 'BMR, kcal a day', value: formatDecimal(result?.bmr) },
            { label: 'With activity', value: formatDecimal(result?.dailyCalories) },
          ]}
        />
      }
    >
      <Card>
        <SegmentedField
          label="Units"
          isLabelHidden
          field={{ ...fields.measurementSystem, onChange: setSystem }}
          options={SYSTEM_OPTIONS}
        />
        {isMetric ? (
          <NumberField label="Height" suffix="cm" field={fields.heightCm} />
        ) : (
          <FieldRow>
            <NumberField
              label="Height"
              accessibilityLabel="Height, feet"
              suffix="ft"
              field={fields.heightFt}
              inputMode="numeric"
            />
            <NumberField
              label="Inches"
              accessibilityLabel="Height, inches"
              suffix="in"
              placeholder="0"
              field={fields.heightIn}
            />
          </FieldRow>
        )}
        <FieldRow>
          <NumberField
            label="Weight"
            suffix={weightUnit}
            field={isMetric ? fields.weightKg : fields.weightLb}
          />
          <NumberField label="Age" field={fields.age} />
        </FieldRow>
        <SegmentedField label="Sex" isLabelHidden field={fields.sex} options={SEX_OPTIONS} />
        <CollapsibleSection title="Activity and waist" fields={[waistField]}>
          <PickerField label="Activity" field={fields.activityFactor} options={ACTIVITY_OPTIONS} />
          <NumberField
            label="Waist"
            suffix={isMetric ? 'cm' : 'in'}
            placeholder="Optional"
            field={waistField}
          />
        </CollapsibleSection>
      </Card>
      <DeferredContent>{result && <BmiDetails result={result} weightUnit={weightUnit} />}</DeferredContent>
    </ToolPage>
  );
}
