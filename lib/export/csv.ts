import Papa from 'papaparse';
import { formatNumberForCopy } from '@/lib/number-format/format-number';
import type { NumberFormat } from '@/lib/number-format/number-format';

/**
 * A string is never evaluated as a formula, but a spreadsheet may read it as a date. `{ userText }` always
 * stays text. `{ number }` holds a decimal string that a spreadsheet reads as a number.
 */
export type CsvCell = string | { userText: string } | { number: string };

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet evaluates a cell that starts with one of these, also after white space.
const FORMULA_PREFIX = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

// English and German month names, and the letters in `9 am`, `1e5` and ISO 8601 timestamps.
const DATE_OR_NUMBER_WORD =
  /^(?:jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch)?|märz?|apr(?:il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(?:ust)?|sept?|o[ck]t(?:ober)?|(?:sept|nov|de[cz])(?:ember)?|[ap]m?|[etz])$/i;
const BOOLEAN_OR_ERROR = /^\s*(?:true|false|#[A-Z/\d]+[!?]?)\s*$/i;

/** Whether a spreadsheet may convert `text` to a date, time, number, boolean or error value. */
function isConvertible(text: string): boolean {
  if (!/\d/.test(text)) return BOOLEAN_OR_ERROR.test(text);
  return (text.match(/\p{L}+/gu) ?? []).every((word) => DATE_OR_NUMBER_WORD.test(word));
}

/** CSV has no cell types and spreadsheets ignore quoting, so a leading apostrophe is what forces text. */
function formatCell(cell: CsvCell, format: NumberFormat): string {
  if (typeof cell === 'string') return FORMULA_PREFIX.test(cell) ? `'${cell}` : cell;
  if ('userText' in cell) {
    return isConvertible(cell.userText) ? `'${cell.userText}` : formatCell(cell.userText, format);
  }
  return formatNumberForCopy(cell.number, format);
}

/** Spreadsheets in locales with a decimal comma expect `;` between cells. */
export function createCsv(rows: CsvCell[][], format: NumberFormat): string {
  // Papa's escapeFormulae is not used because it would also turn negative numbers into text.
  const cells = rows.map((row) => row.map((cell) => formatCell(cell, format)));
  const delimiter = format.decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(cells, { delimiter });
}

/** Returns `title` as a file name that is valid on iOS, Android, Windows and macOS, and safe in a file URI. */
export function createFileName(title: string, extension: string): string {
  return `${title.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-').replace(/^-|-$/g, '')}.${extension}`;
}
