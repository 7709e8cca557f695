import type { LoanSummary } from '@/lib/tools/finance/amortization';
import { formatMonth } from '@/lib/tools/finance/periods';
import type { Statistic } from '../shared/ResultCard';
import { NO_VALUE } from '../shared/use-formatters';
import { useToday } from './use-today';

export function usePayoffStatistic(loan: LoanSummary | null): Statistic {
  const today = useToday();
  return { label: 'Paid off', value: loan?.paymentCount ? formatMonth(today, loan.paymentCount) : NO_VALUE };
}
