import { isValid } from 'date-fns/isValid';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

// Platform calendars and formatters switch to the Julian calendar before October 1582.
export const MIN_YEAR = 1600;
export const MAX_YEAR = 2999;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;

/** Returns local noon of a `YYYY-MM-DD` date, so that a daylight-saving shift cannot move it to another day. */
export function toLocalNoon(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

/** Returns the local day of `date` as `YYYY-MM-DD`, the form in which dates are stored. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function isSupportedDate(date: Date): boolean {
  return isValid(date) && date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR;
}

export const calendarDateSchema = v.pipe(
  v.string(),
  v.isoDate('Choose a date.'),
  v.check((text) => isSupportedDate(toLocalNoon(text)), `Choose a date from ${MIN_YEAR} to ${MAX_YEAR}.`),
);
