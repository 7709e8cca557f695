import type { ToolPageRegistry } from '../shared/page-registry';

export const UTILITY_PAGES = {} satisfies Partial<ToolPageRegistry>;
