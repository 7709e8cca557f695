import type { ComponentType } from 'react';
import type { ToolId } from '@/constants/tool-catalog';

/** Each entry is a function, so that Metro's inline requires evaluate a page's module only when it mounts. */
export type ToolPageRegistry = Record<ToolId, () => ComponentType>;
