import type { ToolPageRegistry } from '../shared/page-registry';
import { TipPage } from './TipPage';

export const SHOPPING_PAGES = { tip: () => TipPage } satisfies Partial<ToolPageRegistry>;
