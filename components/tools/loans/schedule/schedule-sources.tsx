import type { ComponentType, ReactNode } from 'react';
import { calculateAutoLoan } from '@/lib/tools/auto-loan';
import { calculateCompoundInterest } from '@/lib/tools/compound-interest';
import { calculateCreditCardPayoff, getPayoff } from '@/lib/tools/credit-card-payoff';
import type { LoanSummary } from '@/lib/tools/finance/amortization';
import {
  createLoanTables,
  createRetirementTable,
  createSavingsTable,
} from '@/lib/tools/finance/schedule-table';
import { calculateMortgage } from '@/lib/tools/mortgage';
import { useFormatters } from '../../shared/use-formatters';
import { useToolForm } from '../../shared/use-tool-form';
import { AUTO_LOAN_FORM } from '../auto-loan-form';
import { COMPOUND_INTEREST_FORM } from '../compound-interest-form';
import { CREDIT_CARD_FORM } from '../credit-card-form';
import { MORTGAGE_FORM } from '../mortgage-form';
import { usePayoffStatistic } from '../use-payoff-statistic';
import { useRetirement } from '../use-retirement';
import { ScheduleView } from './ScheduleView';

function LoanSchedule({ loan }: { loan: LoanSummary | null }): ReactNode {
  const { formatCompactMoney, formatDecimal } = useFormatters();
  const payoffStatistic = usePayoffStatistic(loan);
  const schedule = loan?.paymentCount
    ? {
        total: { label: 'Total paid', amount: loan.totalPaid },
        statistics: [
          { label: 'Payments', value: formatDecimal(loan.paymentCount) },
          { label: 'Interest', value: formatCompactMoney(loan.totalInterest) },
          payoffStatistic,
        ],
        tables: createLoanTables(loan),
      }
    : null;
  return <ScheduleView title="Payment schedule" schedule={schedule} />;
}

function MortgageSchedule(): ReactNode {
  const { inputs } = useToolForm(MORTGAGE_FORM);
  return <LoanSchedule loan={inputs && calculateMortgage(inputs)} />;
}

function AutoLoanSchedule(): ReactNode {
  const { inputs } = useToolForm(AUTO_LOAN_FORM);
  return <LoanSchedule loan={inputs && calculateAutoLoan(inputs)} />;
}

function CreditCardSchedule(): ReactNode {
  const { inputs } = useToolForm(CREDIT_CARD_FORM);
  return <LoanSchedule loan={getPayoff(inputs && calculateCreditCardPayoff(inputs))} />;
}

function CompoundInterestSchedule(): ReactNode {
  const { inputs } = useToolForm(COMPOUND_INTEREST_FORM);
  const result = inputs && calculateCompoundInterest(inputs);
  const schedule = result && {
    total: { label: 'Future value', amount: result.futureValue },
    tables: [createSavingsTable(result.yearlyTotals)],
  };
  return <ScheduleView title="Year by year" schedule={schedule} />;
}

function RetirementSchedule(): ReactNode {
  const { result } = useRetirement();
  const schedule = result && {
    total: { label: 'At retirement', amount: result.finalBalance },
    tables: [createRetirementTable(result.yearlyTotals)],
  };
  return <ScheduleView title="Year by year" schedule={schedule} />;
}

/** Each component computes its schedule from the tool's stored inputs. */
export const SCHEDULE_SOURCES = {
  mortgage: MortgageSchedule,
  'auto-loan': AutoLoanSchedule,
  'credit-card-payoff': CreditCardSchedule,
  'compound-interest': CompoundInterestSchedule,
  retirement: RetirementSchedule,
} satisfies Record<string, ComponentType>;

export type ScheduleToolId = keyof typeof SCHEDULE_SOURCES;

export function isScheduleToolId(value: unknown): value is ScheduleToolId {
  return typeof value === 'string' && Object.hasOwn(SCHEDULE_SOURCES, value);
}
