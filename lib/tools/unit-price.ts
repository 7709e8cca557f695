import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { convertMeasure, removeDivisionError } from './convert-measure';
import { createDecimalInputSchema, currencyDigitsSchema } from './input-schemas';
import { roundUnitPrice } from './money';
import { ALL_PRODUCT_UNITS, getMeasure } from './product-units';

export const MAX_PRODUCT_NAME_LENGTH = 30;
const MIN_PRODUCT_COUNT = 2;
const MAX_PRODUCT_COUNT = 10;

const unitSchema = v.picklist(ALL_PRODUCT_UNITS.map(({ id }) => id));
const magnitudeSchema = v.optional(createDecimalInputSchema({ min: '0.001', max: '1000000000' }));

const productSchema = v.object({
  name: v.optional(v.pipe(v.string(), v.maxLength(MAX_PRODUCT_NAME_LENGTH))),
  price: magnitudeSchema,
  quantity: magnitudeSchema,
  unit: unitSchema,
});

export const unitPriceSchema = v.pipe(
  v.object({
    products: v.pipe(v.array(productSchema), v.minLength(MIN_PRODUCT_COUNT), v.maxLength(MAX_PRODUCT_COUNT)),
    comparisonUnit: unitSchema,
    currencyDigits: currencyDigitsSchema,
  }),
  v.check(
    ({ products, comparisonUnit }) =>
      products.every(({ unit }) => getMeasure(unit) === getMeasure(comparisonUnit)),
    'Choose units of one kind for every product.',
  ),
);

export type UnitPriceInput = v.InferInput<typeof unitPriceSchema>;

export type RankedProduct = {
  /** The position in the inputs. */
  index: number;
  unitPrice: string;
  /** True for every product that has the lowest unit price. */
  isBest: boolean;
  percentAboveBest: string;
};

export type UnitPriceResult = {
  /** Lowest unit price first. A product without a price or a quantity is left out. */
  ranking: RankedProduct[];
  /** How much lower the first unit price is than the second. */
  savingsPercent: string;
  /** What the first product's quantity would cost more at the second unit price. */
  savingsAmount: string;
};

/** Returns null unless two or more products have a price and a quantity. */
export function compareUnitPrices(inputs: UnitPriceInput): UnitPriceResult | null {
  const parsed = v.safeParse(unitPriceSchema, inputs);
  if (!parsed.success) return null;
  const { products, comparisonUnit, currencyDigits } = parsed.output;

  const offers = products
    .flatMap(({ price, quantity, unit }, index) => {
      if (price === undefined || quantity === undefined) return [];
      const commonQuantity = convertMeasure(quantity, ALL_PRODUCT_UNITS, unit, comparisonUnit);
      return [{ index, commonQuantity, unitPrice: removeDivisionError(Decimal.div(price, commonQuantity)) }];
    })
    .sort((first, second) => first.unitPrice.comparedTo(second.unitPrice));
  if (offers.length < MIN_PRODUCT_COUNT) return null;

  const [best, runnerUp] = offers;
  const difference = runnerUp.unitPrice.minus(best.unitPrice);
  return {
    ranking: offers.map(({ index, unitPrice }) => ({
      index,
      unitPrice: roundUnitPrice(unitPrice, currencyDigits),
      isBest: unitPrice.eq(best.unitPrice),
      percentAboveBest: roundPercent(unitPrice.div(best.unitPrice).minus(1)),
    })),
    savingsPercent: roundPercent(difference.div(runnerUp.unitPrice)),
    savingsAmount: difference.times(best.commonQuantity).toFixed(currencyDigits),
  };
}

/** One decimal place, or one significant digit for a difference that would otherwise read as zero. */
function roundPercent(fraction: Decimal): string {
  const percent = fraction.times(100);
  return (percent.lt('0.1') ? percent.toSignificantDigits(1) : percent.toDecimalPlaces(1)).toFixed();
}
