import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useLocale } from '@/context/locale';
import { aspectRatioSchema, calculateAspectRatio, type AspectRatio } from '@/lib/tools/aspect-ratio';
import type { Field } from '@/lib/tools/form/fields';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { BreakdownCard, BreakdownRow } from '../../shared/Breakdown';
import { FieldRow } from '../../shared/FieldRow';
import { NumberField } from '../../shared/NumberField';
import { PickerField } from '../../shared/PickerField';
import { ResultCard } from '../../shared/ResultCard';
import { ToolPage } from '../../shared/ToolPage';
import { NO_VALUE, useFormatters } from '../../shared/use-formatters';
import { useToolForm } from '../../shared/use-tool-form';
import { useReadableFormat } from '../use-readable-format';
import { RatioPreview } from './RatioPreview';
import { RATIO_ROWS, RESOLUTION_OPTIONS } from './size-presets';

const ASPECT_RATIO_FORM = defineToolForm({
  toolId: 'aspect-ratio',
  schema: aspectRatioSchema,
  getDefaults: () => ({ width: '1920', height: '1080', newWidth: '1280', newHeight: '' }),
});

function describeCommonRatio(result: AspectRatio | null, decimalSeparator: string): string {
  if (!result) return 'Check the sizes below.';
  if (!result.nearestCommonRatio) return 'Not close to a common ratio';
  const { ratio, name, isExact } = result.nearestCommonRatio;
  const text = `${ratio.replace('.', decimalSeparator)} · ${name}`;
  if (!isExact) return `Near ${text}`;
  return ratio === result.ratio ? name : `Same as ${text}`;
}

export function AspectRatioPage(): ReactNode {
  const { values, inputs, fields, setValues } = useToolForm(ASPECT_RATIO_FORM);
  const { numberFormat } = useLocale();
  const { formatDecimal, formatPercent } = useFormatters();
  const formatSide = useReadableFormat(7);
  const result = inputs && calculateAspectRatio(inputs);

  const sizeField: Field = {
    value: `${values.width}:${values.height}`,
    onChange: (size) => {
      const [width, height] = size.split(':');
      setValues({ width, height });
    },
  };

  /** The side that was typed last is stored; the other shows the result. */
  function getNewSideField(name: 'newWidth' | 'newHeight'): Field {
    return {
      ...fields[name],
      value: values[name] || (result?.[name] ?? ''),
      onChange: (value) => setValues({ newWidth: '', newHeight: '', [name]: value }),
    };
  }

  return (
    <ToolPage
      result={
        <ResultCard
          label="Aspect ratio"
          value={result?.ratio}
          copyText={result?.ratio}
          decimalValue={result?.decimalRatio}
          message={describeCommonRatio(result, numberFormat.decimalSeparator)}
          statistics={[
            { label: 'As a decimal', value: formatDecimal(result?.decimalRatio) },
            {
              label: 'New size',
              value: result?.newWidth
                ? `${formatSide(result.newWidth)} × ${formatSide(result.newHeight)}`
                : NO_VALUE,
            },
          ]}
        />
      }
    >
      <Card>
        <FieldRow>
          <NumberField label="Width" field={fields.width} />
          <NumberField label="Height" field={fields.height} />
        </FieldRow>
        {RATIO_ROWS.map(({ label, ratios }) => (
          <ChipGroup
            key={label}
            accessibilityLabel={label}
            options={ratios.map((ratio) => ({ value: ratio, label: ratio }))}
            value={result?.nearestCommonRatio?.isExact ? result.nearestCommonRatio.ratio : undefined}
            onChange={sizeField.onChange}
          />
        ))}
        <FieldRow>
          <NumberField label="New width" field={getNewSideField('newWidth')} />
          <NumberField label="New height" field={getNewSideField('newHeight')} />
        </FieldRow>
        <PickerField label="Common sizes" field={sizeField} options={RESOLUTION_OPTIONS} />
      </Card>
      {result && (
        <BreakdownCard title={`Preview, ${result.orientation}`}>
          <RatioPreview
            width={Number(values.width)}
            height={Number(values.height)}
            accessibilityLabel={`A ${result.orientation} frame in the ratio ${result.ratio}`}
          />
          <Button
            label="Swap width and height"
            icon="swap-horizontal"
            variant="plain"
            isCompact
            onPress={() => setValues({ width: values.height, height: values.width })}
          />
          <BreakdownRow label="Megapixels" value={formatDecimal(result.megapixels, 2)} />
          <BreakdownRow label="Pixels" value={formatSide(result.pixelCount)} />
          <BreakdownRow label="Diagonal" value={formatDecimal(result.diagonal)} />
          {result.scalePercent && (
            <>
              <BreakdownRow label="Scale of new size" value={formatPercent(result.scalePercent, 2)} />
              <BreakdownRow
                label={values.newWidth ? 'Exact new height' : 'Exact new width'}
                value={formatSide(result.exactSide)}
              />
            </>
          )}
        </BreakdownCard>
      )}
    </ToolPage>
  );
}
