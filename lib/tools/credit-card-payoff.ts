import * as v from 'valibot';
import {
  amortizeLoan,
  createInterestFunction,
  getLevelPayment,
  sumInstallments,
  summarizeLoan,
  type Installment,
  type Loan,
  type LoanSummary,
} from './finance/amortization';
import { formatMinorUnits, toMinorUnits } from './finance/minor-units';
import {
  amountSchema,
  createIntegerInputSchema,
  currencyDigitsSchema,
  percentSchema,
  positiveAmountSchema,
} from './input-schemas';

const MAX_PAYMENT_COUNT = 1200;
export const SUGGESTED_PAYMENT_COUNT = 36;

export const creditCardPayoffSchema = v.config(
  v.pipe(
    v.object({
      balance: positiveAmountSchema,
      aprPercent: percentSchema,
      monthlyPayment: v.optional(amountSchema),
      /** Replaces `monthlyPayment`. */
      targetMonths: v.optional(createIntegerInputSchema(1, 600)),
      currencyDigits: currencyDigitsSchema,
    }),
    v.forward(
      v.check(
        ({ balance, currencyDigits }) => toMinorUnits(balance, currencyDigits) > 0n,
        'This balance rounds to zero.',
      ),
      ['balance'],
    ),
    v.forward(
      v.check(
        ({ monthlyPayment, targetMonths }) => monthlyPayment !== undefined || targetMonths !== undefined,
        'Enter a monthly payment.',
      ),
      ['monthlyPayment'],
    ),
  ),
  { abortPipeEarly: true },
);

export type CreditCardPayoffInput = v.InferInput<typeof creditCardPayoffSchema>;

export type CreditCardPayoffResult = {
  balance: string;
  monthlyPayment: string;
  firstMonthInterest: string;
  /** The payment that clears the balance in 36 months, and the interest that it costs. */
  suggestedPayment: string;
  suggestedTotalInterest: string;
} & (
  | { isPaymentTooLow: true; isPayoffTooLong: false }
  | { isPaymentTooLow: false; isPayoffTooLong: true }
  | ({ isPaymentTooLow: false; isPayoffTooLong: false } & LoanSummary)
);

type Plan = { payment: bigint; installments: Installment[] };

/** Returns null if a fixed `payment` leaves a balance after `monthCount` months. */
function amortizeWithin(loan: Loan, payment: bigint, monthCount: number): Installment[] | null {
  const installments = amortizeLoan(loan, payment, monthCount + 1);
  return installments.length > monthCount ? null : installments;
}

/** A level payment that was rounded down leaves a remainder. One or two more minor units always cover it. */
function findPayoffPlan(loan: Loan, monthCount: number): Plan {
  for (let payment = getLevelPayment(loan, monthCount); ; payment += 1n) {
    const installments = amortizeWithin(loan, payment, monthCount);
    if (installments) return { payment, installments };
  }
}

export function calculateCreditCardPayoff(input: CreditCardPayoffInput): CreditCardPayoffResult | null {
  const { success, output } = v.safeParse(creditCardPayoffSchema, input);
  if (!success) return null;
  const { monthlyPayment = '0', targetMonths, currencyDigits } = output;
  const formatUnits = (units: bigint): string => formatMinorUnits(units, currencyDigits);

  const loan = {
    principal: toMinorUnits(output.balance, currencyDigits),
    annualRatePercent: output.aprPercent,
  };
  const payment = targetMonths
    ? findPayoffPlan(loan, targetMonths).payment
    : toMinorUnits(monthlyPayment, currencyDigits);
  const firstMonthInterest = createInterestFunction(loan)(loan.principal);
  const suggestedPlan = findPayoffPlan(loan, SUGGESTED_PAYMENT_COUNT);
  const figures = {
    balance: formatUnits(loan.principal),
    monthlyPayment: formatUnits(payment),
    firstMonthInterest: formatUnits(firstMonthInterest),
    suggestedPayment: formatUnits(suggestedPlan.payment),
    suggestedTotalInterest: formatUnits(sumInstallments(suggestedPlan.installments).interest),
  };
  if (payment <= firstMonthInterest) return { ...figures, isPaymentTooLow: true, isPayoffTooLong: false };

  const installments = amortizeWithin(loan, payment, MAX_PAYMENT_COUNT);
  if (!installments) return { ...figures, isPaymentTooLow: false, isPayoffTooLong: true };
  return {
    ...figures,
    ...summarizeLoan(installments, currencyDigits),
    isPaymentTooLow: false,
    isPayoffTooLong: false,
  };
}

/** Returns the schedule and totals of `result`, or null if its payment does not clear the balance. */
export function getPayoff(result: CreditCardPayoffResult | null): LoanSummary | null {
  return result && !result.isPaymentTooLow && !result.isPayoffTooLong ? result : null;
}
