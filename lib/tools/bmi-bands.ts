export type BmiCategory = 'underweight' | 'healthy' | 'overweight' | 'obesity-1' | 'obesity-2' | 'obesity-3';

/** `min` is inclusive and `max` exclusive. The first `min` and the last `max` only bound the gauge. */
export type BmiBand = { category: BmiCategory; min: number; max: number };

export const HEALTHY_BAND: BmiBand = { category: 'healthy', min: 18.5, max: 25 };

export const BMI_BANDS: BmiBand[] = [
  { category: 'underweight', min: 13.5, max: HEALTHY_BAND.min },
  HEALTHY_BAND,
  { category: 'overweight', min: HEALTHY_BAND.max, max: 30 },
  { category: 'obesity-1', min: 30, max: 35 },
  { category: 'obesity-2', min: 35, max: 40 },
  { category: 'obesity-3', min: 40, max: 45 },
];

/** The share of a band at each end that the marker stays out of, so that it never straddles two bands. */
const MARKER_INSET = 0.14;

export function getBandIndex(bmi: number): number {
  return BMI_BANDS.slice(1).filter((band) => bmi >= band.min).length;
}

/** Returns the marker's position, from 0 to 1, on a gauge that gives each band the same length. */
export function getGaugePosition(bmi: number): number {
  const index = getBandIndex(bmi);
  const { min, max } = BMI_BANDS[index];
  const fraction = Math.min(1, Math.max(0, (bmi - min) / (max - min)));
  return (index + MARKER_INSET + fraction * (1 - 2 * MARKER_INSET)) / BMI_BANDS.length;
}
