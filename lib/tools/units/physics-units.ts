import { Decimal } from '@/lib/decimal';
import { KILOGRAMS_PER_POUND, METERS_PER_FOOT, METERS_PER_INCH, STANDARD_GRAVITY } from './exact-factors';
import { defineUnit, type Unit } from './unit';

const POUND = new Decimal(KILOGRAMS_PER_POUND);
const POUND_FORCE = POUND.times(STANDARD_GRAVITY);
const FOOT_POUND = POUND_FORCE.times(METERS_PER_FOOT);
const SQUARE_INCH = Decimal.pow(METERS_PER_INCH, 2);
const ATMOSPHERE = 101325;
/** The conventional millimeter of mercury, at a density of 13.5951 g/cm³. */
const MILLIMETER_OF_MERCURY = Decimal.mul('13.5951', STANDARD_GRAVITY);
/** The International Table British thermal unit. */
const BTU = new Decimal('1055.05585262');

/** Base unit: kilogram. */
export const MASS_UNITS = [
  defineUnit('milligram', 'Milligram', 'mg', '1e-6'),
  defineUnit('gram', 'Gram', 'g', '0.001'),
  defineUnit('kilogram', 'Kilogram', 'kg', 1),
  defineUnit('tonne', 'Metric ton', 't', 1000),
  defineUnit('ounce', 'Ounce', 'oz', POUND, 16),
  defineUnit('pound', 'Pound', 'lb', POUND),
  defineUnit('stone', 'Stone', 'st', POUND.times(14)),
  defineUnit('us-ton', 'US short ton', 'US ton', POUND.times(2000)),
  defineUnit('uk-ton', 'UK long ton', 'UK ton', POUND.times(2240)),
  defineUnit('microgram', 'Microgram', 'µg', '1e-9'),
  defineUnit('carat', 'Carat', 'ct', '0.0002'),
  defineUnit('grain', 'Grain', 'gr', POUND, 7000),
  defineUnit('troy-ounce', 'Troy ounce', 'oz t', POUND.times(480), 7000),
];

/** Base unit: kelvin. */
export const TEMPERATURE_UNITS: Unit[] = [
  { ...defineUnit('celsius', 'Celsius', '°C', 1), offset: '273.15' },
  { ...defineUnit('fahrenheit', 'Fahrenheit', '°F', 5, 9), offset: '459.67' },
  defineUnit('kelvin', 'Kelvin', 'K', 1),
  defineUnit('rankine', 'Rankine', '°R', 5, 9),
];

/** Base unit: newton. */
export const FORCE_UNITS = [
  defineUnit('newton', 'Newton', 'N', 1),
  defineUnit('kilonewton', 'Kilonewton', 'kN', 1000),
  defineUnit('kilogram-force', 'Kilogram-force', 'kgf', STANDARD_GRAVITY),
  defineUnit('pound-force', 'Pound-force', 'lbf', POUND_FORCE),
  defineUnit('ounce-force', 'Ounce-force', 'ozf', POUND_FORCE, 16),
  defineUnit('kip', 'Kip', 'kip', POUND_FORCE.times(1000)),
  defineUnit('dyne', 'Dyne', 'dyn', '1e-5'),
];

/** Base unit: newton-meter. */
export const TORQUE_UNITS = [
  defineUnit('newton-meter', 'Newton-meter', 'N·m', 1),
  defineUnit('pound-foot', 'Pound-foot', 'lbf·ft', FOOT_POUND),
  defineUnit('pound-inch', 'Pound-inch', 'lbf·in', FOOT_POUND, 12),
  defineUnit('ounce-inch', 'Ounce-inch', 'ozf·in', FOOT_POUND, 192),
  defineUnit('kilogram-force-meter', 'Kilogram-force meter', 'kgf·m', STANDARD_GRAVITY),
  defineUnit('kilogram-force-centimeter', 'Kilogram-force centimeter', 'kgf·cm', STANDARD_GRAVITY, 100),
];

/** Base unit: pascal. */
export const PRESSURE_UNITS = [
  defineUnit('bar', 'Bar', 'bar', '1e5'),
  defineUnit('psi', 'Pound per square inch', 'psi', POUND_FORCE, SQUARE_INCH),
  defineUnit('atmosphere', 'Atmosphere', 'atm', ATMOSPHERE),
  defineUnit('pascal', 'Pascal', 'Pa', 1),
  defineUnit('hectopascal', 'Hectopascal', 'hPa', 100),
  defineUnit('kilopascal', 'Kilopascal', 'kPa', '1e3'),
  defineUnit('megapascal', 'Megapascal', 'MPa', '1e6'),
  defineUnit('millibar', 'Millibar', 'mbar', 100),
  defineUnit('millimeter-of-mercury', 'Millimeter of mercury', 'mmHg', MILLIMETER_OF_MERCURY),
  defineUnit('inch-of-mercury', 'Inch of mercury', 'inHg', MILLIMETER_OF_MERCURY.times('25.4')),
  defineUnit('inch-of-water', 'Inch of water', 'inH₂O', Decimal.mul('25.4', STANDARD_GRAVITY)),
  defineUnit('torr', 'Torr', 'Torr', ATMOSPHERE, 760),
];

/** Base unit: joule. */
export const ENERGY_UNITS = [
  defineUnit('joule', 'Joule', 'J', 1),
  defineUnit('kilojoule', 'Kilojoule', 'kJ', '1e3'),
  defineUnit('megajoule', 'Megajoule', 'MJ', '1e6'),
  defineUnit('calorie', 'Small calorie', 'cal', '4.184'),
  defineUnit('kilocalorie', 'Kilocalorie (food)', 'kcal', 4184),
  defineUnit('watt-hour', 'Watt-hour', 'Wh', 3600),
  defineUnit('kilowatt-hour', 'Kilowatt-hour', 'kWh', '3.6e6'),
  defineUnit('megawatt-hour', 'Megawatt-hour', 'MWh', '3.6e9'),
  defineUnit('btu', 'British thermal unit', 'Btu', BTU),
  defineUnit('us-therm', 'US therm', 'thm', 105480400),
  defineUnit('foot-pound', 'Foot-pound', 'ft·lbf', FOOT_POUND),
  defineUnit('electronvolt', 'Electronvolt', 'eV', '1.602176634e-19'),
];

/** Base unit: watt. */
export const POWER_UNITS = [
  defineUnit('milliwatt', 'Milliwatt', 'mW', '0.001'),
  defineUnit('watt', 'Watt', 'W', 1),
  defineUnit('kilowatt', 'Kilowatt', 'kW', '1e3'),
  defineUnit('megawatt', 'Megawatt', 'MW', '1e6'),
  defineUnit('horsepower', 'Horsepower', 'hp', FOOT_POUND.times(550)),
  defineUnit('metric-horsepower', 'Metric horsepower', 'PS', Decimal.mul(75, STANDARD_GRAVITY)),
  defineUnit('btu-per-hour', 'Btu per hour', 'Btu/h', BTU, 3600),
  defineUnit('ton-of-refrigeration', 'Ton of refrigeration', 'TR', BTU.times(12000), 3600),
];
