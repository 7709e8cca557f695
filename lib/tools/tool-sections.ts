import { TOOL_CATALOG, TOOL_CATEGORY_TITLES, TOOL_IDS, type ToolId } from '@/constants/tool-catalog';
import { filterByQuery } from '@/lib/text-search';

// Every tool is a calculator, so that word, complete or partly typed, does not narrow the search.
const GENERIC_WORD = /\bcalc\w*/gi;

export type ToolSection = { title: string; toolIds: ToolId[] };

export function searchTools(query: string): ToolId[] {
  return filterByQuery(TOOL_IDS, query.replace(GENERIC_WORD, ''), (toolId) => {
    const { title, description, synonyms } = TOOL_CATALOG[toolId];
    return [title, description, ...synonyms];
  });
}

/** Returns the non-empty sections of the grid: the matches of `query`, or else favorites and each category. */
export function getToolSections(query: string, favoriteToolIds: ToolId[]): ToolSection[] {
  const sections =
    query.trim() === ''
      ? [
          { title: 'Favorites', toolIds: [...new Set(favoriteToolIds)] },
          ...Object.entries(TOOL_CATEGORY_TITLES).map(([category, title]) => ({
            title,
            toolIds: TOOL_IDS.filter((toolId) => TOOL_CATALOG[toolId].category === category),
          })),
        ]
      : [{ title: 'Results', toolIds: searchTools(query) }];
  return sections.filter((section) => section.toolIds.length > 0);
}
