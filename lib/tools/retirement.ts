import * as v from 'valibot';
import { LATEST_TAX_YEAR, US_PAYROLL_FIGURES } from '@/constants/us-payroll';
import { Decimal } from '@/lib/decimal';
import { MONTHS_PER_YEAR } from './finance/amortization';
import { getDeferralLimit } from './finance/us-payroll';
import {
  amountSchema,
  createDecimalInputSchema,
  createIntegerInputSchema,
  currencyDigitsSchema,
  percentSchema,
} from './input-schemas';

/** The share of the final balance that the income estimate withdraws in the first year. */
export const WITHDRAWAL_PERCENT = 4;

const FIGURES = US_PAYROLL_FIGURES[LATEST_TAX_YEAR];

const ageSchema = createIntegerInputSchema(14, 100);
const annualChangeSchema = createDecimalInputSchema({ min: '0', max: '50' });

export const retirementSchema = v.config(
  v.pipe(
    v.object({
      currentAge: ageSchema,
      retirementAge: ageSchema,
      currentBalance: v.optional(amountSchema, '0'),
      salary: amountSchema,
      salaryGrowthPercent: v.optional(annualChangeSchema, '0'),
      contributionPercent: percentSchema,
      /** The share of the employee's contribution that the employer adds. */
      matchPercent: v.optional(createDecimalInputSchema({ min: '0', max: '300' }), '0'),
      /** Contributions above this share of the salary are not matched. */
      matchLimitPercent: v.optional(percentSchema, '100'),
      annualReturnPercent: annualChangeSchema,
      inflationPercent: v.optional(annualChangeSchema, '0'),
      /** Applies the 401(k) limits, which are US dollar amounts. */
      hasUsLimits: v.optional(v.boolean(), true),
      currencyDigits: currencyDigitsSchema,
    }),
    v.forward(
      v.check(({ currentAge, retirementAge }) => retirementAge >= currentAge, 'Can’t be below your age.'),
      ['retirementAge'],
    ),
  ),
  { abortPipeEarly: true },
);

export type RetirementInput = v.InferInput<typeof retirementSchema>;

/** Totals on reaching `age`. `own` is the current balance plus the employee's contributions. */
export type RetirementYear = { age: number; balance: string; own: string; employer: string; growth: string };

export type RetirementResult = {
  /** The sum of `startingBalance`, `employeeTotal`, `employerTotal` and `growthTotal`. */
  finalBalance: string;
  startingBalance: string;
  employeeTotal: string;
  employerTotal: string;
  growthTotal: string;
  inflationAdjustedBalance: string;
  /** `WITHDRAWAL_PERCENT` of `inflationAdjustedBalance`, per month. */
  monthlyIncome: string;
  /** The first age at which the deferral limit reduces the employee's contribution, or null. */
  firstLimitedAge: number | null;
  /** Index 0 is the current age. */
  yearlyTotals: RetirementYear[];
};

type Fields = v.InferOutput<typeof retirementSchema>;
type Contributions = { employee: Decimal; employer: Decimal; isLimited: boolean };

function toRate(percent: string): Decimal {
  return new Decimal(percent).div(100);
}

/** Returns a function that gives one year's contributions, rounded to `currencyDigits`. */
function createContributionFunction(fields: Fields): (salary: Decimal, age: number) => Contributions {
  const { electiveDeferralLimit, annualAdditionsLimit, compensationLimit } = FIGURES.retirement401k;
  const contributionRate = toRate(fields.contributionPercent);
  const matchRate = toRate(fields.matchPercent);
  const matchLimitRate = toRate(fields.matchLimitPercent);
  const getMatch = (employee: Decimal, salary: Decimal): Decimal =>
    Decimal.min(employee, salary.times(matchLimitRate))
      .times(matchRate)
      .toDecimalPlaces(fields.currencyDigits);

  return (salary, age) => {
    const elected = salary.times(contributionRate).toDecimalPlaces(fields.currencyDigits);
    if (!fields.hasUsLimits)
      return { employee: elected, employer: getMatch(elected, salary), isLimited: false };
    const employee = Decimal.min(elected, getDeferralLimit(FIGURES, age));
    const match = getMatch(employee, Decimal.min(salary, compensationLimit));
    // Catch-up contributions do not count toward the annual additions limit.
    const maxMatch = Decimal.min(salary, annualAdditionsLimit).minus(
      Decimal.min(employee, electiveDeferralLimit),
    );
    return { employee, employer: Decimal.min(match, maxMatch), isLimited: employee.lt(elected) };
  };
}

export function calculateRetirement(input: RetirementInput): RetirementResult | null {
  const { success, output } = v.safeParse(retirementSchema, input);
  if (!success) return null;
  const { currentAge, retirementAge, currencyDigits } = output;
  const returnFactor = toRate(output.annualReturnPercent).plus(1);
  const salaryFactor = toRate(output.salaryGrowthPercent).plus(1);
  const getContributions = createContributionFunction(output);
  const startingBalance = new Decimal(output.currentBalance).toDecimalPlaces(currencyDigits);

  let salary = new Decimal(output.salary).toDecimalPlaces(currencyDigits);
  let balance = startingBalance;
  let own = startingBalance;
  let employer = new Decimal(0);
  let firstLimitedAge: number | null = null;
  const getTotals = (age: number): RetirementYear => ({
    age,
    balance: balance.toFixed(currencyDigits),
    own: own.toFixed(currencyDigits),
    employer: employer.toFixed(currencyDigits),
    growth: balance.minus(own).minus(employer).toFixed(currencyDigits),
  });
  const yearlyTotals = [getTotals(currentAge)];
  for (let age = currentAge; age < retirementAge; age += 1) {
    const contributions = getContributions(salary, age);
    if (contributions.isLimited) firstLimitedAge ??= age;
    balance = balance.times(returnFactor).plus(contributions.employee).plus(contributions.employer);
    own = own.plus(contributions.employee);
    employer = employer.plus(contributions.employer);
    salary = salary.times(salaryFactor).toDecimalPlaces(currencyDigits);
    yearlyTotals.push(getTotals(age + 1));
  }

  const yearCount = retirementAge - currentAge;
  const finalTotals = yearlyTotals[yearCount];
  const presentValue = balance.div(toRate(output.inflationPercent).plus(1).pow(yearCount));
  const monthlyIncome = presentValue.times(WITHDRAWAL_PERCENT).div(100 * MONTHS_PER_YEAR);
  return {
    finalBalance: finalTotals.balance,
    startingBalance: startingBalance.toFixed(currencyDigits),
    employeeTotal: own.minus(startingBalance).toFixed(currencyDigits),
    employerTotal: finalTotals.employer,
    growthTotal: finalTotals.growth,
    inflationAdjustedBalance: presentValue.toFixed(currencyDigits),
    monthlyIncome: monthlyIncome.toFixed(currencyDigits),
    firstLimitedAge,
    yearlyTotals,
  };
}
