import BaseDecimal from 'decimal.js';
import { CARRIED_DIGIT_COUNT } from '@/constants/limits';

/** The only decimal constructor in the app: 34 significant digits, ties rounded away from zero. */
export const Decimal = BaseDecimal.clone({
  precision: CARRIED_DIGIT_COUNT,
  rounding: BaseDecimal.ROUND_HALF_UP,
});

export type Decimal = BaseDecimal;
export type DecimalValue = BaseDecimal.Value;
