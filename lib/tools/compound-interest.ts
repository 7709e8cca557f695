import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { getAnnuityFactor } from './finance/annuity';
import { formatMinorUnits, toMinorUnits } from './finance/minor-units';
import {
  amountSchema,
  createIntegerInputSchema,
  currencyDigitsSchema,
  percentSchema,
  positiveAmountSchema,
} from './input-schemas';

const NEARBY_RATE_OFFSETS = [-2, 2];

const frequencySchema = createIntegerInputSchema(1, 365);

export const compoundInterestSchema = v.object({
  principal: amountSchema,
  annualRatePercent: percentSchema,
  compoundsPerYear: frequencySchema,
  years: createIntegerInputSchema(1, 100),
  deposit: v.optional(amountSchema, '0'),
  depositsPerYear: v.optional(frequencySchema, 12),
  depositTiming: v.optional(v.picklist(['start', 'end']), 'end'),
  /** The deposit rises by this much after each year. */
  depositGrowthPercent: v.optional(percentSchema, '0'),
  goal: v.optional(positiveAmountSchema),
  currencyDigits: currencyDigitsSchema,
});

export type CompoundInterestInput = v.InferInput<typeof compoundInterestSchema>;

/** Totals since the start, at the end of one year. `contributed` includes the principal. */
export type SavingsYear = { balance: string; contributed: string; interest: string };

/** Each value reaches `goal` in `years` on its own, and is rounded up. */
export type GoalOptions = {
  /** The first year's deposit, with the given principal. */
  deposit: string;
  /** The principal, with the given deposit. */
  principal: string;
  /** The annual yield without deposits, or null unless the principal is above zero and below the goal. */
  annualYieldPercent: string | null;
};

export type CompoundInterestResult = {
  futureValue: string;
  totalContributed: string;
  totalInterest: string;
  /** The effective annual rate (APY). */
  annualYieldPercent: string;
  /** `futureValue` divided by `totalContributed`, or null when nothing is contributed. */
  growthMultiple: string | null;
  /** Null without a `goal`. */
  goalOptions: GoalOptions | null;
  /** Index 0 is the start. */
  yearlyTotals: SavingsYear[];
};

function getRequiredYieldPercent(principal: Decimal, goal: Decimal, years: number): string | null {
  if (principal.isZero() || principal.gte(goal)) return null;
  const annualFactor = goal.div(principal).pow(new Decimal(1).div(years));
  // The root is inexact in its last digits, which must not round an exact 10% up to 10.01%.
  return annualFactor.toSignificantDigits(20).minus(1).times(100).toFixed(2, Decimal.ROUND_UP);
}

export function calculateCompoundInterest(input: CompoundInterestInput): CompoundInterestResult | null {
  const { success, output } = v.safeParse(compoundInterestSchema, input);
  if (!success) return null;
  const { compoundsPerYear, depositsPerYear, goal, currencyDigits } = output;
  const principal = new Decimal(output.principal).toDecimalPlaces(currencyDigits);
  const deposit = new Decimal(output.deposit).toDecimalPlaces(currencyDigits);

  const compoundingFactor = new Decimal(output.annualRatePercent).div(100 * compoundsPerYear).plus(1);
  const annualFactor = compoundingFactor.pow(compoundsPerYear);
  const depositPeriodFactor = compoundingFactor.pow(new Decimal(compoundsPerYear).div(depositsPerYear));
  const yearEndDepositFactor = getAnnuityFactor(depositPeriodFactor, depositsPerYear).times(
    output.depositTiming === 'start' ? depositPeriodFactor : 1,
  );
  const depositGrowthFactor = new Decimal(output.depositGrowthPercent).div(100).plus(1);

  // The deposit terms are for a deposit of 1, so that the deposit for a goal is one division.
  let principalValue = principal;
  let unitDeposit = new Decimal(1);
  let unitDepositValue = new Decimal(0);
  let unitDepositTotal = new Decimal(0);
  const getTotals = (): SavingsYear => {
    const balance = toMinorUnits(principalValue.plus(deposit.times(unitDepositValue)), currencyDigits);
    const contributed = toMinorUnits(principal.plus(deposit.times(unitDepositTotal)), currencyDigits);
    return {
      balance: formatMinorUnits(balance, currencyDigits),
      contributed: formatMinorUnits(contributed, currencyDigits),
      interest: formatMinorUnits(balance - contributed, currencyDigits),
    };
  };
  const yearlyTotals = [getTotals()];
  while (yearlyTotals.length <= output.years) {
    principalValue = principalValue.times(annualFactor);
    unitDepositValue = unitDepositValue.times(annualFactor).plus(unitDeposit.times(yearEndDepositFactor));
    unitDepositTotal = unitDepositTotal.plus(unitDeposit.times(depositsPerYear));
    unitDeposit = unitDeposit.times(depositGrowthFactor);
    yearlyTotals.push(getTotals());
  }

  const { balance, contributed, interest } = yearlyTotals[output.years];
  const getGoalOptions = (target: Decimal): GoalOptions => {
    // The lowest balance that rounds to the target.
    const minBalance = target.minus(`5e-${currencyDigits + 1}`);
    const divideShortfall = (value: Decimal, unitValue: Decimal): string =>
      Decimal.max(0, minBalance.minus(value)).div(unitValue).toFixed(currencyDigits, Decimal.ROUND_UP);
    return {
      deposit: divideShortfall(principalValue, unitDepositValue),
      principal: divideShortfall(deposit.times(unitDepositValue), annualFactor.pow(output.years)),
      annualYieldPercent: getRequiredYieldPercent(principal, target, output.years),
    };
  };
  return {
    futureValue: balance,
    totalContributed: contributed,
    totalInterest: interest,
    annualYieldPercent: annualFactor.minus(1).times(100).toFixed(2),
    growthMultiple: new Decimal(contributed).isZero()
      ? null
      : new Decimal(balance).div(contributed).toFixed(2),
    goalOptions: goal === undefined ? null : getGoalOptions(new Decimal(goal)),
    yearlyTotals,
  };
}

/** Returns the future value at the valid rates that are two percentage points from the input's. */
export function compareNearbyRates(
  input: CompoundInterestInput,
): { annualRatePercent: string; futureValue: string }[] {
  return NEARBY_RATE_OFFSETS.flatMap((offset) => {
    const annualRatePercent = new Decimal(input.annualRatePercent).plus(offset).toString();
    const result = calculateCompoundInterest({ ...input, annualRatePercent, goal: undefined });
    return result ? [{ annualRatePercent, futureValue: result.futureValue }] : [];
  });
}
