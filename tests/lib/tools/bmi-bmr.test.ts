import fc from 'fast-check';
import { BMI_BANDS, getGaugePosition } from '@/lib/tools/bmi-bands';
import { calculateBmiBmr } from '@/lib/tools/bmi-bmr';
import { convertMeasurements } from '@/lib/tools/body-measurements';

const PERSON = { age: 30, sex: 'male' };
const METRIC = { ...PERSON, weightKg: '74', heightCm: '200' };
const IMPERIAL = { ...PERSON, weightLb: '180', heightFt: '5', heightIn: '10' };

const tenthsArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => String(tenths / 10));
const bodyArbitrary = fc.record({ weightKg: tenthsArbitrary(30, 200), heightCm: tenthsArbitrary(120, 220) });

describe('calculateBmiBmr', () => {
  it.each([
    [
      'classifies 24.98 as the 25.0 that it shows',
      { weightKg: '68', heightCm: '165', age: 40, sex: 'male' },
      { bmi: '25.0', category: 'overweight', bmr: '1516' },
    ],
    [
      'applies Mifflin–St Jeor to a woman',
      { weightKg: '65', heightCm: '165', age: 30, sex: 'female', activityFactor: '1.55' },
      { bmi: '23.9', category: 'healthy', bmr: '1370', dailyCalories: '2124' },
    ],
    [
      'reads imperial units',
      { ...IMPERIAL, age: 35, activityFactor: '1.2' },
      { bmi: '25.8', category: 'overweight', bmr: '1758', dailyCalories: '2109' },
    ],
    ['counts exactly 18.5 as healthy', METRIC, { bmi: '18.5', category: 'healthy', bmr: '1845' }],
    ['accepts a height in inches alone', { ...PERSON, weightLb: '180', heightIn: '70' }, { bmi: '25.8' }],
    [
      'applies no adult category under age 20',
      { ...METRIC, age: 19, waistCm: '80' },
      { bmi: '18.5', category: null, healthyWeight: null, waistRisk: null },
    ],
    [
      'gives the healthy range in pounds for imperial input',
      IMPERIAL,
      { healthyWeight: { min: '128.6', max: '173.8', excess: '6.2' } },
    ],
  ])('%s', (_, input, expected) => {
    expect(calculateBmiBmr(input)).toMatchObject(expected);
  });

  it.each([
    ['73.7', 'underweight'],
    ['99.7', 'healthy'],
    ['100', 'overweight'],
    ['120', 'obesity-1'],
    ['140', 'obesity-2'],
    ['160', 'obesity-3'],
  ])('classifies %s kg at 2 m as %s', (weightKg, category) => {
    expect(calculateBmiBmr({ ...METRIC, weightKg }).category).toBe(category);
  });

  it.each([
    ['34', '0.49', 'low'],
    ['35', '0.50', 'increased'],
    ['42', '0.60', 'high'],
  ])('rates a waist of %s inches at 70 inches', (waistIn, waistToHeightRatio, waistRisk) => {
    expect(calculateBmiBmr({ ...IMPERIAL, waistIn })).toMatchObject({ waistToHeightRatio, waistRisk });
  });

  it.each([
    ['an empty weight', { ...METRIC, weightKg: '' }],
    ['a negative weight', { ...METRIC, weightKg: '-70' }],
    ['a height in meters', { ...METRIC, heightCm: '1.8' }],
    ['a height that is not a number', { ...IMPERIAL, heightFt: 'five' }],
    ['a fraction of a foot', { ...IMPERIAL, heightFt: '5.10' }],
    ['a height of 0', { ...IMPERIAL, heightFt: '0', heightIn: '0' }],
    ['a height above 9 feet', { ...IMPERIAL, heightIn: '70' }],
    ['mixed measurement systems', { ...PERSON, weightLb: '180', heightCm: '180' }],
    ['an age of 0', { ...METRIC, age: 0 }],
    ['an unknown activity factor', { ...METRIC, activityFactor: '3' }],
    ['measurements with a negative BMR', { weightKg: '5', heightCm: '61', age: 120, sex: 'female' }],
  ])('rejects %s', (_, input) => {
    expect(calculateBmiBmr(input)).toBeNull();
  });

  it('is healthy exactly inside the healthy weight range', () => {
    fc.assert(
      fc.property(bodyArbitrary, (body) => {
        const getCategory = (weight) =>
          calculateBmiBmr({ ...PERSON, ...body, weightKg: weight.toFixed(1) }).category;
        const { healthyWeight } = calculateBmiBmr({ ...PERSON, ...body });
        const [min, max] = [Number(healthyWeight.min), Number(healthyWeight.max)];
        expect([min - 0.1, min, max, max + 0.1].map(getCategory)).toEqual([
          'underweight',
          'healthy',
          'healthy',
          'overweight',
        ]);
      }),
      { seed: 6 },
    );
  });
});

describe('getGaugePosition', () => {
  it('is strictly inside the band of the category, for every BMI from 5.0 to 80.0', () => {
    for (let tenths = 50; tenths <= 800; tenths += 1) {
      const { bmi, category } = calculateBmiBmr({ ...METRIC, weightKg: (tenths * 0.4).toFixed(1) });
      const bandPosition = getGaugePosition(Number(bmi)) * BMI_BANDS.length;
      expect(BMI_BANDS[Math.floor(bandPosition - 0.1)].category).toBe(category);
      expect(BMI_BANDS[Math.floor(bandPosition + 0.1)].category).toBe(category);
    }
  });
});

describe('convertMeasurements', () => {
  const EMPTY = {
    weightKg: '',
    heightCm: '',
    waistCm: '',
    weightLb: '',
    heightFt: '',
    heightIn: '',
    waistIn: '',
  };
  const switchSystem = (measurements, system) => ({
    ...measurements,
    ...convertMeasurements(measurements, system),
  });

  it('converts to metric', () => {
    expect(convertMeasurements({ ...EMPTY, ...IMPERIAL, waistIn: '34' }, 'metric')).toEqual({
      weightKg: '81.6',
      heightCm: '177.8',
      waistCm: '86.4',
    });
  });

  it('carries 12 inches into a foot', () => {
    expect(convertMeasurements({ ...EMPTY, heightCm: '182.8' }, 'imperial')).toMatchObject({
      heightFt: '6',
      heightIn: '0',
    });
  });

  it('converts text that is not a number to an empty field', () => {
    expect(convertMeasurements({ ...EMPTY, weightKg: '7o', weightLb: '150' }, 'imperial').weightLb).toBe('');
  });

  it('does not bring back a waist that was cleared', () => {
    expect(convertMeasurements({ ...EMPTY, waistCm: '', waistIn: '34' }, 'imperial').waistIn).toBe('');
  });

  it('restores the typed metric values after switching twice', () => {
    fc.assert(
      fc.property(bodyArbitrary, (body) => {
        expect(switchSystem(switchSystem({ ...EMPTY, ...body }, 'imperial'), 'metric')).toMatchObject(body);
      }),
      { seed: 6 },
    );
  });

  it('restores the typed imperial values after switching twice', () => {
    const imperialBody = fc.record({
      weightLb: tenthsArbitrary(60, 400),
      heightFt: fc.constantFrom('4', '5', '6'),
      heightIn: tenthsArbitrary(0, 11),
    });
    fc.assert(
      fc.property(imperialBody, (body) => {
        expect(switchSystem(switchSystem({ ...EMPTY, ...body }, 'metric'), 'imperial')).toMatchObject(body);
      }),
      { seed: 6 },
    );
  });
});
