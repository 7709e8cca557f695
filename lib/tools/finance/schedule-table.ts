import { createCsv } from '@/lib/export/csv';
import type { NumberFormat } from '@/lib/number-format/number-format';
import type { SavingsYear } from '../compound-interest';
import type { RetirementYear } from '../retirement';
import { MONTHS_PER_YEAR, type LoanSummary, type ScheduleRow } from './amortization';
import { formatMonth } from './periods';

/** `monthOffset` counts months from today to the end of the period. `amounts` has one entry per column. */
export type TableRow = { periodNumber: number; monthOffset: number; amounts: string[] };

export type ScheduleTable = {
  name: 'Monthly' | 'Yearly';
  periodLabel: 'No.' | 'Year' | 'Age';
  columns: string[];
  /** The index of a column that is the sum of others, which a narrow screen may leave out. */
  optionalColumnIndex?: number;
  rows: TableRow[];
};

/** Returns the number of the last payment in the loan year at `yearIndex`. */
export function getYearEndPaymentNumber(yearIndex: number, paymentCount: number): number {
  return Math.min((yearIndex + 1) * MONTHS_PER_YEAR, paymentCount);
}

export function createLoanTables({ schedule, yearlySchedule, paymentCount }: LoanSummary): ScheduleTable[] {
  const layout = { columns: ['Payment', 'Principal', 'Interest', 'Balance'], optionalColumnIndex: 0 };
  const createRow = (row: ScheduleRow, index: number, monthOffset: number): TableRow => ({
    periodNumber: index + 1,
    monthOffset,
    amounts: [row.payment, row.principal, row.interest, row.balance],
  });
  return [
    {
      ...layout,
      name: 'Monthly',
      periodLabel: 'No.',
      rows: schedule.map((row, index) => createRow(row, index, index + 1)),
    },
    {
      ...layout,
      name: 'Yearly',
      periodLabel: 'Year',
      rows: yearlySchedule.map((row, index) =>
        createRow(row, index, getYearEndPaymentNumber(index, paymentCount)),
      ),
    },
  ];
}

export function createSavingsTable(yearlyTotals: SavingsYear[]): ScheduleTable {
  return {
    name: 'Yearly',
    periodLabel: 'Year',
    columns: ['Paid in', 'Interest', 'Balance'],
    rows: yearlyTotals.map(({ contributed, interest, balance }, index) => ({
      periodNumber: index,
      monthOffset: index * MONTHS_PER_YEAR,
      amounts: [contributed, interest, balance],
    })),
  };
}

export function createRetirementTable(yearlyTotals: RetirementYear[]): ScheduleTable {
  return {
    name: 'Yearly',
    periodLabel: 'Age',
    columns: ['You', 'Employer', 'Growth', 'Balance'],
    optionalColumnIndex: 2,
    rows: yearlyTotals.map(({ age, own, employer, growth, balance }, index) => ({
      periodNumber: age,
      monthOffset: index * MONTHS_PER_YEAR,
      amounts: [own, employer, growth, balance],
    })),
  };
}

export function createScheduleCsv(table: ScheduleTable, today: Date, format: NumberFormat): string {
  const rows = table.rows.map(({ periodNumber, monthOffset, amounts }) => [
    { number: String(periodNumber) },
    formatMonth(today, monthOffset, 'iso'),
    ...amounts.map((number) => ({ number })),
  ]);
  return createCsv([[table.periodLabel, 'Date', ...table.columns], ...rows], format);
}
