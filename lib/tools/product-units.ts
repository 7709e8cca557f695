import { findUnit } from './convert-measure';
import { LENGTH_UNITS, VOLUME_UNITS } from './units/geometry-units';
import { MASS_UNITS } from './units/physics-units';
import { defineUnit, type MeasurementSystem, type Unit } from './units/unit';

export type Measure = 'weight' | 'volume' | 'count' | 'length';

function selectUnits(units: Unit[], unitIds: string[]): Unit[] {
  return unitIds.map((unitId) => findUnit(units, unitId));
}

/** The units that products are sold in. Only products of one measure can be compared. */
export const PRODUCT_UNITS: Record<Measure, Unit[]> = {
  weight: [
    ...selectUnits(MASS_UNITS, ['ounce', 'pound', 'gram', 'kilogram']),
    defineUnit('100-grams', '100 grams', '100 g', '0.1'),
  ],
  volume: [
    ...selectUnits(VOLUME_UNITS, [
      'us-fluid-ounce',
      'us-pint',
      'us-quart',
      'us-gallon',
      'uk-pint',
      'milliliter',
      'liter',
    ]),
    defineUnit('100-milliliters', '100 milliliters', '100 mL', '0.1'),
  ],
  count: [
    defineUnit('item', 'Item', 'item', 1),
    defineUnit('dozen', 'Dozen', 'dozen', 12),
    defineUnit('100-items', '100 items', '100 items', 100),
  ],
  length: selectUnits(LENGTH_UNITS, ['inch', 'foot', 'yard', 'centimeter', 'meter']),
};

export const ALL_PRODUCT_UNITS = Object.values(PRODUCT_UNITS).flat();

type DefaultUnits = { productUnit: string; comparisonUnit: string };

export const DEFAULT_UNITS: Record<MeasurementSystem, Record<Measure, DefaultUnits>> = {
  metric: {
    weight: { productUnit: 'gram', comparisonUnit: 'kilogram' },
    volume: { productUnit: 'milliliter', comparisonUnit: 'liter' },
    count: { productUnit: 'item', comparisonUnit: 'item' },
    length: { productUnit: 'meter', comparisonUnit: 'meter' },
  },
  imperial: {
    weight: { productUnit: 'ounce', comparisonUnit: 'ounce' },
    volume: { productUnit: 'us-fluid-ounce', comparisonUnit: 'us-fluid-ounce' },
    count: { productUnit: 'item', comparisonUnit: 'item' },
    length: { productUnit: 'foot', comparisonUnit: 'foot' },
  },
};

/** Products in the United Kingdom are labeled in metric units, although its devices report imperial ones. */
export function getProductUnitSystem(
  system: MeasurementSystem,
  regionCode: string | null,
): MeasurementSystem {
  return regionCode === 'GB' ? 'metric' : system;
}

export function getMeasure(unitId: string): Measure | undefined {
  return (Object.keys(PRODUCT_UNITS) as Measure[]).find((measure) =>
    PRODUCT_UNITS[measure].some(({ id }) => id === unitId),
  );
}
