import * as v from 'valibot';
import { TOOL_IDS, type ToolId } from '@/constants/tool-catalog';
import { defineObjectRecord } from '@/lib/storage/record-definition';

export const toolIdSchema = v.picklist(TOOL_IDS);

const toolPreferencesSchema = v.object({
  lastToolId: toolIdSchema,
  favoriteToolIds: v.pipe(v.array(toolIdSchema), v.maxLength(TOOL_IDS.length)),
});

export type ToolPreferences = v.InferOutput<typeof toolPreferencesSchema>;

export const TOOL_PREFERENCES_RECORD = defineObjectRecord('tool-preferences', toolPreferencesSchema, {
  lastToolId: TOOL_IDS[0],
  favoriteToolIds: [],
});

export function toggleFavorite(preferences: ToolPreferences, toolId: ToolId): ToolPreferences {
  const { favoriteToolIds } = preferences;
  return {
    ...preferences,
    favoriteToolIds: favoriteToolIds.includes(toolId)
      ? favoriteToolIds.filter((id) => id !== toolId)
      : [...favoriteToolIds, toolId],
  };
}
