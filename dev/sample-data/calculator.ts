import { pressKey } from '@/lib/calculator/calculator';
import { INITIAL_CALCULATOR_STATE, type CalculatorState } from '@/lib/calculator/calculator-state';
import { parseKeySequence } from '../key-sequence';

/** Returns the state after pressing the keys of `sequence`. */
export function applyKeys(sequence: string, initialState = INITIAL_CALCULATOR_STATE): CalculatorState {
  return parseKeySequence(sequence).reduce((state, keyId) => pressKey(state, keyId).state, initialState);
}
