import { Decimal } from '@/lib/decimal';
import { getAnnuityFactor } from './annuity';
import { divideHalfUp, formatMinorUnits, toMinorUnits } from './minor-units';

export const MONTHS_PER_YEAR = 12;
const MONTHLY_PERCENT_DIVISOR = 100 * MONTHS_PER_YEAR;

// Bounds the size of the integers in the schedule loop, and keeps principal × rate exact at 34 digits.
const MAX_RATE_DECIMAL_PLACES = 14;

/** `principal` is in minor units, as is every bigint in this module. */
export type Loan = { principal: bigint; annualRatePercent: string };

/** One payment. `balance` is what is owed after it. */
export type Installment = { principal: bigint; interest: bigint; balance: bigint };

export type ScheduleRow = { payment: string; principal: string; interest: string; balance: string };

export type LoanSummary = {
  paymentCount: number;
  finalPayment: string;
  totalInterest: string;
  totalPaid: string;
  /** The number of the payment that brings the balance to half of the principal or less. */
  halfPaidPaymentNumber: number;
  schedule: ScheduleRow[];
  /** One row per 12 payments. The last row may cover fewer. */
  yearlySchedule: ScheduleRow[];
};

function getRatePercent(loan: Loan): Decimal {
  return new Decimal(loan.annualRatePercent).toDecimalPlaces(MAX_RATE_DECIMAL_PLACES);
}

/** Returns a function from a balance to its interest for one month, rounded half-up. */
export function createInterestFunction(loan: Loan): (balance: bigint) => bigint {
  const ratePercent = getRatePercent(loan);
  const decimalPlaces = ratePercent.decimalPlaces();
  const numerator = toMinorUnits(ratePercent, decimalPlaces);
  const denominator = toMinorUnits(MONTHLY_PERCENT_DIVISOR, decimalPlaces);
  return (balance) => divideHalfUp(balance * numerator, denominator);
}

/** Returns P·r/(1 − (1 + r)^−n), rounded half-up, in the equal form P·r + P/s(n), which also holds at r = 0. */
export function getLevelPayment(loan: Loan, termMonths: number): bigint {
  const principal = new Decimal(loan.principal.toString());
  const ratePercent = getRatePercent(loan);
  const annuityFactor = getAnnuityFactor(ratePercent.div(MONTHLY_PERCENT_DIVISOR).plus(1), termMonths);
  const interest = principal.times(ratePercent).div(MONTHLY_PERCENT_DIVISOR);
  return toMinorUnits(interest.plus(principal.div(annuityFactor)), 0);
}

/**
 * Pays `payment` each month until the balance is zero. Payment number `maxPaymentCount` takes the remainder.
 * `payment` must be at least the first month's interest.
 */
export function amortizeLoan(loan: Loan, payment: bigint, maxPaymentCount: number): Installment[] {
  const getInterest = createInterestFunction(loan);
  const installments: Installment[] = [];
  let balance = loan.principal;
  while (balance > 0n) {
    const interest = getInterest(balance);
    const isFinal = installments.length + 1 === maxPaymentCount || balance + interest <= payment;
    const principal = isFinal ? balance : payment - interest;
    balance -= principal;
    installments.push({ principal, interest, balance });
  }
  return installments;
}

/** Combines consecutive installments into one. */
export function sumInstallments(installments: Installment[]): Installment {
  const sum = { principal: 0n, interest: 0n, balance: 0n };
  for (const { principal, interest, balance } of installments) {
    sum.principal += principal;
    sum.interest += interest;
    sum.balance = balance;
  }
  return sum;
}

/** Returns the number of the first payment that leaves at most `percent` percent of `amount`, or 0 if none. */
export function findPaymentNumber(installments: Installment[], percent: bigint, amount: bigint): number {
  const maxBalance = (percent * amount) / 100n;
  return installments.findIndex(({ balance }) => balance <= maxBalance) + 1;
}

function sumByYear(installments: Installment[]): Installment[] {
  return Array.from({ length: Math.ceil(installments.length / MONTHS_PER_YEAR) }, (_, index) =>
    sumInstallments(installments.slice(index * MONTHS_PER_YEAR, (index + 1) * MONTHS_PER_YEAR)),
  );
}

export function summarizeLoan(installments: Installment[], currencyDigits: number): LoanSummary {
  const formatRow = ({ principal, interest, balance }: Installment): ScheduleRow => ({
    payment: formatMinorUnits(principal + interest, currencyDigits),
    principal: formatMinorUnits(principal, currencyDigits),
    interest: formatMinorUnits(interest, currencyDigits),
    balance: formatMinorUnits(balance, currencyDigits),
  });
  const years = sumByYear(installments);
  const total = sumInstallments(years);
  const totalRow = formatRow(total);
  return {
    paymentCount: installments.length,
    finalPayment: formatRow(sumInstallments(installments.slice(-1))).payment,
    totalInterest: totalRow.interest,
    totalPaid: totalRow.payment,
    halfPaidPaymentNumber: findPaymentNumber(installments, 50n, total.principal),
    schedule: installments.map(formatRow),
    yearlySchedule: years.map(formatRow),
  };
}
