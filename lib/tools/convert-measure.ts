import type { Decimal, DecimalValue } from '@/lib/decimal';
import { convertQuantity, type Unit } from './units/unit';

const RELIABLE_DIGIT_COUNT = 28;

export function findUnit(units: Unit[], unitId: string): Unit {
  const unit = units.find(({ id }) => id === unitId);
  if (!unit) throw new Error(`units has no unit with unitId ${unitId}`);
  return unit;
}

export function convertMeasure(
  value: DecimalValue,
  units: Unit[],
  fromUnitId: string,
  toUnitId: string,
): Decimal {
  return convertQuantity(value, findUnit(units, fromUnitId), findUnit(units, toUnitId));
}

/** Drops the digits that chained divisions leave inexact, so that a tie such as 10.005 stays a tie. */
export function removeDivisionError(value: Decimal): Decimal {
  return value.toSignificantDigits(RELIABLE_DIGIT_COUNT);
}
