import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/context/locale';
import { findUnit } from '@/lib/tools/convert-measure';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import {
  ALL_PRODUCT_UNITS,
  DEFAULT_UNITS,
  getMeasure,
  getProductUnitSystem,
  PRODUCT_UNITS,
  type Measure,
} from '@/lib/tools/product-units';
import { compareUnitPrices, unitPriceSchema } from '@/lib/tools/unit-price';
import { PickerField } from '../shared/PickerField';
import { ResultCard } from '../shared/ResultCard';
import { SegmentedField } from '../shared/SegmentedField';
import { ToolPage } from '../shared/ToolPage';
import { useFormatters } from '../shared/use-formatters';
import { useToolForm } from '../shared/use-tool-form';
import { getDefaultProductName, ProductCard } from './ProductCard';

const UNIT_PRICE_FORM = defineToolForm({
  toolId: 'unit-price',
  schema: unitPriceSchema,
  getDefaults: ({ measurementSystem, regionCode, scaleAmount }) => {
    const system = getProductUnitSystem(measurementSystem, regionCode);
    const { productUnit: unit, comparisonUnit } = DEFAULT_UNITS[system].weight;
    const isMetric = system === 'metric';
    return {
      products: [
        { name: '', price: scaleAmount('3.49'), quantity: isMetric ? '350' : '12', unit },
        { name: '', price: scaleAmount('4.99'), quantity: isMetric ? '600' : '20', unit },
      ],
      comparisonUnit,
    };
  },
});

const MEASURE_OPTIONS = [
  { value: 'weight', label: 'Weight' },
  { value: 'volume', label: 'Volume' },
  { value: 'count', label: 'Count' },
  { value: 'length', label: 'Length' },
] as const;

export function UnitPricePage(): ReactNode {
  const { values, inputs, fields, error, setValues } = useToolForm(UNIT_PRICE_FORM);
  const { formatUnitPrice, formatCompactMoney, formatPercent } = useFormatters();
  const { measurementSystem, device } = useLocale();
  const defaultUnits = DEFAULT_UNITS[getProductUnitSystem(measurementSystem, device.regionCode)];
  const result = inputs && compareUnitPrices(inputs);
  const [best, runnerUp] = result?.ranking ?? [];
  const { products } = fields;
  const measure = getMeasure(values.comparisonUnit) ?? 'weight';
  const unitSymbol = findUnit(ALL_PRODUCT_UNITS, values.comparisonUnit).symbol;
  const unitOptions = PRODUCT_UNITS[measure].map(({ id, name, symbol }) => ({
    value: id,
    label: name,
    shortLabel: symbol,
  }));

  function changeMeasure(nextMeasure: Measure): void {
    if (nextMeasure === measure) return;
    const { productUnit: unit, comparisonUnit } = defaultUnits[nextMeasure];
    setValues({ comparisonUnit, products: values.products.map((product) => ({ ...product, unit })) });
  }

  function describeResult(): string {
    if (!result) return error ?? 'Enter a price and a quantity for each product.';
    const [bestName, runnerUpName] = result.ranking.map(
      ({ index }) => values.products[index].name.trim() || getDefaultProductName(index),
    );
    return runnerUp.isBest
      ? `${bestName} and ${runnerUpName} cost the same.`
      : `${bestName} is the better buy.`;
  }

  return (
    <ToolPage
      result={
        <ResultCard
          label={`Best per ${unitSymbol}`}
          value={formatUnitPrice(best?.unitPrice)}
          decimalValue={best?.unitPrice}
          message={describeResult()}
          statistics={[
            { label: 'Next best', value: formatUnitPrice(runnerUp?.unitPrice) },
            { label: 'Cheaper by', value: formatPercent(result?.savingsPercent) },
            { label: 'You save', value: formatCompactMoney(result?.savingsAmount) },
          ]}
        />
      }
    >
      <SegmentedField
        label="Sold by"
        isLabelHidden
        field={{ value: measure, onChange: changeMeasure }}
        options={MEASURE_OPTIONS}
      />
      {products.items.map((product, index) => (
        <ProductCard
          key={index}
          index={index}
          fields={product}
          unitOptions={unitOptions}
          rank={result?.ranking.find((rank) => rank.index === index)}
          unitSymbol={unitSymbol}
          onRemove={products.canRemove ? products.removeItem : undefined}
        />
      ))}
      {products.canAppend && (
        <Button
          label="Add a product"
          icon="add"
          variant="secondary"
          onPress={() =>
            products.appendItem({ name: '', price: '', quantity: '', unit: values.products[0].unit })
          }
        />
      )}
      <Card>
        <PickerField label="Show prices per" field={fields.comparisonUnit} options={unitOptions} />
      </Card>
    </ToolPage>
  );
}
