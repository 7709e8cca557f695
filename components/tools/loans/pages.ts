import type { ToolPageRegistry } from '../shared/page-registry';

export const LOAN_PAGES = {} satisfies Partial<ToolPageRegistry>;
