import { createToolRecords } from '../../dev/sample-data/tools';
import type { Scene } from '../support/scene';

function createScene(name, toolId, values = {}, prepare?: Scene['prepare']): Scene {
  return {
    name: `everyday-${name}`,
    url: `/tools?tool=${toolId}`,
    records: createToolRecords(toolId, values),
    prepare,
  };
}

function scrollTo(text: string): Scene['prepare'] {
  return (page) => page.getByRole('heading', { name: text }).evaluate((element) => element.scrollIntoView());
}

const COURSES = [
  { name: 'Calculus II', grade: 'A-', credits: '4' },
  { name: 'Chemistry', grade: 'B+', credits: '3' },
  { name: 'Lab safety', grade: 'P', credits: '1.5' },
];

export const scenes: Scene[] = [
  createScene('units', 'unit-converter', { value: '178', fromUnit: 'centimeter', toUnit: 'foot' }),
  createScene(
    'units-grid',
    'unit-converter',
    { value: '2.5', fromUnit: 'us-cup', toUnit: 'milliliter' },
    scrollTo('All units'),
  ),
  createScene('units-invalid', 'unit-converter', {
    value: '-300',
    fromUnit: 'celsius',
    toUnit: 'fahrenheit',
  }),
  createScene('units-search', 'unit-converter', {}, async (page) => {
    await page.getByRole('button', { name: 'Search all units' }).tap();
    await page.getByRole('textbox', { name: 'Search' }).fill('ounces');
  }),
  createScene('percentage', 'percentage'),
  createScene('percentage-margin', 'percentage', { mode: 'margin', cost: '1849.5', marginPercent: '35' }),
  createScene('percentage-invalid', 'percentage', { mode: 'change', oldValue: '0' }),
  createScene('gpa', 'gpa', { courses: COURSES, priorGpa: '3.2', priorCredits: '60' }),
  createScene(
    'gpa-target',
    'gpa',
    { courses: COURSES, targetGpa: '3.7', remainingCredits: '30' },
    async (page) => {
      await page.getByRole('button', { name: 'Reach a target GPA' }).tap();
      await page.getByText('You need to average').scrollIntoViewIfNeeded();
    },
  ),
  createScene('gpa-invalid', 'gpa', {
    scale: '10',
    courses: [{ ...COURSES[0], credits: '400' }],
    priorGpa: '8',
  }),
  createScene('gpa-grades', 'gpa', { courses: COURSES }, (page) =>
    page.getByRole('button', { name: /^Course 1 grade/ }).tap(),
  ),
  createScene('bmi', 'bmi-bmr'),
  createScene(
    'bmi-gauge',
    'bmi-bmr',
    { measurementSystem: 'metric', weightKg: '68', heightCm: '165', waistCm: '84' },
    scrollTo('Body mass index'),
  ),
  createScene('bmi-invalid', 'bmi-bmr', { measurementSystem: 'imperial', heightFt: '5.1' }),
  createScene('date', 'date', { startDate: '2019-07-31', endDate: '2027-12-30' }),
  createScene('date-picker', 'date', {}, (page) => page.getByRole('button', { name: /^Start date/ }).tap()),
  createScene('date-offset', 'date', { mode: 'offset', startDate: '2027-01-09', months: '8', days: '12' }),
  createScene('aspect-ratio', 'aspect-ratio', { width: '3440', height: '1440' }),
  createScene(
    'aspect-ratio-preview',
    'aspect-ratio',
    { width: '1080', height: '1350', newWidth: '750' },
    scrollTo('Preview'),
  ),
];
