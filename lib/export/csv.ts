import Papa from 'papaparse';
import { roundForDisplay } from '@/lib/number-format/format-number';
import type { NumberFormat } from '@/lib/number-format/number-format';

/** A string is always text. `{ number }` holds a decimal string that a spreadsheet reads as a number. */
export type CsvCell = string | { number: string };

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet evaluates a cell that starts with one of these, also after white space.
const FORMULA_PREFIX = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

function formatCell(cell: CsvCell, format: NumberFormat): string {
  if (typeof cell === 'string') return FORMULA_PREFIX.test(cell) ? `'${cell}` : cell;
  return roundForDisplay(cell.number).replace('.', format.decimalSeparator);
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
