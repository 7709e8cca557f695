const DIGIT_KEY_IDS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;

export const REQUIRED_KEY_IDS = [
  ...DIGIT_KEY_IDS,
  'decimal',
  'add',
  'subtract',
  'multiply',
  'divide',
  'percent',
  'equals',
  'backspace',
  'clear',
] as const;

/** A layout holds exactly one of these. */
export const OPTIONAL_KEY_IDS = ['parenthesis', 'negate', 'double-zero'] as const;

export type OptionalKeyId = (typeof OPTIONAL_KEY_IDS)[number];
export type KeyId = (typeof REQUIRED_KEY_IDS)[number] | OptionalKeyId;

export const KEYPAD_COLUMN_COUNT = 4;
export const KEYPAD_ROW_COUNT = 5;

// prettier-ignore
export const DEFAULT_KEYPAD_LAYOUT: KeyId[] = [
  'clear', 'parenthesis', 'percent', 'divide',
  '7', '8', '9', 'multiply',
  '4', '5', '6', 'subtract',
  '1', '2', '3', 'add',
  '0', 'decimal', 'backspace', 'equals',
];
