import { lightFormat } from 'date-fns/lightFormat';
import { formatExpressionForCopy } from '@/lib/expression/format-expression';
import type { HistoryEntry } from '@/lib/history/history-entry';
import type { NumberFormat } from '@/lib/number-format/number-format';
import { createCsv, type CsvCell } from './csv';

const HEADER = ['Date', 'Expression', 'Result', 'Comment', 'Template', 'Pinned'];

function createRow(entry: HistoryEntry, format: NumberFormat): CsvCell[] {
  return [
    lightFormat(entry.createdAt, 'yyyy-MM-dd HH:mm:ss'),
    // The `=` keeps an expression such as `50%` from being read as a number.
    `${formatExpressionForCopy(entry.expression, format)} =`,
    { number: entry.result },
    { userText: entry.comment ?? '' },
    { userText: entry.templateName ?? '' },
    entry.pinned ? 'Yes' : 'No',
  ];
}

/** Writes one row per entry, in the order of `entries`, with dates in local time. */
export function createHistoryCsv(entries: HistoryEntry[], format: NumberFormat): string {
  return createCsv([HEADER, ...entries.map((entry) => createRow(entry, format))], format);
}
