import type { ToolPageRegistry } from '../shared/page-registry';

export const EVERYDAY_PAGES = {} satisfies Partial<ToolPageRegistry>;
