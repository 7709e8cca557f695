import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { GUTTER, MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { TOOL_IDS, type ToolId } from '@/constants/tool-catalog';
import { useRecord } from '@/context/stores';
import { toggleFavorite, TOOL_PREFERENCES_RECORD } from '@/lib/tools/tool-preferences';
import { getToolSections } from '@/lib/tools/tool-sections';
import { ToolPalette } from '../shared/ToolPalette';
import { useSelectTool } from '../shared/use-select-tool';
import { ToolTile } from './ToolTile';

const MIN_TILE_WIDTH = 140;
// The last sections are below a phone's first screen, and render after the transition has started.
const DEFERRED_SECTION_COUNT = 2;

export function ToolGridScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const { data: preferences, update } = useRecord(TOOL_PREFERENCES_RECORD);
  const selectTool = useSelectTool();
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const columnCount = Math.max(1, Math.floor(contentWidth / (MIN_TILE_WIDTH * Math.max(1, fontScale))));
  // null in the first render. The field shows a typed character before the tiles are rendered for it.
  const listedQuery = useDeferredValue(query, null);
  const allSections = getToolSections(listedQuery ?? '', preferences.favoriteToolIds);
  const sections = listedQuery === null ? allSections.slice(0, -DEFERRED_SECTION_COUNT) : allSections;

  function openTool(toolId: ToolId): void {
    selectTool(toolId);
    router.dismissTo('/tools');
  }

  return (
    <Screen title="All tools">
      <SearchField label={`Search ${TOOL_IDS.length} tools`} value={query} onChangeText={setQuery} />
      {sections.map(({ title, toolIds }) => (
        <Section key={title} title={title}>
          <View style={styles.grid}>
            {toolIds.map((toolId) => (
              <View key={toolId} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <ToolPalette toolId={toolId}>
                  <ToolTile
                    toolId={toolId}
                    isFavorite={preferences.favoriteToolIds.includes(toolId)}
                    onOpen={() => openTool(toolId)}
                    onToggleFavorite={() => update((current) => toggleFavorite(current, toolId))}
                  />
                </ToolPalette>
              </View>
            ))}
          </View>
        </Section>
      ))}
      {sections.length === 0 && (
        <MessageState
          icon="search-outline"
          title="No tools found"
          hint="Try a word such as loan, tax or convert."
        >
          <Button label="Show all tools" variant="secondary" onPress={() => setQuery('')} />
        </MessageState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
});
