import type { ToolPageRegistry } from '../shared/page-registry';
import { AspectRatioPage } from './aspect-ratio/AspectRatioPage';
import { BmiBmrPage } from './bmi-bmr/BmiBmrPage';
import { DatePage } from './date/DatePage';
import { GpaPage } from './gpa/GpaPage';
import { PercentagePage } from './percentage/PercentagePage';
import { UnitConverterPage } from './unit-converter/UnitConverterPage';

export const EVERYDAY_PAGES = {
  'unit-converter': () => UnitConverterPage,
  percentage: () => PercentagePage,
  gpa: () => GpaPage,
  'bmi-bmr': () => BmiBmrPage,
  date: () => DatePage,
  'aspect-ratio': () => AspectRatioPage,
} satisfies Partial<ToolPageRegistry>;
