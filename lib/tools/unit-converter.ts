import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { createDecimalInputSchema } from './input-schemas';
import { convertQuantity, type Unit } from './units/unit';
import { UNIT_CATEGORIES, UNIT_IDS, getCategoryId, getUnit } from './units/unit-categories';

/** A smaller value would lose digits when a temperature offset is added, and its reciprocal could overflow. */
const MIN_MAGNITUDE = '1e-18';

/** Units that people read as a whole number plus a smaller unit, such as 5 ft 10 in. */
const MINOR_UNIT_IDS: Record<string, string | undefined> = {
  foot: 'inch',
  pound: 'ounce',
  stone: 'pound',
  hour: 'minute',
  minute: 'second',
  day: 'hour',
};

export const unitIdSchema = v.picklist(UNIT_IDS);

type Quantity = { value: string; fromUnit: string };

function describeInvalidQuantity({ value, fromUnit }: Quantity): string | null {
  const quantity = new Decimal(value);
  const categoryId = getCategoryId(fromUnit);
  if (categoryId === 'fuel-economy' && quantity.lte(0)) return 'Enter more than 0.';
  if (categoryId === 'temperature' && quantity.plus(getUnit(fromUnit).offset ?? 0).lt(0)) {
    return 'That is colder than absolute zero.';
  }
  return quantity.isZero() || quantity.abs().gte(MIN_MAGNITUDE) ? null : 'That is too close to 0 to convert.';
}

// abortPipeEarly keeps invalid fields away from the cross-field checks.
export const unitConversionSchema = v.config(
  v.pipe(
    v.object({
      value: createDecimalInputSchema({ min: '-1e24', max: '1e24' }),
      fromUnit: unitIdSchema,
      toUnit: unitIdSchema,
    }),
    v.forward(
      v.check(
        ({ fromUnit, toUnit }) => getCategoryId(fromUnit) === getCategoryId(toUnit),
        'Choose a unit of the same kind.',
      ),
      ['toUnit'],
    ),
    v.forward(
      v.check(
        (quantity) => describeInvalidQuantity(quantity) === null,
        (issue) => describeInvalidQuantity(issue.input) ?? '',
      ),
      ['value'],
    ),
  ),
  { abortPipeEarly: true },
);

export type MixedQuantity = { majorValue: string; minorValue: string; minorUnit: Unit };

export type UnitConversion = {
  value: string;
  /** One source unit in the target unit; null when the two are not proportional. */
  rate: string | null;
  /** null unless the target unit has a customary smaller unit and both parts are above zero. */
  mixed: MixedQuantity | null;
  /** The value in every unit of the category, by unit ID. */
  valuesByUnit: Record<string, string>;
};

function splitIntoMixedUnits(value: Decimal, unit: Unit): MixedQuantity | null {
  const minorUnitId = MINOR_UNIT_IDS[unit.id];
  if (minorUnitId === undefined || value.lt(1) || value.gte(1e6)) return null;
  const minorUnit = getUnit(minorUnitId);
  const minorUnitsPerUnit = convertQuantity(1, unit, minorUnit);
  // Rounding comes before the split, so that 5.9999 ft is not 5 ft 12 in.
  const total = value.times(minorUnitsPerUnit).toDecimalPlaces(2);
  const minorValue = total.mod(minorUnitsPerUnit);
  if (minorValue.isZero()) return null;
  return {
    majorValue: total.divToInt(minorUnitsPerUnit).toString(),
    minorValue: minorValue.toString(),
    minorUnit,
  };
}

export function convertUnit(input: v.InferInput<typeof unitConversionSchema>): UnitConversion | null {
  const parsed = v.safeParse(unitConversionSchema, input);
  if (!parsed.success) return null;
  const fromUnit = getUnit(parsed.output.fromUnit);
  const toUnit = getUnit(parsed.output.toUnit);

  const { units } = UNIT_CATEGORIES[getCategoryId(fromUnit.id)];
  const valuesByUnit = Object.fromEntries(
    units.map((unit) => [unit.id, convertQuantity(parsed.output.value, fromUnit, unit).toString()]),
  );
  const value = valuesByUnit[toUnit.id];
  const isProportional = fromUnit.offset === toUnit.offset && fromUnit.isReciprocal === toUnit.isReciprocal;
  return {
    value,
    rate: isProportional ? convertQuantity(1, fromUnit, toUnit).toString() : null,
    mixed: splitIntoMixedUnits(new Decimal(value), toUnit),
    valuesByUnit,
  };
}
