import type { KeyId } from '@/constants/keys';

export type KeyRole = 'digit' | 'function' | 'operator' | 'clear' | 'equals';

type KeyDescription = { label: string; accessibilityLabel: string; role: KeyRole };

const NON_DIGIT_KEYS: Partial<Record<KeyId, KeyDescription>> = {
  decimal: { label: '.', accessibilityLabel: 'Decimal point', role: 'digit' },
  'double-zero': { label: '00', accessibilityLabel: 'Double zero', role: 'digit' },
  add: { label: '+', accessibilityLabel: 'Plus', role: 'operator' },
  subtract: { label: '−', accessibilityLabel: 'Minus', role: 'operator' },
  multiply: { label: '×', accessibilityLabel: 'Multiply', role: 'operator' },
  divide: { label: '÷', accessibilityLabel: 'Divide', role: 'operator' },
  percent: { label: '%', accessibilityLabel: 'Percent', role: 'function' },
  parenthesis: { label: '( )', accessibilityLabel: 'Parentheses', role: 'function' },
  negate: { label: '±', accessibilityLabel: 'Change sign', role: 'function' },
  backspace: { label: 'Backspace', accessibilityLabel: 'Backspace', role: 'function' },
  clear: { label: 'AC', accessibilityLabel: 'All clear', role: 'clear' },
  equals: { label: '=', accessibilityLabel: 'Equals', role: 'equals' },
};

export function describeKey(keyId: KeyId): KeyDescription {
  return NON_DIGIT_KEYS[keyId] ?? { label: keyId, accessibilityLabel: keyId, role: 'digit' };
}
