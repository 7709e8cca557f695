import fc from 'fast-check';
import Fraction from 'fraction.js';
import { Decimal } from '@/lib/decimal';
import { calculateFuel } from '@/lib/tools/fuel';
import {
  amountArbitrary,
  createThousandthsArbitrary,
  percentArbitrary,
} from '../../support/money-arbitraries';

const US_TRIP = {
  distance: '300',
  distanceUnit: 'mi',
  fuelEconomy: '25',
  fuelEconomyUnit: 'mpgUS',
  fuelPrice: '3.499',
  fuelPriceUnit: 'galUS',
};
const METRIC_UNITS = { distanceUnit: 'km', fuelEconomyUnit: 'L/100km', fuelPriceUnit: 'L' };

test.each([
  [
    'US units',
    US_TRIP,
    {
      volumeInPriceUnit: '12.0000',
      totalCost: '41.99',
      litersPer100Km: '9.41',
      mpgUS: '25.00',
      mpgUK: '30.02',
    },
  ],
  [
    'a metric round trip',
    { ...METRIC_UNITS, distance: '450', isRoundTrip: true, fuelEconomy: '6.5', fuelPrice: '1.799' },
    {
      volumeInPriceUnit: '58.5000',
      totalCost: '105.24',
      litersPer100Km: '6.50',
      mpgUS: '36.19',
      mpgUK: '43.46',
    },
  ],
  // Source: http://peswiki.com/miles-per-gallon
  [
    'the reciprocal constants',
    { ...METRIC_UNITS, distance: '100', fuelEconomy: '1', fuelPrice: '2' },
    {
      volumeInPriceUnit: '1.0000',
      totalCost: '2.00',
      litersPer100Km: '1.00',
      mpgUS: '235.21',
      mpgUK: '282.48',
    },
  ],
  [
    'a reserve, tolls and shares',
    { ...US_TRIP, reservePercent: '10', tolls: '5', personCount: 2 },
    {
      fuelCost: '41.99',
      reserveCost: '4.20',
      totalCost: '51.19',
      costPerDistance: '0.171',
      shares: ['25.60', '25.59'],
    },
  ],
  [
    'a half-cent tie after a repeating quotient',
    { ...US_TRIP, distance: '100', fuelEconomy: '30', fuelPrice: '3.0015' },
    { totalCost: '10.01' },
  ],
])('calculates %s', (_name, inputs, expected) => {
  expect(calculateFuel(inputs)).toMatchObject(expected);
});

test.each([
  { fuelEconomy: '0' },
  { distance: '0' },
  { distance: '1e99' },
  { fuelPrice: '-1' },
  { fuelPriceUnit: 'barrel' },
  { personCount: 0 },
])('rejects %j', (changes) => {
  expect(calculateFuel({ ...US_TRIP, ...changes })).toBeNull();
});

describe('for any input', () => {
  const inputsArbitrary = fc.record({
    distance: createThousandthsArbitrary(1, 1e9),
    distanceUnit: fc.constantFrom('mi', 'km'),
    fuelEconomy: createThousandthsArbitrary(100, 1e6),
    fuelEconomyUnit: fc.constantFrom('mpgUS', 'mpgUK', 'L/100km', 'km/L'),
    fuelPrice: createThousandthsArbitrary(0, 1e9),
    fuelPriceUnit: fc.constantFrom('galUS', 'galUK', 'L'),
    reservePercent: percentArbitrary,
    tolls: amountArbitrary,
    personCount: fc.integer({ min: 1, max: 100 }),
  });

  function getExactCents({ distance, distanceUnit, fuelEconomy, fuelEconomyUnit, fuelPrice, fuelPriceUnit }) {
    const kilometers = { mi: '1.609344', km: '1' };
    const liters = { galUS: '3.785411784', galUK: '4.54609', L: '1' };
    const economy = new Fraction(fuelEconomy);
    const kilometersPerLiter = {
      mpgUS: economy.mul(kilometers.mi).div(liters.galUS),
      mpgUK: economy.mul(kilometers.mi).div(liters.galUK),
      'L/100km': economy.inverse().mul(100),
      'km/L': economy,
    }[fuelEconomyUnit];
    const volume = new Fraction(distance)
      .mul(kilometers[distanceUnit])
      .div(kilometersPerLiter)
      .div(liters[fuelPriceUnit]);
    return volume.mul(fuelPrice).mul(100).round().toString();
  }

  test('the fuel cost equals the cost in exact fractions', () => {
    const property = fc.property(inputsArbitrary, (inputs) => {
      expect(Decimal.mul(calculateFuel(inputs).fuelCost, 100).toFixed()).toBe(getExactCents(inputs));
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
  });

  test('the parts and the shares add up to the total', () => {
    const property = fc.property(inputsArbitrary, (inputs) => {
      const { fuelCost, reserveCost, tolls, shares, totalCost } = calculateFuel(inputs);
      expect(Decimal.sum(fuelCost, reserveCost, tolls).toFixed(2)).toBe(totalCost);
      expect(Decimal.sum(...shares).toFixed(2)).toBe(totalCost);
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
  });
});
