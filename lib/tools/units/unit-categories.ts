import { DATA_RATE_UNITS, DATA_UNITS } from './data-units';
import { ANGLE_UNITS, AREA_UNITS, FLOW_UNITS, LENGTH_UNITS, VOLUME_UNITS } from './geometry-units';
import {
  ACCELERATION_UNITS,
  FREQUENCY_UNITS,
  FUEL_ECONOMY_UNITS,
  SPEED_UNITS,
  TIME_UNITS,
} from './motion-units';
import {
  ENERGY_UNITS,
  FORCE_UNITS,
  MASS_UNITS,
  POWER_UNITS,
  PRESSURE_UNITS,
  TEMPERATURE_UNITS,
  TORQUE_UNITS,
} from './physics-units';
import type { Unit } from './unit';

export type UnitCategory = {
  name: string;
  units: Unit[];
  /** The source and target unit until the user chooses others. */
  defaultUnitIds: [string, string];
};

export const UNIT_CATEGORIES = {
  length: { name: 'Length', units: LENGTH_UNITS, defaultUnitIds: ['mile', 'kilometer'] },
  mass: { name: 'Weight', units: MASS_UNITS, defaultUnitIds: ['pound', 'kilogram'] },
  temperature: { name: 'Temperature', units: TEMPERATURE_UNITS, defaultUnitIds: ['fahrenheit', 'celsius'] },
  volume: { name: 'Volume', units: VOLUME_UNITS, defaultUnitIds: ['us-gallon', 'liter'] },
  area: { name: 'Area', units: AREA_UNITS, defaultUnitIds: ['square-foot', 'square-meter'] },
  speed: { name: 'Speed', units: SPEED_UNITS, defaultUnitIds: ['mile-per-hour', 'kilometer-per-hour'] },
  time: { name: 'Time', units: TIME_UNITS, defaultUnitIds: ['hour', 'minute'] },
  'fuel-economy': {
    name: 'Fuel economy',
    units: FUEL_ECONOMY_UNITS,
    defaultUnitIds: ['mile-per-us-gallon', 'liter-per-100-kilometers'],
  },
  data: { name: 'Data', units: DATA_UNITS, defaultUnitIds: ['gigabyte', 'megabyte'] },
  'data-rate': {
    name: 'Data speed',
    units: DATA_RATE_UNITS,
    defaultUnitIds: ['megabit-per-second', 'megabyte-per-second'],
  },
  pressure: { name: 'Pressure', units: PRESSURE_UNITS, defaultUnitIds: ['psi', 'bar'] },
  energy: { name: 'Energy', units: ENERGY_UNITS, defaultUnitIds: ['kilocalorie', 'kilojoule'] },
  power: { name: 'Power', units: POWER_UNITS, defaultUnitIds: ['horsepower', 'kilowatt'] },
  force: { name: 'Force', units: FORCE_UNITS, defaultUnitIds: ['pound-force', 'newton'] },
  torque: { name: 'Torque', units: TORQUE_UNITS, defaultUnitIds: ['pound-foot', 'newton-meter'] },
  angle: { name: 'Angle', units: ANGLE_UNITS, defaultUnitIds: ['degree', 'radian'] },
  frequency: {
    name: 'Frequency',
    units: FREQUENCY_UNITS,
    defaultUnitIds: ['revolution-per-minute', 'hertz'],
  },
  flow: { name: 'Flow', units: FLOW_UNITS, defaultUnitIds: ['us-gallon-per-minute', 'liter-per-minute'] },
  acceleration: {
    name: 'Acceleration',
    units: ACCELERATION_UNITS,
    defaultUnitIds: ['standard-gravity', 'meter-per-second-squared'],
  },
} satisfies Record<string, UnitCategory>;

export type UnitCategoryId = keyof typeof UNIT_CATEGORIES;

export const UNIT_CATEGORY_IDS = Object.keys(UNIT_CATEGORIES) as UnitCategoryId[];

const ENTRIES_BY_UNIT_ID = Object.fromEntries(
  UNIT_CATEGORY_IDS.flatMap((categoryId) =>
    UNIT_CATEGORIES[categoryId].units.map((unit) => [unit.id, { unit, categoryId }]),
  ),
);

export const UNIT_IDS = Object.keys(ENTRIES_BY_UNIT_ID);

/** `unitId` must be one of UNIT_IDS. */
export function getUnit(unitId: string): Unit {
  return ENTRIES_BY_UNIT_ID[unitId].unit;
}

/** `unitId` must be one of UNIT_IDS. */
export function getCategoryId(unitId: string): UnitCategoryId {
  return ENTRIES_BY_UNIT_ID[unitId].categoryId;
}
