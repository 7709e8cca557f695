import type { ToolId } from '../../constants/tool-catalog';

/** Returns the stored record of a tool, keyed as in storage. */
export function createToolRecords(toolId: ToolId, values: Record<string, unknown>): Record<string, unknown> {
  return { [`tool:${toolId}`]: { toolId, values, updatedAt: 0 } };
}
