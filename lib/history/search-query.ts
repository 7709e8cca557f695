import { normalizeNumericText } from '@/lib/number-format/normalize-text';
import { MINUS_SIGN, type NumberFormat } from '@/lib/number-format/number-format';
import { findMatchRanges, foldText, type TextRange } from '@/lib/text-match';

/** A field matches when it contains any of the terms of its kind. A blank query has no terms. */
export type SearchQuery = {
  /** For comments and template names, in the form of `foldText`. */
  textTerms: string[];
  /** For expressions and results, in stored notation: `1234.5×3`. */
  numericTerms: string[];
};

export const BLANK_QUERY: SearchQuery = { textTerms: [], numericTerms: [] };

const NUMERIC_TERM = /^[\d.+−×÷%()^e]+$/;
const NUMBER = /[\d.,]+/g;
const SINGLE_SEPARATOR_NUMBER = /^\d+[.,]\d*$/;
const THOUSANDS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Converts numbers and expressions as `format` shows them to stored notation. */
function foldNumericText(text: string, format: NumberFormat): string {
  return text.replaceAll(format.groupSeparator, '').replace(/[\s']/g, '').replaceAll(',', '.');
}

/** `12.5` also means twelve and a half where `.` groups digits; `12.500` there does not. */
function applyDecimalSeparator(number: string, format: NumberFormat): string {
  const isDecimal = SINGLE_SEPARATOR_NUMBER.test(number) && !THOUSANDS_NUMBER.test(number);
  return isDecimal ? number.replace(/[.,]/, format.decimalSeparator) : number;
}

function getNumericTerms(text: string, format: NumberFormat): string[] {
  const symbolicText = normalizeNumericText(text)
    .toLowerCase()
    .replace(/[*x]/g, '×')
    .replaceAll('/', '÷')
    .replaceAll('-', MINUS_SIGN);
  const readings = [
    symbolicText,
    symbolicText.replace(NUMBER, (number) => applyDecimalSeparator(number, format)),
  ];
  const terms = new Set(readings.map((reading) => foldNumericText(reading, format)));
  return [...terms].filter((term) => NUMERIC_TERM.test(term));
}

export function parseSearchQuery(text: string, format: NumberFormat): SearchQuery {
  const textTerm = foldText(text).trim();
  if (textTerm === '') return BLANK_QUERY;
  return { textTerms: [textTerm], numericTerms: getNumericTerms(text, format) };
}

/** `text` is a comment or a template name. */
export function findTextMatches(text: string, query: SearchQuery): TextRange[] {
  return findMatchRanges(text, query.textTerms, foldText);
}

/** `text` is an expression or a result as `format` shows it. */
export function findNumericMatches(text: string, query: SearchQuery, format: NumberFormat): TextRange[] {
  return findMatchRanges(text, query.numericTerms, (part) => foldNumericText(part, format));
}
