import type { ToolPageRegistry } from '../shared/page-registry';
import { DiscountPage } from './DiscountPage';
import { FuelPage } from './FuelPage';
import { TipPage } from './TipPage';
import { UnitPricePage } from './UnitPricePage';

export const SHOPPING_PAGES = {
  tip: () => TipPage,
  discount: () => DiscountPage,
  fuel: () => FuelPage,
  'unit-price': () => UnitPricePage,
} satisfies Partial<ToolPageRegistry>;
