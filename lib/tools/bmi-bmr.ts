import * as v from 'valibot';
import { Decimal, type DecimalValue } from '@/lib/decimal';
import { BMI_BANDS, getBandIndex, HEALTHY_BAND, type BmiCategory } from './bmi-bands';
import { CENTIMETERS_PER_INCH, getTotalInches } from './body-measurements';
import { createDecimalInputSchema, createIntegerInputSchema } from './input-schemas';
import { KILOGRAMS_PER_POUND } from './units/exact-factors';

export const MIN_ADULT_AGE = 20;
const ACTIVITY_FACTORS = ['1.2', '1.375', '1.55', '1.725', '1.9'] as const;

const MIN_HEIGHT_INCHES = 24;
const MAX_HEIGHT_INCHES = 108;

const personEntries = {
  age: createIntegerInputSchema(2, 120),
  sex: v.picklist(['female', 'male']),
  activityFactor: v.optional(v.picklist(ACTIVITY_FACTORS), '1.2'),
};

// Each metric range is its imperial range rounded to one decimal, so a valid value stays valid when converted.
const metricSchema = v.object({
  measurementSystem: v.optional(v.literal('metric'), 'metric'),
  weightKg: createDecimalInputSchema({ min: '5', max: '650' }),
  heightCm: createDecimalInputSchema({ min: '61', max: '274.3' }),
  waistCm: v.optional(createDecimalInputSchema({ min: '25.4', max: '304.8' })),
  ...personEntries,
});

const imperialSchema = v.pipe(
  v.object({
    measurementSystem: v.optional(v.literal('imperial'), 'imperial'),
    weightLb: createDecimalInputSchema({ min: '11', max: '1433' }),
    heightFt: v.optional(createDecimalInputSchema({ min: '0', max: '9' }), '0'),
    heightIn: v.optional(createDecimalInputSchema({ min: '0', max: String(MAX_HEIGHT_INCHES) }), '0'),
    waistIn: v.optional(createDecimalInputSchema({ min: '10', max: '120' })),
    ...personEntries,
  }),
  // People write 5.10 for 5 ft 10 in, so a fraction of a foot is ambiguous.
  v.forward(
    v.check(({ heightFt }) => new Decimal(heightFt).isInteger(), 'Enter whole feet, and the rest as inches.'),
    ['heightFt'],
  ),
  v.forward(
    v.check(({ heightFt, heightIn }) => {
      const inches = getTotalInches(heightFt, heightIn);
      return inches.gte(MIN_HEIGHT_INCHES) && inches.lte(MAX_HEIGHT_INCHES);
    }, 'Enter a height from 2 to 9 feet.'),
    ['heightFt'],
  ),
);

type Inputs = v.InferOutput<typeof metricSchema | typeof imperialSchema>;

type Body = {
  /** In the unit that the user entered. */
  weight: Decimal;
  kilogramsPerWeightUnit: DecimalValue;
  heightCm: Decimal;
  waistCm: DecimalValue | undefined;
};

function getBody(inputs: Inputs): Body {
  if (inputs.measurementSystem === 'metric') {
    const { weightKg, heightCm, waistCm } = inputs;
    return {
      weight: new Decimal(weightKg),
      kilogramsPerWeightUnit: 1,
      heightCm: new Decimal(heightCm),
      waistCm,
    };
  }
  return {
    weight: new Decimal(inputs.weightLb),
    kilogramsPerWeightUnit: KILOGRAMS_PER_POUND,
    heightCm: getTotalInches(inputs.heightFt, inputs.heightIn).times(CENTIMETERS_PER_INCH),
    waistCm: inputs.waistIn && CENTIMETERS_PER_INCH.times(inputs.waistIn),
  };
}

/** The Mifflin–St Jeor equation, in kilocalories a day. */
function calculateBmr(inputs: Inputs): Decimal {
  const { weight, kilogramsPerWeightUnit, heightCm } = getBody(inputs);
  return weight
    .times(kilogramsPerWeightUnit)
    .times(10)
    .plus(heightCm.times('6.25'))
    .minus(5 * inputs.age)
    .plus(inputs.sex === 'male' ? 5 : -161);
}

// abortPipeEarly keeps invalid fields away from the cross-field checks.
export const bmiBmrSchema = v.config(
  v.pipe(
    v.variant('measurementSystem', [metricSchema, imperialSchema]),
    v.forward(
      v.check((inputs) => calculateBmr(inputs).gte(1), 'This age doesn’t fit that height and weight.'),
      ['age'],
    ),
  ),
  { abortPipeEarly: true },
);

/** In the unit that the user entered. */
export type HealthyWeight = {
  min: string;
  max: string;
  /** The weight above `max`, or below `min` as a negative number; 0 inside the range. */
  excess: string;
};

export type WaistRisk = 'low' | 'increased' | 'high';

export type BmiBmr = {
  bmi: string;
  /** null under the adult age, as is `healthyWeight`. */
  category: BmiCategory | null;
  healthyWeight: HealthyWeight | null;
  bmr: string;
  dailyCalories: string;
  caloriesByActivity: Record<string, string>;
  waistToHeightRatio: string | null;
  waistRisk: WaistRisk | null;
};

/** Returns the range of one-decimal weights whose one-decimal BMI is in the healthy band. */
function getHealthyWeight(weight: Decimal, weightPerBmiPoint: Decimal): HealthyWeight {
  const getLowestWeight = (shownBmi: number): Decimal =>
    weightPerBmiPoint.times(Decimal.sub(shownBmi, '0.05')).toDecimalPlaces(1, Decimal.ROUND_UP);
  const min = getLowestWeight(HEALTHY_BAND.min);
  const max = getLowestWeight(HEALTHY_BAND.max).minus('0.1');
  return {
    min: min.toFixed(1),
    max: max.toFixed(1),
    excess: weight.minus(weight.clamp(min, max)).toFixed(1, Decimal.ROUND_UP),
  };
}

function getWaistRisk(ratio: Decimal): WaistRisk {
  if (ratio.lt('0.5')) return 'low';
  return ratio.lt('0.6') ? 'increased' : 'high';
}

export function calculateBmiBmr(input: v.InferInput<typeof bmiBmrSchema>): BmiBmr | null {
  const parsed = v.safeParse(bmiBmrSchema, input);
  if (!parsed.success) return null;
  const { weight, kilogramsPerWeightUnit, heightCm, waistCm } = getBody(parsed.output);
  const isAdult = parsed.output.age >= MIN_ADULT_AGE;

  const heightSquared = heightCm.div(100).pow(2);
  const bmi = weight.times(kilogramsPerWeightUnit).div(heightSquared).toFixed(1);
  const bmr = calculateBmr(parsed.output);
  const caloriesByActivity = Object.fromEntries(
    ACTIVITY_FACTORS.map((factor) => [factor, bmr.times(factor).toFixed(0)]),
  );
  const waistRatio = waistCm ? Decimal.div(waistCm, heightCm).toDecimalPlaces(2) : null;
  return {
    bmi,
    category: isAdult ? BMI_BANDS[getBandIndex(Number(bmi))].category : null,
    healthyWeight: isAdult ? getHealthyWeight(weight, heightSquared.div(kilogramsPerWeightUnit)) : null,
    bmr: bmr.toFixed(0),
    dailyCalories: caloriesByActivity[parsed.output.activityFactor],
    caloriesByActivity,
    waistToHeightRatio: waistRatio && waistRatio.toFixed(2),
    waistRisk: waistRatio && isAdult ? getWaistRisk(waistRatio) : null,
  };
}
