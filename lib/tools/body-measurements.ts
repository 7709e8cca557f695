import { Decimal, type DecimalValue } from '@/lib/decimal';
import { isDecimalString } from '@/lib/number-format/number-editing';
import { KILOGRAMS_PER_POUND, METERS_PER_INCH } from './units/exact-factors';
import type { MeasurementSystem } from './units/unit';

const INCHES_PER_FOOT = 12;
export const CENTIMETERS_PER_INCH = Decimal.mul(METERS_PER_INCH, 100);

/** The text of the form's fields in both measurement systems. */
export type BodyMeasurements = Record<
  'weightKg' | 'heightCm' | 'waistCm' | 'weightLb' | 'heightFt' | 'heightIn' | 'waistIn',
  string
>;

export function getTotalInches(feet: DecimalValue, inches: DecimalValue): Decimal {
  return Decimal.mul(feet, INCHES_PER_FOOT).plus(inches);
}

/** Applies `convert` and rounds to one decimal. Text that is not a number converts to an empty field. */
function convertText(text: string, convert: (value: Decimal) => Decimal): string {
  return isDecimalString(text) ? convert(new Decimal(text)).toDecimalPlaces(1).toString() : '';
}

function getHeightInInches({ heightFt, heightIn }: BodyMeasurements): string {
  const [feet, inches] = [heightFt || '0', heightIn || '0'];
  const isNumeric = isDecimalString(feet) && isDecimalString(inches);
  return isNumeric && (heightFt || heightIn) ? getTotalInches(feet, inches).toString() : '';
}

/**
 * Returns the measurements with those of `targetSystem` converted from the other system. A target value from which
 * the current one was converted is kept, so switching back and forth does not turn 180 lb into 179.9 lb.
 */
export function convertMeasurements(
  measurements: BodyMeasurements,
  targetSystem: MeasurementSystem,
): Partial<BodyMeasurements> {
  function convertPair(metricText: string, imperialText: string, metricPerImperial: DecimalValue): string {
    const asMetric = convertText(imperialText, (value) => value.times(metricPerImperial));
    const asImperial = convertText(metricText, (value) => value.div(metricPerImperial));
    if (targetSystem === 'metric') return asImperial === imperialText ? metricText : asMetric;
    return asMetric === metricText ? imperialText : asImperial;
  }

  const weight = convertPair(measurements.weightKg, measurements.weightLb, KILOGRAMS_PER_POUND);
  const height = convertPair(measurements.heightCm, getHeightInInches(measurements), CENTIMETERS_PER_INCH);
  const waist = convertPair(measurements.waistCm, measurements.waistIn, CENTIMETERS_PER_INCH);
  if (targetSystem === 'metric') return { weightKg: weight, heightCm: height, waistCm: waist };
  return {
    weightLb: weight,
    heightFt: height && new Decimal(height).divToInt(INCHES_PER_FOOT).toString(),
    heightIn: height && new Decimal(height).mod(INCHES_PER_FOOT).toString(),
    waistIn: waist,
  };
}
