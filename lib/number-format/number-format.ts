export type NumberFormat = {
  decimalSeparator: '.' | ',';
  groupSeparator: string;
  /** Digits per group to the left of the first three: 2 in `12,34,567`, otherwise 3. */
  secondaryGroupSize: 2 | 3;
};

// Space Grotesk has no glyph for U+202F, so every space separator is U+00A0.
export const NO_BREAK_SPACE = '\u00A0';
export const MINUS_SIGN = '−';

export const NUMBER_FORMATS = {
  'comma-period': { groupSeparator: ',', decimalSeparator: '.', secondaryGroupSize: 3 },
  'period-comma': { groupSeparator: '.', decimalSeparator: ',', secondaryGroupSize: 3 },
  'space-comma': { groupSeparator: NO_BREAK_SPACE, decimalSeparator: ',', secondaryGroupSize: 3 },
  'apostrophe-period': { groupSeparator: '’', decimalSeparator: '.', secondaryGroupSize: 3 },
  indian: { groupSeparator: ',', decimalSeparator: '.', secondaryGroupSize: 2 },
} as const satisfies Record<string, NumberFormat>;

export type NumberFormatId = keyof typeof NUMBER_FORMATS;

type LocaleSeparators = {
  decimalSeparator: string | null;
  groupSeparator: string | null;
  regionCode: string | null;
};

/** Separators of other scripts map to their Latin equivalents, because the app shows Latin digits. */
export function createLocaleNumberFormat(locale: LocaleSeparators): NumberFormat {
  const decimalSeparator = locale.decimalSeparator === ',' ? ',' : '.';
  return {
    decimalSeparator,
    groupSeparator: normalizeGroupSeparator(locale.groupSeparator ?? '', decimalSeparator),
    secondaryGroupSize: locale.regionCode === 'IN' ? 2 : 3,
  };
}

function normalizeGroupSeparator(separator: string, decimalSeparator: '.' | ','): string {
  if (/\s/.test(separator)) return NO_BREAK_SPACE;
  if (/['’]/.test(separator)) return '’';
  return decimalSeparator === '.' ? ',' : '.';
}
