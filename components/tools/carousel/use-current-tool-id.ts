import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import * as v from 'valibot';
import type { ToolId } from '@/constants/tool-catalog';
import { useRecord } from '@/context/stores';
import { TOOL_PREFERENCES_RECORD, toolIdSchema } from '@/lib/tools/tool-preferences';
import { useSelectTool } from '../shared/use-select-tool';

/** Returns the last-used tool, or null while that is being read. A valid `tool` parameter replaces it once. */
export function useCurrentToolId(): ToolId | null {
  const { tool } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams: (params: { tool: undefined }) => void }>();
  const { data: preferences, isLoaded } = useRecord(TOOL_PREFERENCES_RECORD);
  const selectTool = useSelectTool();
  const requestedToolId = v.is(toolIdSchema, tool) ? tool : null;

  useEffect(() => {
    if (requestedToolId === null || !isLoaded) return;
    selectTool(requestedToolId);
    navigation.setParams({ tool: undefined });
  }, [requestedToolId, isLoaded, selectTool, navigation]);

  return requestedToolId ?? (isLoaded ? preferences.lastToolId : null);
}
