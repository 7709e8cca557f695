import { Decimal } from '@/lib/decimal';
import { SYMBOL_ALIASES } from '@/lib/expression/symbol-aliases';
import { normalizeNumericText } from '@/lib/number-format/normalize-text';
import type { NumberFormat } from '@/lib/number-format/number-format';
import { parseNumber } from '@/lib/number-format/parse-number';
import type { Result } from '@/lib/result';

const MAX_PLACEHOLDER_NAME_LENGTH = 30;

/** `message` is a sentence for users about the typed text from `start` up to `end`. */
export type FormulaError = { message: string; start: number; end: number };

/** `source` is the evaluator's notation for the typed text from `start` up to `end`. */
export type FormulaToken = { source: string; start: number; end: number };

// A placeholder (closed or not), a number with its separators, a word, `**` or any other character.
const TYPED_TOKEN =
  /(\{[^{}]*\}?)|([\d.,](?:[\d.,']| (?=\d{3}(?!\d)))*(?:[eE][-+]?\d+)?)|(\p{L}[\p{L}\p{M}\p{N}]*)|\*\*|\S/gu;
const PLACEHOLDER_NAME = /^\p{L}[\p{L}\p{M}\p{Nd}]*$/u;
const PERIOD_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}(?:e|$)/i;

// `x` is absent on purpose: `2x-1` would silently become 2 × −1.
const SYMBOLS = new Map([...SYMBOL_ALIASES, ['**', '^']]);

/** Replaces each UTF-16 code unit with exactly one, so that offsets still refer to the typed text. */
function normalizeCharacters(text: string): string {
  return (
    text
      .replace(/[^ -~]/g, (character) => normalizeNumericText(character) || ' ')
      // A spreadsheet formula starts with `=`; a written one may end with it.
      .replace(/^ *=|= *$/g, (match) => ' '.repeat(match.length))
  );
}

function readPlaceholder(text: string): Result<string> {
  if (!text.endsWith('}')) return { ok: false, error: 'This placeholder needs a closing }.' };
  const name = text.slice(1, -1).trim().normalize('NFC');
  if (name === '') return { ok: false, error: 'Type a name between the braces, like {price}.' };
  if (!PLACEHOLDER_NAME.test(name)) {
    return { ok: false, error: 'A placeholder is a letter followed by letters or digits, with no spaces.' };
  }
  if (name.length > MAX_PLACEHOLDER_NAME_LENGTH) {
    return { ok: false, error: `A placeholder can have up to ${MAX_PLACEHOLDER_NAME_LENGTH} characters.` };
  }
  return { ok: true, value: `{${name}}` };
}

function readNumber(text: string, format: NumberFormat): Result<string> {
  // Formulas are often written with a decimal point, even where a period groups digits.
  if (format.decimalSeparator === ',' && PERIOD_BEFORE_THREE_DIGITS.test(text)) {
    const [whole, decimal] = [text.replace('.', ''), text.replace('.', ',')];
    return {
      ok: false,
      error: `“${text}” can be read two ways. Type ${decimal} for the decimal, or ${whole} for the whole number.`,
    };
  }
  const value = parseNumber(text, format);
  return value.ok ? { ok: true, value: new Decimal(value.value).toFixed() } : value;
}

function describeWord(word: string, followingText: string): string {
  if (/^x\d*$/i.test(word)) return `Use × to multiply, or {${word}} for a placeholder.`;
  if (followingText.startsWith('(')) return 'Functions aren’t available. For a square root, use ^(1 ÷ 2).';
  return `To fill in “${word}” later, put it in braces: {${word}}.`;
}

function readToken(match: RegExpExecArray, format: NumberFormat): Result<string> {
  const [text, placeholder, number, word] = match;
  if (placeholder) return readPlaceholder(placeholder);
  if (number) return readNumber(number, format);
  if (word) return { ok: false, error: describeWord(word, match.input.slice(match.index + word.length)) };
  if (text === '}') return { ok: false, error: 'This } has no opening {.' };
  const symbol = SYMBOLS.get(text);
  return symbol ? { ok: true, value: symbol } : { ok: false, error: `“${text}” can’t be used in a formula.` };
}

/** Reads a formula as people type or paste it. `format` decides ambiguous separators, as in `1,234`. */
export function readFormulaTokens(text: string, format: NumberFormat): Result<FormulaToken[], FormulaError> {
  const tokens: FormulaToken[] = [];
  for (const match of normalizeCharacters(text).matchAll(TYPED_TOKEN)) {
    const range = { start: match.index, end: match.index + match[0].length };
    const source = readToken(match, format);
    if (!source.ok) return { ok: false, error: { message: source.error, ...range } };
    tokens.push({ source: source.value, ...range });
  }
  return { ok: true, value: tokens };
}
