import fc from 'fast-check';
import { Decimal } from '@/lib/decimal';
import { convertQuantity } from '@/lib/tools/units/unit';
import { getUnit, UNIT_CATEGORIES } from '@/lib/tools/units/unit-categories';
import references from '../../fixtures/unit-references.json';

const CATEGORIES = Object.entries(UNIT_CATEGORIES);
const UNITS = CATEGORIES.flatMap(([categoryId, { units }]) => units.map((unit) => ({ categoryId, unit })));

// GNU units computes in binary floating point and prints 15 digits.
const MAX_REFERENCE_ERROR = 1e-14;

function getRelativeError(actual, expected) {
  return new Decimal(actual).div(expected).minus(1).abs().toNumber();
}

describe('unit table', () => {
  it('has at least 15 categories and 150 units', () => {
    expect(CATEGORIES.length).toBeGreaterThanOrEqual(15);
    expect(UNITS.length).toBeGreaterThanOrEqual(150);
  });

  it('has unique unit IDs across categories', () => {
    expect(new Set(UNITS.map(({ unit }) => unit.id)).size).toBe(UNITS.length);
  });

  it.each(CATEGORIES)('has unique symbols and names in %s', (_, { units }) => {
    expect(new Set(units.map((unit) => unit.symbol)).size).toBe(units.length);
    expect(new Set(units.map((unit) => unit.name)).size).toBe(units.length);
  });

  it.each(CATEGORIES)('has default units that belong to %s', (_, { units, defaultUnitIds }) => {
    expect(units.map((unit) => unit.id)).toEqual(expect.arrayContaining(defaultUnitIds));
  });

  it.each(UNITS)('matches GNU units for $unit.id', ({ categoryId, unit }) => {
    const { targetUnitId, values } = references.categories[categoryId];
    expect(values).toHaveProperty([unit.id]);
    const actual = convertQuantity(references.sampleValue, unit, getUnit(targetUnitId));
    expect(getRelativeError(actual, values[unit.id])).toBeLessThan(MAX_REFERENCE_ERROR);
  });
});

describe('convertQuantity', () => {
  it.each([
    ['1', 'mile-per-hour', '1.609344', 'kilometer-per-hour'],
    ['1', 'us-cup', '16', 'us-tablespoon'],
    ['1', 'us-tablespoon', '3', 'us-teaspoon'],
    ['231', 'cubic-inch', '1', 'us-gallon'],
    ['32', 'fahrenheit', '0', 'celsius'],
    ['-40', 'celsius', '-40', 'fahrenheit'],
    ['37', 'celsius', '98.6', 'fahrenheit'],
    ['-459.67', 'fahrenheit', '0', 'kelvin'],
    ['1', 'square-meter', '1000000', 'square-millimeter'],
    ['640', 'acre', '1', 'square-mile'],
    ['1', 'inch', '72', 'point'],
    ['1', 'gibibyte', '1073741824', 'byte'],
    ['5', 'liter-per-100-kilometers', '20', 'kilometer-per-liter'],
    ['25', 'mile-per-us-gallon', '4', 'us-gallon-per-100-miles'],
  ])('%s %s is exactly %s %s', (value, fromId, expected, toId) => {
    const result = convertQuantity(value, getUnit(fromId), getUnit(toId));
    expect(result.toFixed()).toBe(expected);
  });

  it.each(CATEGORIES)('returns to the input after a cycle through three units of %s', (_, { units }) => {
    const unit = fc.constantFrom(...units);
    const value = fc.integer({ min: 1, max: 1e9 }).map((integer) => Decimal.div(integer, 1000));
    fc.assert(
      fc.property(value, unit, unit, unit, (input, first, second, third) => {
        const inThirdUnit = convertQuantity(convertQuantity(input, first, second), second, third);
        expect(getRelativeError(convertQuantity(inThirdUnit, third, first), input)).toBeLessThan(1e-25);
      }),
      { seed: 6 },
    );
  });
});
