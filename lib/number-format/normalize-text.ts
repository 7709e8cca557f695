// Code points of the digit zero in Arabic-Indic, Persian, Devanagari and Bengali.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

const NON_LATIN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]/g;
const FULL_WIDTH_CHARACTER = /[\uFF01-\uFF5E]/g;
const INVISIBLE_FORMATTING = /[\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

function toLatinDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.findLast((candidate) => candidate <= codePoint) ?? codePoint;
  return String(codePoint - zero);
}

/**
 * Maps full-width characters and the variants of digits, separators, spaces and minus signs to ASCII. Line breaks
 * and tabs are kept, because they separate two values. NFKC on the whole text would turn `5²` into `52`.
 */
export function normalizeNumericText(text: string): string {
  return text
    .replace(INVISIBLE_FORMATTING, '')
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize('NFKC'))
    .replace(NON_LATIN_DIGIT, toLatinDigit)
    .replace(/[\u00A0\u2000-\u200A\u202F\u3000]/g, ' ')
    .replace(/[−–‐‑]/g, '-')
    .replace(/[’‘ʼ٬]/g, "'")
    .replace(/٫/g, '.')
    .trim();
}
