import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { calculateGpa, gpaSchema, MAX_COURSE_COUNT, type GpaTarget } from '@/lib/tools/gpa';
import { CollapsibleSection } from '../../shared/CollapsibleSection';
import { FieldRow } from '../../shared/FieldRow';
import { NumberField } from '../../shared/NumberField';
import { ResultCard } from '../../shared/ResultCard';
import { SegmentedField } from '../../shared/SegmentedField';
import { ToolPage } from '../../shared/ToolPage';
import { useFormatters } from '../../shared/use-formatters';
import { useToolForm } from '../../shared/use-tool-form';
import { CourseRow } from './CourseRow';

const NEW_COURSE = { name: '', grade: 'A', credits: '3' };

const GPA_FORM = defineToolForm({
  toolId: 'gpa',
  schema: gpaSchema,
  getDefaults: () => ({
    scale: '4.0',
    courses: [NEW_COURSE, { ...NEW_COURSE, grade: 'B+' }, { ...NEW_COURSE, grade: 'B' }],
    priorGpa: '',
    priorCredits: '',
    targetGpa: '',
    remainingCredits: '',
  }),
});

export function GpaPage(): ReactNode {
  const { values, inputs, fields } = useToolForm(GPA_FORM);
  const { formatDecimal } = useFormatters();
  const result = inputs && calculateGpa(inputs);
  const { courses } = fields;
  const scaleOptions = [
    { value: '4.0', label: `A+ is ${formatDecimal(4, 1)}` },
    { value: '4.3', label: `A+ is ${formatDecimal('4.3')}` },
    { value: '10', label: '10-point' },
  ] as const;
  return (
    <ToolPage
      result={
        <ResultCard
          label={values.priorGpa === '' ? 'GPA' : 'Cumulative GPA'}
          value={formatDecimal(result?.gpa, 2)}
          decimalValue={result?.gpa}
          message={inputs && !result ? 'Add a course with a grade that counts.' : null}
          statistics={[
            { label: 'This term', value: formatDecimal(result?.termGpa, 2) },
            { label: 'Credits', value: formatDecimal(result?.gradedCredits) },
            { label: 'Points', value: formatDecimal(result?.qualityPoints) },
          ]}
        />
      }
    >
      <Card>
        {courses.items.map((course, index) => (
          <CourseRow
            key={index}
            index={index}
            fields={course}
            scale={values.scale}
            onRemove={courses.removeItem}
          />
        ))}
        <Button
          label={courses.canAppend ? 'Add a course' : `The limit is ${MAX_COURSE_COUNT} courses`}
          icon={courses.canAppend ? 'add' : undefined}
          variant="secondary"
          isCompact
          disabled={!courses.canAppend}
          onPress={() => courses.appendItem(NEW_COURSE)}
        />
      </Card>
      <Card>
        <SegmentedField label="Grading scale" field={fields.scale} options={scaleOptions} />
        <CollapsibleSection title="Earlier terms" fields={[fields.priorGpa, fields.priorCredits]}>
          <FieldRow>
            <NumberField label="GPA so far" field={fields.priorGpa} isSingleSeparatorDecimal />
            <NumberField label="Credits so far" field={fields.priorCredits} />
          </FieldRow>
        </CollapsibleSection>
        <CollapsibleSection title="Reach a target GPA" fields={[fields.targetGpa, fields.remainingCredits]}>
          <FieldRow>
            <NumberField label="Target GPA" field={fields.targetGpa} isSingleSeparatorDecimal />
            <NumberField label="Credits left" field={fields.remainingCredits} />
          </FieldRow>
          {result?.target && <TargetAdvice target={result.target} />}
        </CollapsibleSection>
      </Card>
    </ToolPage>
  );
}

function TargetAdvice({ target }: { target: GpaTarget }): ReactNode {
  const { formatDecimal } = useFormatters();
  if (!target.isReachable) {
    return (
      <AppText variant="strong" color="warning">
        That is out of reach. Top grades would bring you to {formatDecimal(target.maxGpa, 2)}.
      </AppText>
    );
  }
  return (
    <AppText variant="strong">
      {Number(target.requiredGpa) === 0
        ? 'You reach it with any grades.'
        : `You need to average ${formatDecimal(target.requiredGpa, 2)} in the credits you have left.`}
    </AppText>
  );
}
