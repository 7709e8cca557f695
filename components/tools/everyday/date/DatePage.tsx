import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { calculateDateDifference, calculateDateOffset } from '@/lib/tools/date';
import { ChoiceField } from '../../shared/ChoiceField';
import { FieldRow } from '../../shared/FieldRow';
import { NumberField, type NumberFieldProps } from '../../shared/NumberField';
import { SegmentedField } from '../../shared/SegmentedField';
import { SwitchField } from '../../shared/SwitchField';
import { ToolPage } from '../../shared/ToolPage';
import { useToolForm } from '../../shared/use-tool-form';
import { CalendarDateField } from './CalendarDateField';
import { DATE_FORM } from './date-form';
import { DifferenceDetails, DifferenceResult, OffsetResult } from './DateResults';

const MODE_OPTIONS = [
  { value: 'difference', label: 'Days between' },
  { value: 'offset', label: 'Add or subtract' },
] as const;

const DIRECTION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'subtract', label: 'Subtract' },
] as const;

export function DatePage(): ReactNode {
  const { values, inputs, fields } = useToolForm(DATE_FORM);
  const isDifference = values.mode === 'difference';
  const difference = inputs?.mode === 'difference' ? calculateDateDifference(inputs) : null;
  const offset = inputs?.mode === 'offset' ? calculateDateOffset(inputs) : null;
  return (
    <ToolPage
      result={isDifference ? <DifferenceResult result={difference} /> : <OffsetResult result={offset} />}
    >
      <Card>
        <SegmentedField label="Calculation" isLabelHidden field={fields.mode} options={MODE_OPTIONS} />
        <CalendarDateField label="Start date" field={fields.startDate} />
        {isDifference ? (
          <>
            <CalendarDateField label="End date" field={fields.endDate} />
            <SwitchField
              label="Include end date"
              note="Counts both dates, adding one day"
              field={fields.includeEndDate}
            />
          </>
        ) : (
          <>
            <ChoiceField
              label="Direction"
              isLabelHidden
              field={fields.direction}
              options={DIRECTION_OPTIONS}
            />
            <FieldRow>
              <CountField label="Days" field={fields.days} />
              <CountField label="Weeks" field={fields.weeks} />
            </FieldRow>
            <FieldRow>
              <CountField label="Months" field={fields.months} />
              <CountField label="Years" field={fields.years} />
            </FieldRow>
            <CountField
              label="Business days"
              note="Skips weekends, but not public holidays."
              field={fields.businessDays}
            />
          </>
        )}
      </Card>
      {difference && <DifferenceDetails result={difference} />}
    </ToolPage>
  );
}

/** The Add and Subtract chips take the place of the sign button. */
function CountField(props: NumberFieldProps): ReactNode {
  return <NumberField placeholder="0" isSigned={false} {...props} />;
}
