import * as v from 'valibot';
import { FILING_STATUSES, LATEST_TAX_YEAR, TAX_YEARS, US_PAYROLL_FIGURES } from '@/constants/us-payroll';
import { Decimal, type DecimalValue } from '@/lib/decimal';
import { getDeferralLimit, getFederalTax } from './finance/us-payroll';
import {
  amountSchema,
  createDecimalInputSchema,
  createIntegerInputSchema,
  currencyDigitsSchema,
  percentSchema,
  positiveAmountSchema,
} from './input-schemas';

const WEEKS_PER_YEAR = 52;
const HOURS_PER_WEEK = '168';
const OVERTIME_FACTOR = '1.5';
export const US_DOLLAR_DIGITS = 2;

const fieldsSchema = v.object({
  taxMode: v.optional(v.picklist(['us', 'flat']), 'us'),
  annualSalary: v.optional(positiveAmountSchema),
  /** Replaces `annualSalary`. */
  hourlyRate: v.optional(createDecimalInputSchema({ min: '0', max: '100000000', isMinExclusive: true })),
  hoursPerWeek: v.optional(
    createDecimalInputSchema({ min: '0', max: HOURS_PER_WEEK, isMinExclusive: true }),
    '40',
  ),
  overtimeHoursPerWeek: v.optional(createDecimalInputSchema({ min: '0', max: HOURS_PER_WEEK }), '0'),
  periodsPerYear: createIntegerInputSchema(1, WEEKS_PER_YEAR),

  // Inputs of the `us` mode.
  taxYear: v.optional(v.picklist(TAX_YEARS), LATEST_TAX_YEAR),
  filingStatus: v.optional(v.picklist(FILING_STATUSES), 'single'),
  traditional401kPercent: v.optional(percentSchema, '0'),
  /** Without it, no catch-up contribution is allowed. */
  age: v.optional(createIntegerInputSchema(14, 100)),
  annualSection125: v.optional(amountSchema, '0'),
  stateTaxPercent: v.optional(createDecimalInputSchema({ min: '0', max: '30' }), '0'),

  // Inputs of the `flat` mode.
  incomeTaxPercent: v.optional(percentSchema, '0'),
  socialContributionPercent: v.optional(percentSchema, '0'),
  pensionPercent: v.optional(percentSchema, '0'),
  annualAllowance: v.optional(amountSchema, '0'),
  currencyDigits: currencyDigitsSchema,
});

type Fields = v.InferOutput<typeof fieldsSchema>;

const TAX_NAMES = [
  'federalTax',
  'socialSecurity',
  'medicare',
  'additionalMedicare',
  'stateTax',
  'incomeTax',
  'socialContributions',
] as const;

export const DEDUCTION_NAMES = [...TAX_NAMES, 'traditional401k', 'section125', 'pension'] as const;

export type DeductionName = (typeof DEDUCTION_NAMES)[number];

/** Holds the deductions of one mode. They and `net` add up to `gross`. */
export type PayBreakdown = { gross: string; net: string } & Partial<Record<DeductionName, string>>;

export type PaycheckResult = {
  annual: PayBreakdown;
  perPeriod: PayBreakdown;
  annualTax: string;
  taxableIncome: string;
  /** `annualTax` as a percentage of gross pay. */
  effectiveTaxPercent: string;
  /** The federal bracket in the `us` mode, and null in the `flat` mode. */
  marginalRatePercent: string | null;
  /** The deferral limit reduced the 401(k) contribution. */
  isDeferralLimited: boolean;
};

type Assessment = Pick<PaycheckResult, 'marginalRatePercent' | 'isDeferralLimited'> & {
  deductions: Partial<Record<DeductionName, Decimal>>;
  taxableIncome: Decimal;
};

function applyPercent(amount: Decimal, percent: string): Decimal {
  return amount.times(percent).div(100);
}

function getExcess(amount: Decimal, threshold: DecimalValue): Decimal {
  return Decimal.max(0, amount.minus(threshold));
}

function getAnnualGross({ annualSalary = '0', hourlyRate, ...fields }: Fields): Decimal {
  if (hourlyRate === undefined) return new Decimal(annualSalary);
  const paidHours = new Decimal(fields.overtimeHoursPerWeek).times(OVERTIME_FACTOR).plus(fields.hoursPerWeek);
  return paidHours.times(hourlyRate).times(WEEKS_PER_YEAR);
}

/** Section 125 benefits reduce the wages of every tax; a 401(k) deferral only those of the income taxes. */
function assessUsTaxes(gross: Decimal, fields: Fields): Assessment {
  const { filingStatus, age = 0 } = fields;
  const figures = US_PAYROLL_FIGURES[fields.taxYear];
  const { socialSecurity, medicare } = figures;
  const elected = applyPercent(gross, fields.traditional401kPercent);
  const traditional401k = Decimal.min(elected, getDeferralLimit(figures, age));
  const ficaWages = getExcess(gross, fields.annualSection125);
  const incomeTaxWages = getExcess(ficaWages, traditional401k);
  const taxableIncome = getExcess(incomeTaxWages, figures.standardDeduction[filingStatus]);
  const { tax: federalTax, marginalRatePercent } = getFederalTax(figures, filingStatus, taxableIncome);
  const additionalMedicareWages = getExcess(ficaWages, medicare.additionalThreshold[filingStatus]);
  return {
    taxableIncome,
    marginalRatePercent,
    isDeferralLimited: traditional401k.lt(elected),
    deductions: {
      federalTax,
      socialSecurity: applyPercent(
        Decimal.min(ficaWages, socialSecurity.wageBase),
        socialSecurity.ratePercent,
      ),
      medicare: applyPercent(ficaWages, medicare.ratePercent),
      additionalMedicare: applyPercent(additionalMedicareWages, medicare.additionalRatePercent),
      stateTax: applyPercent(incomeTaxWages, fields.stateTaxPercent),
      traditional401k,
      section125: new Decimal(fields.annualSection125),
    },
  };
}

function assessFlatTaxes(gross: Decimal, fields: Fields): Assessment {
  const pension = applyPercent(gross, fields.pensionPercent);
  const taxableIncome = getExcess(gross.minus(pension), fields.annualAllowance);
  return {
    taxableIncome,
    marginalRatePercent: null,
    isDeferralLimited: false,
    deductions: {
      incomeTax: applyPercent(taxableIncome, fields.incomeTaxPercent),
      socialContributions: applyPercent(gross, fields.socialContributionPercent),
      pension,
    },
  };
}

/** Rounds each amount of one period, and gives the remainder to `net`. */
function divideIntoPeriods(
  gross: DecimalValue,
  deductions: Partial<Record<DeductionName, DecimalValue>>,
  periodCount: number,
  currencyDigits: number,
): PayBreakdown {
  const divide = (amount: DecimalValue): string =>
    new Decimal(amount).div(periodCount).toFixed(currencyDigits);
  const breakdown: PayBreakdown = { gross: divide(gross), net: divide(gross) };
  for (const name of DEDUCTION_NAMES) {
    const amount = deductions[name];
    if (amount === undefined) continue;
    breakdown[name] = divide(amount);
    breakdown.net = new Decimal(breakdown.net).minus(breakdown[name]).toFixed(currencyDigits);
  }
  return breakdown;
}

function estimatePay(fields: Fields): PaycheckResult {
  const isUs = fields.taxMode === 'us';
  const currencyDigits = isUs ? US_DOLLAR_DIGITS : fields.currencyDigits;
  const gross = getAnnualGross(fields).toDecimalPlaces(currencyDigits);
  const { deductions, taxableIncome, ...assessment } = (isUs ? assessUsTaxes : assessFlatTaxes)(
    gross,
    fields,
  );
  const annual = divideIntoPeriods(gross, deductions, 1, currencyDigits);
  const annualTax = Decimal.sum(...TAX_NAMES.map((name) => annual[name] ?? 0));
  return {
    ...assessment,
    annual,
    perPeriod: divideIntoPeriods(gross, annual, fields.periodsPerYear, currencyDigits),
    annualTax: annualTax.toFixed(currencyDigits),
    taxableIncome: taxableIncome.toFixed(currencyDigits),
    effectiveTaxPercent: (gross.isZero() ? gross : annualTax.div(gross).times(100)).toFixed(1),
  };
}

function areDeductionsCovered(fields: Fields): boolean {
  const { annual, perPeriod } = estimatePay(fields);
  return new Decimal(annual.net).gte(0) && new Decimal(perPeriod.net).gte(0);
}

const DEDUCTIONS_MESSAGE = 'Taxes and deductions add up to more than your pay.';

export const paycheckSchema = v.config(
  v.pipe(
    fieldsSchema,
    v.forward(
      v.check(
        (fields) => fields.annualSalary !== undefined || fields.hourlyRate !== undefined,
        'Enter your pay.',
      ),
      ['annualSalary'],
    ),
    v.forward(
      v.check(
        (fields) => new Decimal(fields.hoursPerWeek).plus(fields.overtimeHoursPerWeek).lte(HOURS_PER_WEEK),
        `A week has only ${HOURS_PER_WEEK} hours.`,
      ),
      ['overtimeHoursPerWeek'],
    ),
    v.forward(
      v.check((fields) => fields.taxMode === 'us' || areDeductionsCovered(fields), DEDUCTIONS_MESSAGE),
      ['socialContributionPercent'],
    ),
    v.forward(
      v.check(
        (fields) => areDeductionsCovered({ ...fields, traditional401kPercent: '0' }),
        DEDUCTIONS_MESSAGE,
      ),
      ['annualSection125'],
    ),
    v.forward(v.check(areDeductionsCovered, DEDUCTIONS_MESSAGE), ['traditional401kPercent']),
  ),
  { abortPipeEarly: true },
);

export type PaycheckInput = v.InferInput<typeof paycheckSchema>;

export function calculatePaycheck(input: PaycheckInput): PaycheckResult | null {
  const { success, output } = v.safeParse(paycheckSchema, input);
  return success ? estimatePay(output) : null;
}
