import { Decimal } from '@/lib/decimal';
import {
  LITERS_PER_UK_GALLON,
  LITERS_PER_US_GALLON,
  METERS_PER_FOOT,
  METERS_PER_INCH,
  METERS_PER_MILE,
  METERS_PER_NAUTICAL_MILE,
  METERS_PER_YARD,
} from './exact-factors';
import { defineUnit } from './unit';

export const PI = new Decimal('3.141592653589793238462643383279503');

const FOOT = new Decimal(METERS_PER_FOOT);
const ASTRONOMICAL_UNIT = new Decimal('149597870700');
const LITERS_PER_CUBIC_INCH = Decimal.pow(METERS_PER_INCH, 3).times(1000);
const LITERS_PER_CUBIC_FOOT = FOOT.pow(3).times(1000);

/** Base unit: meter. */
export const LENGTH_UNITS = [
  defineUnit('millimeter', 'Millimeter', 'mm', '0.001'),
  defineUnit('centimeter', 'Centimeter', 'cm', '0.01'),
  defineUnit('meter', 'Meter', 'm', 1),
  defineUnit('kilometer', 'Kilometer', 'km', 1000),
  defineUnit('inch', 'Inch', 'in', METERS_PER_INCH),
  defineUnit('foot', 'Foot', 'ft', FOOT),
  defineUnit('yard', 'Yard', 'yd', METERS_PER_YARD),
  defineUnit('mile', 'Mile', 'mi', METERS_PER_MILE),
  defineUnit('nautical-mile', 'Nautical mile', 'nmi', METERS_PER_NAUTICAL_MILE),
  defineUnit('micrometer', 'Micrometer', 'µm', '1e-6'),
  defineUnit('nanometer', 'Nanometer', 'nm', '1e-9'),
  defineUnit('angstrom', 'Ångström', 'Å', '1e-10'),
  defineUnit('thou', 'Thou', 'mil', METERS_PER_INCH, 1000),
  defineUnit('point', 'Point', 'pt', METERS_PER_INCH, 72),
  defineUnit('hand', 'Hand', 'hh', FOOT, 3),
  defineUnit('fathom', 'Fathom', 'ftm', FOOT.times(6)),
  defineUnit('chain', 'Chain', 'ch', FOOT.times(66)),
  defineUnit('furlong', 'Furlong', 'fur', METERS_PER_MILE, 8),
  defineUnit('astronomical-unit', 'Astronomical unit', 'au', ASTRONOMICAL_UNIT),
  defineUnit('light-year', 'Light-year', 'ly', '9460730472580800'),
  defineUnit('parsec', 'Parsec', 'pc', ASTRONOMICAL_UNIT.times(648000), PI),
];

/** Base unit: square meter. */
export const AREA_UNITS = [
  defineUnit('square-millimeter', 'Square millimeter', 'mm²', '1e-6'),
  defineUnit('square-centimeter', 'Square centimeter', 'cm²', '1e-4'),
  defineUnit('square-meter', 'Square meter', 'm²', 1),
  defineUnit('are', 'Are', 'a', 100),
  defineUnit('hectare', 'Hectare', 'ha', '1e4'),
  defineUnit('square-kilometer', 'Square kilometer', 'km²', '1e6'),
  defineUnit('square-inch', 'Square inch', 'in²', Decimal.pow(METERS_PER_INCH, 2)),
  defineUnit('square-foot', 'Square foot', 'ft²', FOOT.pow(2)),
  defineUnit('square-yard', 'Square yard', 'yd²', Decimal.pow(METERS_PER_YARD, 2)),
  defineUnit('acre', 'Acre', 'ac', FOOT.pow(2).times(43560)),
  defineUnit('square-mile', 'Square mile', 'mi²', Decimal.pow(METERS_PER_MILE, 2)),
];

/** Base unit: liter. */
export const VOLUME_UNITS = [
  defineUnit('milliliter', 'Milliliter', 'mL', '0.001'),
  defineUnit('liter', 'Liter', 'L', 1),
  defineUnit('us-teaspoon', 'US teaspoon', 'US tsp', LITERS_PER_US_GALLON, 768),
  defineUnit('us-tablespoon', 'US tablespoon', 'US tbsp', LITERS_PER_US_GALLON, 256),
  defineUnit('us-fluid-ounce', 'US fluid ounce', 'US fl oz', LITERS_PER_US_GALLON, 128),
  defineUnit('us-cup', 'US cup', 'US cup', LITERS_PER_US_GALLON, 16),
  defineUnit('us-pint', 'US pint', 'US pt', LITERS_PER_US_GALLON, 8),
  defineUnit('us-quart', 'US quart', 'US qt', LITERS_PER_US_GALLON, 4),
  defineUnit('us-gallon', 'US gallon', 'US gal', LITERS_PER_US_GALLON),
  defineUnit('uk-fluid-ounce', 'UK fluid ounce', 'UK fl oz', LITERS_PER_UK_GALLON, 160),
  defineUnit('uk-pint', 'UK pint', 'UK pt', LITERS_PER_UK_GALLON, 8),
  defineUnit('uk-quart', 'UK quart', 'UK qt', LITERS_PER_UK_GALLON, 4),
  defineUnit('uk-gallon', 'UK gallon', 'UK gal', LITERS_PER_UK_GALLON),
  defineUnit('metric-teaspoon', 'Metric teaspoon', 'tsp', '0.005'),
  defineUnit('metric-tablespoon', 'Metric tablespoon', 'tbsp', '0.015'),
  defineUnit('metric-cup', 'Metric cup', 'cup', '0.25'),
  defineUnit('centiliter', 'Centiliter', 'cL', '0.01'),
  defineUnit('deciliter', 'Deciliter', 'dL', '0.1'),
  defineUnit('cubic-centimeter', 'Cubic centimeter', 'cm³', '0.001'),
  defineUnit('cubic-meter', 'Cubic meter', 'm³', 1000),
  defineUnit('cubic-inch', 'Cubic inch', 'in³', LITERS_PER_CUBIC_INCH),
  defineUnit('cubic-foot', 'Cubic foot', 'ft³', LITERS_PER_CUBIC_FOOT),
  defineUnit('cubic-yard', 'Cubic yard', 'yd³', LITERS_PER_CUBIC_FOOT.times(27)),
  defineUnit('oil-barrel', 'Oil barrel', 'bbl', Decimal.mul(LITERS_PER_US_GALLON, 42)),
  defineUnit('us-bushel', 'US bushel', 'US bu', LITERS_PER_CUBIC_INCH.times('2150.42')),
  defineUnit('acre-foot', 'Acre-foot', 'ac·ft', LITERS_PER_CUBIC_FOOT.times(43560)),
];

/** Base unit: degree. */
export const ANGLE_UNITS = [
  defineUnit('degree', 'Degree', '°', 1),
  defineUnit('radian', 'Radian', 'rad', 180, PI),
  defineUnit('milliradian', 'Milliradian', 'mrad', '0.18', PI),
  defineUnit('gradian', 'Gradian', 'gon', '0.9'),
  defineUnit('arcminute', 'Arcminute', 'arcmin', 1, 60),
  defineUnit('arcsecond', 'Arcsecond', 'arcsec', 1, 3600),
  defineUnit('turn', 'Turn', 'tr', 360),
];

/** Base unit: liter per second. */
export const FLOW_UNITS = [
  defineUnit('liter-per-second', 'Liter per second', 'L/s', 1),
  defineUnit('liter-per-minute', 'Liter per minute', 'L/min', 1, 60),
  defineUnit('liter-per-hour', 'Liter per hour', 'L/h', 1, 3600),
  defineUnit('cubic-meter-per-second', 'Cubic meter per second', 'm³/s', 1000),
  defineUnit('cubic-meter-per-hour', 'Cubic meter per hour', 'm³/h', 1000, 3600),
  defineUnit('us-gallon-per-minute', 'US gallon per minute', 'US gpm', LITERS_PER_US_GALLON, 60),
  defineUnit('uk-gallon-per-minute', 'UK gallon per minute', 'UK gpm', LITERS_PER_UK_GALLON, 60),
  defineUnit('cubic-foot-per-minute', 'Cubic foot per minute', 'cfm', LITERS_PER_CUBIC_FOOT, 60),
];
