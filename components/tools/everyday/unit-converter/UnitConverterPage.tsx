import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { roundForDisplay } from '@/lib/number-format/format-number';
import { convertUnit } from '@/lib/tools/unit-converter';
import { getCategoryId, getUnit, UNIT_CATEGORIES } from '@/lib/tools/units/unit-categories';
import { NumberField } from '../../shared/NumberField';
import { PickerField } from '../../shared/PickerField';
import { ResultCard } from '../../shared/ResultCard';
import { ToolPage } from '../../shared/ToolPage';
import { useToolForm } from '../../shared/use-tool-form';
import { SwapRow } from '../SwapRow';
import { useReadableFormat } from '../use-readable-format';
import {
  selectCategory,
  selectSourceUnit,
  selectTargetUnit,
  UNIT_CONVERTER_FORM,
} from './unit-converter-form';
import { CATEGORY_OPTIONS, getUnitOptions } from './unit-options';
import { UnitGrid } from './UnitGrid';
import { UnitSearchButton } from './UnitSearchButton';

const DIGIT_COUNT = 9;

export function UnitConverterPage(): ReactNode {
  const { values, inputs, fields, setValues } = useToolForm(UNIT_CONVERTER_FORM);
  const { measurementSystem } = useLocale();
  const formatValue = useReadableFormat(DIGIT_COUNT);
  const result = inputs && convertUnit(inputs);
  const [fromUnit, toUnit] = [getUnit(values.fromUnit), getUnit(values.toUnit)];
  const categoryId = getCategoryId(fromUnit.id);
  const unitOptions = getUnitOptions(categoryId);
  const setSourceUnit = (unitId: string): void => setValues(selectSourceUnit(values, unitId));
  const setTargetUnit = (unitId: string): void => setValues(selectTargetUnit(values, unitId));

  function describeResult(): string {
    if (!result) return 'Check the value below.';
    if (result.mixed) {
      const { majorValue, minorValue, minorUnit } = result.mixed;
      return `${formatValue(majorValue)} ${toUnit.symbol} ${formatValue(minorValue)} ${minorUnit.symbol}`;
    }
    const [source, target] = result.rate ? ['1', result.rate] : [values.value, result.value];
    return `${formatValue(source)} ${fromUnit.symbol} = ${formatValue(target)} ${toUnit.symbol}`;
  }

  return (
    <ToolPage
      result={
        <ResultCard
          label={toUnit.name}
          value={formatValue(result?.value)}
          decimalValue={result && roundForDisplay(result.value)}
          message={describeResult()}
        />
      }
    >
      <Card>
        <View style={styles.categoryRow}>
          <View style={styles.category}>
            <PickerField
              label="Category"
              isLabelHidden
              field={{
                value: categoryId,
                onChange: (id) => setValues(selectCategory(values, id, measurementSystem)),
              }}
              options={CATEGORY_OPTIONS}
            />
          </View>
          <UnitSearchButton unitId={fromUnit.id} onSelect={setSourceUnit} />
        </View>
        <NumberField
          label="Value"
          field={fields.value}
          suffix={fromUnit.symbol}
          isSigned={categoryId === 'temperature' || categoryId === 'angle' || values.value.startsWith('-')}
        />
        <SwapRow swapLabel="Swap units" onSwap={() => setTargetUnit(fromUnit.id)}>
          <PickerField
            label="From"
            field={{ ...fields.fromUnit, onChange: setSourceUnit }}
            options={unitOptions}
          />
          <PickerField
            label="To"
            field={{ ...fields.toUnit, onChange: setTargetUnit }}
            options={unitOptions}
          />
        </SwapRow>
      </Card>
      <UnitGrid
        units={UNIT_CATEGORIES[categoryId].units.filter((unit) => unit !== fromUnit)}
        valuesByUnit={result?.valuesByUnit}
        selectedUnitId={toUnit.id}
        onSelect={setTargetUnit}
      />
    </ToolPage>
  );
}

const styles = StyleSheet.create({
  categoryRow: { flexDirection: 'row', gap: SPACE.sm },
  category: { flex: 1 },
});
