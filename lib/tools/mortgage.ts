import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import {
  amortizeLoan,
  findPaymentNumber,
  getLevelPayment,
  MONTHS_PER_YEAR,
  sumInstallments,
  summarizeLoan,
  type Installment,
  type LoanSummary,
} from './finance/amortization';
import { divideHalfUp, formatMinorUnits, getPercentOfUnits, toMinorUnits } from './finance/minor-units';
import {
  amountSchema,
  createDecimalInputSchema,
  createIntegerInputSchema,
  currencyDigitsSchema,
  percentSchema,
  positiveAmountSchema,
} from './input-schemas';
import { getPercentOf } from './money';

export const MAX_TERM_MONTHS = 600;

// Loan-to-value thresholds of the US Homeowners Protection Act, in percent of the price.
const PMI_REQUIRED_ABOVE_PERCENT = 80n;
const PMI_TERMINATION_PERCENT = 78n;

export const mortgageSchema = v.config(
  v.pipe(
    v.object({
      homePrice: positiveAmountSchema,
      downPayment: v.optional(amountSchema, '0'),
      /** Replaces `downPayment`. */
      downPaymentPercent: v.optional(percentSchema),
      annualRatePercent: percentSchema,
      termMonths: createIntegerInputSchema(1, MAX_TERM_MONTHS),
      annualPropertyTax: v.optional(amountSchema, '0'),
      annualInsurance: v.optional(amountSchema, '0'),
      monthlyHoa: v.optional(amountSchema, '0'),
      pmiAnnualPercent: v.optional(createDecimalInputSchema({ min: '0', max: '10' }), '0'),
      extraMonthlyPayment: v.optional(amountSchema, '0'),
      currencyDigits: currencyDigitsSchema,
    }),
    v.forward(
      v.check(
        ({ downPayment, homePrice }) => new Decimal(downPayment).lte(homePrice),
        'Can’t be more than the home price.',
      ),
      ['downPayment'],
    ),
  ),
  { abortPipeEarly: true },
);

export type MortgageInput = v.InferInput<typeof mortgageSchema>;

export type MortgageResult = LoanSummary & {
  downPayment: string;
  loanAmount: string;
  /** The sum of the six monthly parts below. */
  firstMonthTotal: string;
  monthlyPrincipalAndInterest: string;
  monthlyPropertyTax: string;
  monthlyInsurance: string;
  monthlyHoa: string;
  monthlyPmi: string;
  /** The extra payment, limited to what the first month can take. */
  monthlyExtraPayment: string;
  /** The loan is above 80% of the price, whether or not a PMI rate was given. */
  isPmiRequired: boolean;
  totalPmi: string;
  pmiPaymentCount: number;
  /** The payment after which the borrower may ask to cancel PMI, or 0 without PMI. */
  pmiCancellationRequestPaymentNumber: number;
  monthsSaved: number;
  interestSaved: string;
};

/** PMI ends at 78% on the original schedule, at the midpoint of the term or at payoff, whichever is first. */
function countPmiPayments(
  homePrice: bigint,
  original: Installment[],
  termMonths: number,
  paymentCount: number,
): number {
  const terminationNumber = findPaymentNumber(original, PMI_TERMINATION_PERCENT, homePrice);
  return Math.min(terminationNumber, Math.ceil(termMonths / 2), paymentCount);
}

export function calculateMortgage(input: MortgageInput): MortgageResult | null {
  const { success, output } = v.safeParse(mortgageSchema, input);
  if (!success) return null;
  const { annualRatePercent, downPaymentPercent, termMonths, currencyDigits } = output;
  const toUnits = (amount: string): bigint => toMinorUnits(amount, currencyDigits);
  const toMonthlyUnits = (amount: string): bigint => divideHalfUp(toUnits(amount), BigInt(MONTHS_PER_YEAR));
  const formatUnits = (units: bigint): string => formatMinorUnits(units, currencyDigits);

  const homePrice = toUnits(output.homePrice);
  const downPayment =
    downPaymentPercent === undefined
      ? toUnits(output.downPayment)
      : getPercentOfUnits(homePrice, downPaymentPercent);
  const loan = { principal: homePrice - downPayment, annualRatePercent };
  const payment = getLevelPayment(loan, termMonths);
  const extraPayment = toUnits(output.extraMonthlyPayment);
  const original = amortizeLoan(loan, payment, termMonths);
  const actual = extraPayment === 0n ? original : amortizeLoan(loan, payment + extraPayment, termMonths);
  const first = sumInstallments(actual.slice(0, 1));
  const firstPayment = first.principal + first.interest;

  const isPmiRequired = loan.principal * 100n > homePrice * PMI_REQUIRED_ABOVE_PERCENT;
  const pmi = isPmiRequired
    ? getPercentOfUnits(loan.principal, output.pmiAnnualPercent, MONTHS_PER_YEAR)
    : 0n;
  const pmiPaymentCount = pmi > 0n ? countPmiPayments(homePrice, original, termMonths, actual.length) : 0;
  const propertyTax = toMonthlyUnits(output.annualPropertyTax);
  const insurance = toMonthlyUnits(output.annualInsurance);
  const hoa = toUnits(output.monthlyHoa);

  return {
    ...summarizeLoan(actual, currencyDigits),
    downPayment: formatUnits(downPayment),
    loanAmount: formatUnits(loan.principal),
    firstMonthTotal: formatUnits(firstPayment + propertyTax + insurance + hoa + pmi),
    monthlyPrincipalAndInterest: formatUnits(payment),
    monthlyPropertyTax: formatUnits(propertyTax),
    monthlyInsurance: formatUnits(insurance),
    monthlyHoa: formatUnits(hoa),
    monthlyPmi: formatUnits(pmi),
    monthlyExtraPayment: formatUnits(firstPayment - payment),
    isPmiRequired,
    totalPmi: formatUnits(pmi * BigInt(pmiPaymentCount)),
    pmiPaymentCount,
    pmiCancellationRequestPaymentNumber:
      pmi > 0n ? findPaymentNumber(actual, PMI_REQUIRED_ABOVE_PERCENT, homePrice) : 0,
    monthsSaved: original.length - actual.length,
    interestSaved: formatUnits(sumInstallments(original).interest - sumInstallments(actual).interest),
  };
}

export type DownPaymentUnit = 'amount' | 'percent';

/** Returns the down payment in `unit` from the text typed in the other unit, or '' if that text is invalid. */
export function convertDownPayment(
  {
    homePrice,
    downPayment,
    downPaymentPercent,
  }: Record<'homePrice' | 'downPayment' | 'downPaymentPercent', string>,
  unit: DownPaymentUnit,
  currencyDigits: number,
): string {
  if (!v.is(positiveAmountSchema, homePrice)) return '';
  if (unit === 'amount') {
    if (!v.is(percentSchema, downPaymentPercent)) return '';
    return getPercentOf(new Decimal(homePrice), downPaymentPercent, currencyDigits).toFixed();
  }
  if (!v.is(amountSchema, downPayment) || new Decimal(downPayment).gt(homePrice)) return '';
  // Rounding down keeps a down payment that is just short of the PMI threshold from showing as 20%.
  return new Decimal(downPayment).times(100).div(homePrice).toDecimalPlaces(2, Decimal.ROUND_DOWN).toFixed();
}
