import { EVERYDAY_PAGES } from '../everyday/pages';
import { LOAN_PAGES } from '../loans/pages';
import type { ToolPageRegistry } from '../shared/page-registry';
import { SHOPPING_PAGES } from '../shopping/pages';
import { UTILITY_PAGES } from '../utilities/pages';

export const TOOL_PAGES: ToolPageRegistry = {
  ...LOAN_PAGES,
  ...SHOPPING_PAGES,
  ...EVERYDAY_PAGES,
  ...UTILITY_PAGES,
};
