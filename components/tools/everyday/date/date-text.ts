import { format } from 'date-fns/format';
import { toLocalNoon } from '@/lib/tools/calendar-date';

/** `Jan 22, 2027`. A month name reads the same in regions that write the day first. */
export function formatDate(calendarDate: string): string {
  return format(toLocalNoon(calendarDate), 'MMM d, y');
}

export function formatWeekday(calendarDate: string): string {
  return format(toLocalNoon(calendarDate), 'EEEE');
}

/** Joins the counts that are not zero: `{ year: 0, month: 4, day: 1 }` is `4 months, 1 day`. */
export function formatUnitCounts(
  countsByUnit: Record<string, number>,
  formatCount: (count: number) => string,
): string {
  const parts = Object.entries(countsByUnit)
    .filter(([, count]) => count !== 0)
    .map(([unit, count]) => `${formatCount(count)} ${unit}${count === 1 ? '' : 's'}`);
  return parts.join(', ') || '0 days';
}
