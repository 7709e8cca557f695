import type { ToolId } from '@/constants/tool-catalog';
import { useStores } from '@/context/stores';
import { TOOL_PREFERENCES_RECORD } from '@/lib/tools/tool-preferences';

/** Returns a function that makes a tool the last-used one, which is the page that the carousel shows. */
export function useSelectTool(): (toolId: ToolId) => void {
  const { records } = useStores();
  return (lastToolId) =>
    records.get(TOOL_PREFERENCES_RECORD).update((preferences) => ({ ...preferences, lastToolId }));
}
