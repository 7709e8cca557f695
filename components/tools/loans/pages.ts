import type { ToolPageRegistry } from '../shared/page-registry';
import { AutoLoanPage } from './AutoLoanPage';
import { CompoundInterestPage } from './CompoundInterestPage';
import { CreditCardPage } from './CreditCardPage';
import { MortgagePage } from './MortgagePage';
import { PaycheckPage } from './PaycheckPage';
import { RetirementPage } from './RetirementPage';

export const LOAN_PAGES = {
  mortgage: () => MortgagePage,
  'auto-loan': () => AutoLoanPage,
  'credit-card-payoff': () => CreditCardPage,
  'compound-interest': () => CompoundInterestPage,
  retirement: () => RetirementPage,
  paycheck: () => PaycheckPage,
} satisfies Partial<ToolPageRegistry>;
