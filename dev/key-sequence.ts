import type { KeyId } from '@/constants/keys';

const KEY_IDS_BY_CHARACTER: Record<string, KeyId> = {
  '.': 'decimal',
  '+': 'add',
  '-': 'subtract',
  '−': 'subtract',
  '*': 'multiply',
  '×': 'multiply',
  '/': 'divide',
  '÷': 'divide',
  '%': 'percent',
  '(': 'parenthesis',
  ')': 'parenthesis',
  '=': 'equals',
  '<': 'backspace',
  C: 'clear',
  '±': 'negate',
  Z: 'double-zero',
};

/** Converts a sequence such as `2+3×4=` to keys. `<` is backspace, `C` is AC and `Z` is 00. */
export function parseKeySequence(sequence: string): KeyId[] {
  return [...sequence].map((character) => KEY_IDS_BY_CHARACTER[character] ?? (character as KeyId));
}
