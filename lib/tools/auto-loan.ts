import * as v from 'valibot';
import { amortizeLoan, getLevelPayment, summarizeLoan, type LoanSummary } from './finance/amortization';
import { formatMinorUnits, getPercentOfUnits, toMinorUnits } from './finance/minor-units';
import {
  amountSchema,
  createIntegerInputSchema,
  currencyDigitsSchema,
  percentSchema,
  positiveAmountSchema,
} from './input-schemas';

const fieldsSchema = v.object({
  price: positiveAmountSchema,
  downPayment: v.optional(amountSchema, '0'),
  tradeInValue: v.optional(amountSchema, '0'),
  tradeInOwed: v.optional(amountSchema, '0'),
  salesTaxPercent: v.optional(percentSchema, '0'),
  tradeInReducesTax: v.optional(v.boolean(), false),
  fees: v.optional(amountSchema, '0'),
  annualRatePercent: percentSchema,
  termMonths: createIntegerInputSchema(1, 180),
  currencyDigits: currencyDigitsSchema,
});

/** In minor units. `amountDue` is what remains after the trade-in, and `cost` is the price with tax and fees. */
type Purchase = { salesTax: bigint; cost: bigint; amountDue: bigint; amountFinanced: bigint };

function getPurchase(fields: v.InferOutput<typeof fieldsSchema>): Purchase {
  const toUnits = (amount: string): bigint => toMinorUnits(amount, fields.currencyDigits);
  const price = toUnits(fields.price);
  const tradeInValue = toUnits(fields.tradeInValue);
  const taxablePrice = fields.tradeInReducesTax ? price - tradeInValue : price;
  const salesTax = taxablePrice > 0n ? getPercentOfUnits(taxablePrice, fields.salesTaxPercent) : 0n;
  const cost = price + salesTax + toUnits(fields.fees);
  const amountDue = cost - tradeInValue + toUnits(fields.tradeInOwed);
  return { salesTax, cost, amountDue, amountFinanced: amountDue - toUnits(fields.downPayment) };
}

export const autoLoanSchema = v.config(
  v.pipe(
    fieldsSchema,
    v.forward(
      v.check((fields) => getPurchase(fields).amountDue >= 0n, 'Can’t be more than the car costs.'),
      ['tradeInValue'],
    ),
    v.forward(
      v.check((fields) => getPurchase(fields).amountFinanced >= 0n, 'Can’t be more than the amount due.'),
      ['downPayment'],
    ),
  ),
  { abortPipeEarly: true },
);

export type AutoLoanInput = v.InferInput<typeof autoLoanSchema>;

export type AutoLoanResult = LoanSummary & {
  monthlyPayment: string;
  amountFinanced: string;
  price: string;
  salesTax: string;
  fees: string;
  /** The sum of `price`, `salesTax`, `fees` and `totalInterest`. */
  totalCost: string;
};

export function calculateAutoLoan(input: AutoLoanInput): AutoLoanResult | null {
  const { success, output } = v.safeParse(autoLoanSchema, input);
  if (!success) return null;
  const { annualRatePercent, termMonths, currencyDigits } = output;
  const toUnits = (amount: string): bigint => toMinorUnits(amount, currencyDigits);
  const formatUnits = (units: bigint): string => formatMinorUnits(units, currencyDigits);

  const { salesTax, cost, amountFinanced } = getPurchase(output);
  const loan = { principal: amountFinanced, annualRatePercent };
  const payment = getLevelPayment(loan, termMonths);
  const summary = summarizeLoan(amortizeLoan(loan, payment, termMonths), currencyDigits);
  return {
    ...summary,
    monthlyPayment: formatUnits(payment),
    amountFinanced: formatUnits(amountFinanced),
    price: formatUnits(toUnits(output.price)),
    salesTax: formatUnits(salesTax),
    fees: formatUnits(toUnits(output.fees)),
    totalCost: formatUnits(cost + toUnits(summary.totalInterest)),
  };
}
