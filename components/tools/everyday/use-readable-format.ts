import { roundForReading } from '@/lib/tools/round-for-reading';
import { NO_VALUE, useFormatters } from '../shared/use-formatters';

/** Returns a formatter for quotients, which have no natural number of decimal places. */
export function useReadableFormat(digitCount: number): (value: string | null | undefined) => string {
  const { formatDecimal } = useFormatters();
  return (value) => (value ? formatDecimal(roundForReading(value, digitCount)) : NO_VALUE);
}
