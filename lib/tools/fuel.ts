import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { convertMeasure, removeDivisionError } from './convert-measure';
import {
  amountSchema,
  createDecimalInputSchema,
  currencyDigitsSchema,
  percentSchema,
  personCountSchema,
} from './input-schemas';
import { roundUnitPrice, splitAmount } from './money';
import { LENGTH_UNITS, VOLUME_UNITS } from './units/geometry-units';
import { FUEL_ECONOMY_UNITS } from './units/motion-units';

/** Maps the units of the inputs to those of the unit table. */
const UNIT_IDS = {
  mi: 'mile',
  km: 'kilometer',
  mpgUS: 'mile-per-us-gallon',
  mpgUK: 'mile-per-uk-gallon',
  'L/100km': 'liter-per-100-kilometers',
  'km/L': 'kilometer-per-liter',
  galUS: 'us-gallon',
  galUK: 'uk-gallon',
  L: 'liter',
};

export const fuelSchema = v.object({
  distance: createDecimalInputSchema({ min: '0.001', max: '1000000' }),
  distanceUnit: v.picklist(['mi', 'km']),
  isRoundTrip: v.optional(v.boolean(), false),
  fuelEconomy: createDecimalInputSchema({ min: '0.1', max: '1000' }),
  fuelEconomyUnit: v.picklist(['mpgUS', 'mpgUK', 'L/100km', 'km/L']),
  fuelPrice: createDecimalInputSchema({ min: '0', max: '1000000' }),
  fuelPriceUnit: v.picklist(['galUS', 'galUK', 'L']),
  /** Extra fuel for traffic and detours. */
  reservePercent: v.optional(percentSchema, '0'),
  tolls: v.optional(amountSchema, '0'),
  personCount: personCountSchema,
  currencyDigits: currencyDigitsSchema,
});

export type FuelInput = v.InferInput<typeof fuelSchema>;

/** `fuelCost`, `reserveCost` and `tolls` add up to `totalCost`, as do `shares`. */
export type FuelResult = {
  totalDistance: string;
  /** Includes the reserve. */
  volumeInPriceUnit: string;
  fuelCost: string;
  reserveCost: string;
  tolls: string;
  totalCost: string;
  costPerDistance: string;
  shares: string[];
  litersPer100Km: string;
  kilometersPerLiter: string;
  mpgUS: string;
  mpgUK: string;
};

export function calculateFuel(inputs: FuelInput): FuelResult | null {
  const parsed = v.safeParse(fuelSchema, inputs);
  if (!parsed.success) return null;
  const { distance, distanceUnit, isRoundTrip, fuelEconomy, fuelEconomyUnit, fuelPrice } = parsed.output;
  const { fuelPriceUnit, reservePercent, personCount, currencyDigits } = parsed.output;

  const getEconomy = (unit: typeof fuelEconomyUnit): Decimal =>
    convertMeasure(fuelEconomy, FUEL_ECONOMY_UNITS, UNIT_IDS[fuelEconomyUnit], UNIT_IDS[unit]);
  const getCost = (volume: Decimal): Decimal =>
    removeDivisionError(volume.times(fuelPrice)).toDecimalPlaces(currencyDigits);

  const totalDistance = new Decimal(distance).times(isRoundTrip ? 2 : 1);
  const kilometers = convertMeasure(totalDistance, LENGTH_UNITS, UNIT_IDS[distanceUnit], UNIT_IDS.km);
  const liters = kilometers.div(getEconomy('km/L'));
  const tripVolume = convertMeasure(liters, VOLUME_UNITS, UNIT_IDS.L, UNIT_IDS[fuelPriceUnit]);
  const volumeWithReserve = tripVolume.plus(tripVolume.times(reservePercent).div(100));
  const fuelCost = getCost(tripVolume);
  const costWithReserve = getCost(volumeWithReserve);
  const tolls = new Decimal(parsed.output.tolls).toDecimalPlaces(currencyDigits);
  const totalCost = costWithReserve.plus(tolls);

  return {
    totalDistance: totalDistance.toFixed(),
    volumeInPriceUnit: removeDivisionError(volumeWithReserve).toFixed(4),
    fuelCost: fuelCost.toFixed(currencyDigits),
    reserveCost: costWithReserve.minus(fuelCost).toFixed(currencyDigits),
    tolls: tolls.toFixed(currencyDigits),
    totalCost: totalCost.toFixed(currencyDigits),
    costPerDistance: roundUnitPrice(totalCost.div(totalDistance), currencyDigits),
    shares: splitAmount(totalCost, personCount, currencyDigits),
    litersPer100Km: getEconomy('L/100km').toFixed(2),
    kilometersPerLiter: getEconomy('km/L').toFixed(2),
    mpgUS: getEconomy('mpgUS').toFixed(2),
    mpgUK: getEconomy('mpgUK').toFixed(2),
  };
}
