import { Decimal } from '@/lib/decimal';
import {
  LITERS_PER_UK_GALLON,
  LITERS_PER_US_GALLON,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  METERS_PER_NAUTICAL_MILE,
  STANDARD_GRAVITY,
} from './exact-factors';
import { PI } from './geometry-units';
import { defineUnit, type Unit } from './unit';

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86400;
/** The mean Gregorian year of 365.2425 days. */
const SECONDS_PER_YEAR = 31556952;
const KILOMETERS_PER_MILE = Decimal.div(METERS_PER_MILE, 1000);

/** Base unit: second. */
export const TIME_UNITS = [
  defineUnit('second', 'Second', 's', 1),
  defineUnit('minute', 'Minute', 'min', 60),
  defineUnit('hour', 'Hour', 'h', SECONDS_PER_HOUR),
  defineUnit('day', 'Day', 'd', SECONDS_PER_DAY),
  defineUnit('week', 'Week', 'wk', 7 * SECONDS_PER_DAY),
  defineUnit('month', 'Average month', 'mo', SECONDS_PER_YEAR, 12),
  defineUnit('year', 'Average year', 'yr', SECONDS_PER_YEAR),
  defineUnit('millisecond', 'Millisecond', 'ms', '0.001'),
  defineUnit('microsecond', 'Microsecond', 'µs', '1e-6'),
  defineUnit('nanosecond', 'Nanosecond', 'ns', '1e-9'),
];

/** Base unit: meter per second. */
export const SPEED_UNITS = [
  defineUnit('kilometer-per-hour', 'Kilometer per hour', 'km/h', 1000, SECONDS_PER_HOUR),
  defineUnit('mile-per-hour', 'Mile per hour', 'mph', METERS_PER_MILE, SECONDS_PER_HOUR),
  defineUnit('meter-per-second', 'Meter per second', 'm/s', 1),
  defineUnit('foot-per-second', 'Foot per second', 'ft/s', METERS_PER_FOOT),
  defineUnit('knot', 'Knot', 'kn', METERS_PER_NAUTICAL_MILE, SECONDS_PER_HOUR),
  defineUnit('foot-per-minute', 'Foot per minute', 'ft/min', METERS_PER_FOOT, 60),
  defineUnit('kilometer-per-second', 'Kilometer per second', 'km/s', 1000),
  defineUnit('speed-of-light', 'Speed of light', 'c', 299792458),
];

/** Base unit: meter per second squared. */
export const ACCELERATION_UNITS = [
  defineUnit('meter-per-second-squared', 'Meter per second squared', 'm/s²', 1),
  defineUnit('foot-per-second-squared', 'Foot per second squared', 'ft/s²', METERS_PER_FOOT),
  defineUnit('standard-gravity', 'Standard gravity', 'g', STANDARD_GRAVITY),
  defineUnit('galileo', 'Galileo', 'Gal', '0.01'),
];

/** Base unit: hertz. */
export const FREQUENCY_UNITS = [
  defineUnit('hertz', 'Hertz', 'Hz', 1),
  defineUnit('kilohertz', 'Kilohertz', 'kHz', '1e3'),
  defineUnit('megahertz', 'Megahertz', 'MHz', '1e6'),
  defineUnit('gigahertz', 'Gigahertz', 'GHz', '1e9'),
  defineUnit('revolution-per-minute', 'Revolution per minute', 'rpm', 1, 60),
  defineUnit('radian-per-second', 'Radian per second', 'rad/s', 1, PI.times(2)),
];

/** Base unit: kilometer per liter. */
export const FUEL_ECONOMY_UNITS: Unit[] = [
  defineUnit('mile-per-us-gallon', 'Mile per US gallon', 'US mpg', KILOMETERS_PER_MILE, LITERS_PER_US_GALLON),
  defineUnit('mile-per-uk-gallon', 'Mile per UK gallon', 'UK mpg', KILOMETERS_PER_MILE, LITERS_PER_UK_GALLON),
  { ...defineUnit('liter-per-100-kilometers', 'Liter per 100 km', 'L/100 km', 100), isReciprocal: true },
  defineUnit('kilometer-per-liter', 'Kilometer per liter', 'km/L', 1),
  defineUnit('mile-per-liter', 'Mile per liter', 'mi/L', KILOMETERS_PER_MILE),
  {
    ...defineUnit(
      'us-gallon-per-100-miles',
      'US gallon per 100 miles',
      'US gal/100 mi',
      KILOMETERS_PER_MILE.times(100),
      LITERS_PER_US_GALLON,
    ),
    isReciprocal: true,
  },
];
