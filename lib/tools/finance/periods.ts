import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { MONTHS_PER_YEAR } from './amortization';

const MONTH_PATTERNS = { name: 'MMM yyyy', year: 'yyyy', iso: 'yyyy-MM' };

/** Formats the month that is `monthOffset` months after `today`. Payment number n is due at offset n. */
export function formatMonth(
  today: Date,
  monthOffset: number,
  style: keyof typeof MONTH_PATTERNS = 'name',
): string {
  return format(addMonths(today, monthOffset), MONTH_PATTERNS[style]);
}

/** `8 months`, `3 years` or `3 yr 9 mo`. */
export function formatMonthCount(monthCount: number): string {
  const years = Math.floor(monthCount / MONTHS_PER_YEAR);
  const months = monthCount % MONTHS_PER_YEAR;
  if (years === 0) return months === 1 ? '1 month' : `${months} months`;
  if (months === 0) return years === 1 ? '1 year' : `${years} years`;
  return `${years} yr ${months} mo`;
}
