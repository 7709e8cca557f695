import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { calculateFuel, fuelSchema, type FuelResult } from '@/lib/tools/fuel';
import { BreakdownCard, BreakdownRow } from '../shared/Breakdown';
import { CollapsibleSection } from '../shared/CollapsibleSection';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, NumberField, PercentField } from '../shared/NumberField';
import { PickerField } from '../shared/PickerField';
import { ResultCard } from '../shared/ResultCard';
import { StepperField } from '../shared/StepperField';
import { SwitchField } from '../shared/SwitchField';
import { ToolPage } from '../shared/ToolPage';
import { useFormatters } from '../shared/use-formatters';
import { useToolForm } from '../shared/use-tool-form';
import { ShareRows } from './ShareRows';

const REGIONAL_DEFAULTS = {
  metric: {
    distanceUnit: 'km',
    fuelEconomy: '6.5',
    fuelEconomyUnit: 'L/100km',
    fuelPrice: '1.8',
    fuelPriceUnit: 'L',
  },
  imperial: {
    distanceUnit: 'mi',
    fuelEconomy: '28',
    fuelEconomyUnit: 'mpgUS',
    fuelPrice: '3.5',
    fuelPriceUnit: 'galUS',
  },
  british: {
    distanceUnit: 'mi',
    fuelEconomy: '45',
    fuelEconomyUnit: 'mpgUK',
    fuelPrice: '1.45',
    fuelPriceUnit: 'L',
  },
} as const;

const FUEL_FORM = defineToolForm({
  toolId: 'fuel',
  schema: fuelSchema,
  getDefaults: ({ measurementSystem, regionCode, scaleAmount }) => {
    const isBritish = measurementSystem === 'imperial' && regionCode === 'GB';
    const regionalDefaults = REGIONAL_DEFAULTS[isBritish ? 'british' : measurementSystem];
    return {
      ...regionalDefaults,
      fuelPrice: scaleAmount(regionalDefaults.fuelPrice),
      distance: '300',
      isRoundTrip: false,
      reservePercent: '',
      tolls: '',
      personCount: '1',
    };
  },
});

const DISTANCE_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers', shortLabel: 'km' },
] as const;

const ECONOMY_OPTIONS = [
  { value: 'mpgUS', label: 'Miles per US gallon', shortLabel: 'US mpg' },
  { value: 'mpgUK', label: 'Miles per UK gallon', shortLabel: 'UK mpg' },
  { value: 'L/100km', label: 'Liters per 100 km', shortLabel: 'L/100 km' },
  { value: 'km/L', label: 'Kilometers per liter', shortLabel: 'km/L' },
] as const;

const VOLUME_OPTIONS = [
  { value: 'galUS', label: 'US gallon' },
  { value: 'galUK', label: 'UK gallon' },
  { value: 'L', label: 'Liter' },
] as const;

export function FuelPage(): ReactNode {
  const { values, inputs, fields } = useToolForm(FUEL_FORM);
  const { formatMoney, formatCompactMoney, formatUnitPrice, formatDecimal } = useFormatters();
  const result = inputs && calculateFuel(inputs);
  return (
    <ToolPage
      result={
        <ResultCard
          label="Trip cost"
          value={formatMoney(result?.totalCost)}
          decimalValue={result?.totalCost}
          statistics={[
            {
              label: values.fuelPriceUnit === 'L' ? 'Liters' : 'Gallons',
              value: formatDecimal(result?.volumeInPriceUnit, 1),
            },
            { label: 'Each pays', value: formatCompactMoney(result?.shares[0]) },
            {
              label: values.distanceUnit === 'mi' ? 'Per mile' : 'Per km',
              value: formatUnitPrice(result?.costPerDistance),
            },
          ]}
        />
      }
    >
      <Card>
        <FieldRow>
          <NumberField label="Distance" field={fields.distance} />
          <PickerField
            label="Unit"
            accessibilityLabel="Distance unit"
            field={fields.distanceUnit}
            options={DISTANCE_OPTIONS}
          />
        </FieldRow>
        <FieldRow>
          <NumberField label="Fuel economy" field={fields.fuelEconomy} isSingleSeparatorDecimal />
          <PickerField
            label="Unit"
            accessibilityLabel="Fuel economy unit"
            field={fields.fuelEconomyUnit}
            options={ECONOMY_OPTIONS}
          />
        </FieldRow>
        <FieldRow>
          <MoneyField label="Fuel price" field={fields.fuelPrice} isUnitPrice />
          <PickerField
            label="Per"
            accessibilityLabel="Fuel price per"
            field={fields.fuelPriceUnit}
            options={VOLUME_OPTIONS}
          />
        </FieldRow>
      </Card>
      <Card>
        <SwitchField label="Round trip" field={fields.isRoundTrip} />
        <StepperField label="People" field={fields.personCount} />
        <CollapsibleSection title="Tolls and extra fuel" fields={[fields.tolls, fields.reservePercent]}>
          <FieldRow>
            <MoneyField label="Tolls" field={fields.tolls} placeholder="0" note="For the whole trip" />
            <PercentField
              label="Extra fuel"
              field={fields.reservePercent}
              placeholder="0"
              note="Traffic and detours"
            />
          </FieldRow>
        </CollapsibleSection>
      </Card>
      {result && <FuelBreakdown result={result} distanceUnit={values.distanceUnit} />}
    </ToolPage>
  );
}

function FuelBreakdown({ result, distanceUnit }: { result: FuelResult; distanceUnit: string }): ReactNode {
  const { formatMoney, formatDecimal } = useFormatters();
  return (
    <>
      <BreakdownCard title="Breakdown">
        <BreakdownRow
          label={`Fuel for ${formatDecimal(result.totalDistance)} ${distanceUnit}`}
          value={formatMoney(result.fuelCost)}
        />
        {Number(result.reserveCost) > 0 && (
          <BreakdownRow label="Extra fuel" value={formatMoney(result.reserveCost)} />
        )}
        {Number(result.tolls) > 0 && <BreakdownRow label="Tolls" value={formatMoney(result.tolls)} />}
        <BreakdownRow label="Trip cost" value={formatMoney(result.totalCost)} isTotal />
        <ShareRows shares={result.shares} />
      </BreakdownCard>
      <BreakdownCard title="Economy in every unit">
        <BreakdownRow label="US mpg" value={formatDecimal(result.mpgUS, 2)} />
        <BreakdownRow label="UK mpg" value={formatDecimal(result.mpgUK, 2)} />
        <BreakdownRow label="L/100 km" value={formatDecimal(result.litersPer100Km, 2)} />
        <BreakdownRow label="km/L" value={formatDecimal(result.kilometersPerLiter, 2)} />
      </BreakdownCard>
    </>
  );
}
