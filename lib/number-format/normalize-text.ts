// Code points of the digit zero in Arabic-Indic, Persian, Devanagari, Bengali and full-width forms.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

const NON_LATIN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF\uFF10-\uFF19]/g;
const INVISIBLE_FORMATTING = /[\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

function toLatinDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.findLast((candidate) => candidate <= codePoint) ?? codePoint;
  return String(codePoint - zero);
}

/**
 * Maps the variants of digits, separators, spaces and minus signs to ASCII. Line breaks and tabs are kept,
 * because they separate two values. NFKC is unsuitable: it would turn `5²` into `52`.
 */
export function normalizeNumericText(text: string): string {
  return text
    .replace(INVISIBLE_FORMATTING, '')
    .replace(NON_LATIN_DIGIT, toLatinDigit)
    .replace(/[\u00A0\u2000-\u200A\u202F\u3000]/g, ' ')
    .replace(/[−–‐‑－]/g, '-')
    .replace(/[’‘ʼ٬]/g, "'")
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',')
    .trim();
}
