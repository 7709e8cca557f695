import { add } from 'date-fns/add';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getISOWeek } from 'date-fns/getISOWeek';
import { isWeekend } from 'date-fns/isWeekend';
import * as v from 'valibot';
import {
  calendarDateSchema,
  isSupportedDate,
  MAX_YEAR,
  MIN_YEAR,
  toLocalNoon,
  toCalendarDate,
} from './calendar-date';
import { MONTHS_PER_YEAR } from './finance/amortization';
import { createIntegerInputSchema } from './input-schemas';

const DAYS_PER_WEEK = 7;
const BUSINESS_DAYS_PER_WEEK = 5;

// `mode` lets one form hold both calculations as a variant.
export const dateDifferenceSchema = v.object({
  mode: v.optional(v.literal('difference'), 'difference'),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  includeEndDate: v.optional(v.boolean(), false),
});

export type DateDifference = {
  /** The end date precedes the start date. Every count is the same as for the swapped dates. */
  isReversed: boolean;
  totalDays: number;
  totalWeeks: number;
  daysAfterWeeks: number;
  totalMonths: number;
  totalHours: number;
  totalMinutes: number;
  years: number;
  months: number;
  days: number;
  businessDays: number;
  weekendDays: number;
  /** Counts both dates whatever `includeEndDate` is, as the spreadsheet function NETWORKDAYS does. */
  businessDaysInclusive: number;
};

function countBusinessDays(firstDate: Date, dayCount: number): number {
  const partialWeek = Array.from({ length: dayCount % DAYS_PER_WEEK }, (_, index) =>
    addDays(firstDate, index),
  );
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  return weekCount * BUSINESS_DAYS_PER_WEEK + partialWeek.filter((date) => !isWeekend(date)).length;
}

/** Returns the most months that can be added to `firstDate`, clamped to the month's end, without passing `lastDate`. */
function countWholeMonths(firstDate: Date, lastDate: Date): number {
  const monthCount = differenceInCalendarMonths(lastDate, firstDate);
  return addMonths(firstDate, monthCount).getDate() > lastDate.getDate() ? monthCount - 1 : monthCount;
}

export function calculateDateDifference(
  input: v.InferInput<typeof dateDifferenceSchema>,
): DateDifference | null {
  const parsed = v.safeParse(dateDifferenceSchema, input);
  if (!parsed.success) return null;
  const { startDate, endDate, includeEndDate } = parsed.output;

  const [firstDate, lastDate] = [startDate, endDate].sort().map(toLocalNoon);
  const exclusiveEnd = includeEndDate ? addDays(lastDate, 1) : lastDate;
  const totalDays = differenceInCalendarDays(exclusiveEnd, firstDate);
  const totalMonths = countWholeMonths(firstDate, exclusiveEnd);
  const businessDays = countBusinessDays(firstDate, totalDays);
  return {
    isReversed: endDate < startDate,
    totalDays,
    totalWeeks: Math.floor(totalDays / DAYS_PER_WEEK),
    daysAfterWeeks: totalDays % DAYS_PER_WEEK,
    totalMonths,
    totalHours: totalDays * 24,
    totalMinutes: totalDays * 24 * 60,
    years: Math.floor(totalMonths / MONTHS_PER_YEAR),
    months: totalMonths % MONTHS_PER_YEAR,
    days: differenceInCalendarDays(exclusiveEnd, addMonths(firstDate, totalMonths)),
    businessDays,
    weekendDays: totalDays - businessDays,
    businessDaysInclusive: countBusinessDays(firstDate, differenceInCalendarDays(lastDate, firstDate) + 1),
  };
}

function createOffsetSchema(maxMagnitude: number): v.OptionalSchema<v.GenericSchema<number>, 0> {
  return v.optional(createIntegerInputSchema(-maxMagnitude, maxMagnitude), 0);
}

const dateOffsetFieldsSchema = v.object({
  mode: v.optional(v.literal('offset'), 'offset'),
  startDate: calendarDateSchema,
  direction: v.optional(v.picklist(['add', 'subtract']), 'add'),
  years: createOffsetSchema(1000),
  months: createOffsetSchema(10_000),
  weeks: createOffsetSchema(10_000),
  days: createOffsetSchema(100_000),
  businessDays: createOffsetSchema(100_000),
});

/** Applies years and months together, clamped to the month's end, then weeks and days, then business days. */
function applyOffset(offset: v.InferOutput<typeof dateOffsetFieldsSchema>): Date {
  const sign = offset.direction === 'add' ? 1 : -1;
  const date = add(toLocalNoon(offset.startDate), {
    years: sign * offset.years,
    months: sign * offset.months,
    weeks: sign * offset.weeks,
    days: sign * offset.days,
  });
  return addBusinessDays(date, sign * offset.businessDays);
}

// abortPipeEarly keeps invalid fields away from the cross-field checks.
export const dateOffsetSchema = v.config(
  v.pipe(
    dateOffsetFieldsSchema,
    v.forward(
      v.check(
        (offset) => isSupportedDate(applyOffset(offset)),
        `From this date, the result falls outside the years ${MIN_YEAR} to ${MAX_YEAR}.`,
      ),
      ['startDate'],
    ),
  ),
  { abortPipeEarly: true },
);

export type DateOffset = {
  resultDate: string;
  /** Calendar days from the start date; negative when the result is earlier. */
  totalDays: number;
  dayOfYear: number;
  isoWeek: number;
};

export function calculateDateOffset(input: v.InferInput<typeof dateOffsetSchema>): DateOffset | null {
  const parsed = v.safeParse(dateOffsetSchema, input);
  if (!parsed.success) return null;
  const date = applyOffset(parsed.output);
  return {
    resultDate: toCalendarDate(date),
    totalDays: differenceInCalendarDays(date, toLocalNoon(parsed.output.startDate)),
    dayOfYear: getDayOfYear(date),
    isoWeek: getISOWeek(date),
  };
}
