import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function formatTime(timestamp: number, uses24HourClock: boolean): string {
  return format(timestamp, uses24HourClock ? 'HH:mm' : 'h:mm\u00A0a');
}

/** Returns `Today`, `Yesterday`, `Fri, Jan 8`, or `Dec 30, 2026` in another year than that of `now`. */
export function formatDay(timestamp: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'EEE, MMM d' : 'MMM d, y');
}
