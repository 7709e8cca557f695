import type { BmiCategory } from '@/lib/tools/bmi-bands';
import type { WaistRisk } from '@/lib/tools/bmi-bmr';

export const CATEGORY_NAMES: Record<BmiCategory, string> = {
  underweight: 'Underweight',
  healthy: 'Healthy weight',
  overweight: 'Overweight',
  'obesity-1': 'Obesity, class 1',
  'obesity-2': 'Obesity, class 2',
  'obesity-3': 'Obesity, class 3',
};

export const WAIST_RISK_NAMES: Record<WaistRisk, string> = {
  low: 'Low',
  increased: 'Increased',
  high: 'High',
};

export const ACTIVITY_OPTIONS = [
  { value: '1.2', label: 'Mostly sitting', description: 'Little or no exercise' },
  { value: '1.375', label: 'Lightly active', description: 'Exercise 1–3 days a week' },
  { value: '1.55', label: 'Moderately active', description: 'Exercise 3–5 days a week' },
  { value: '1.725', label: 'Very active', description: 'Exercise 6–7 days a week' },
  { value: '1.9', label: 'Extra active', description: 'Hard exercise and a physical job' },
] as const;
