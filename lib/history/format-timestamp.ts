import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const timeFormatsByLanguageTag = new Map<string, Intl.DateTimeFormat>();

/** Returns the time of day on the 12-hour or 24-hour clock of `languageTag`. */
export function formatTime(timestamp: number, languageTag: string): string {
  const timeFormat =
    timeFormatsByLanguageTag.get(languageTag) ??
    new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  timeFormatsByLanguageTag.set(languageTag, timeFormat);
  // Space Grotesk has no glyph for the U+202F that precedes AM and PM.
  return timeFormat.format(timestamp).replace(/\s/g, '\u00A0');
}

/** Returns `Today`, `Yesterday`, `Fri, Jan 8`, or `Dec 30, 2026` in another year than that of `now`. */
export function formatDay(timestamp: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'EEE, MMM d' : 'MMM d, y');
}
