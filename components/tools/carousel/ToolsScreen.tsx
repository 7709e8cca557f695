import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { TOOL_CATALOG, TOOL_IDS } from '@/constants/tool-catalog';
import { PaletteContext, usePalette } from '@/context/palette';
import { ToolPalette } from '../shared/ToolPalette';
import { ToolCarousel } from './ToolCarousel';
import { useCurrentToolId } from './use-current-tool-id';

export function ToolsScreen(): ReactNode {
  const themePalette = usePalette();
  const toolId = useCurrentToolId();
  useAnnouncement(toolId && TOOL_CATALOG[toolId].title);
  if (toolId === null) return <ScreenFrame>{null}</ScreenFrame>;
  return (
    <ToolPalette toolId={toolId}>
      <ScreenFrame testID="tools-screen">
        <ScreenHeader
          title={TOOL_CATALOG[toolId].title}
          subtitle={`${TOOL_IDS.indexOf(toolId) + 1} of ${TOOL_IDS.length}`}
          action={
            <IconButton
              icon="apps-outline"
              accessibilityLabel="All tools"
              onPress={() => router.navigate('/tools/all')}
            />
          }
        />
        {/* Each page derives its palette from the theme's, so paging does not render the pages again. */}
        <PaletteContext value={themePalette}>
          <ToolCarousel toolId={toolId} />
        </PaletteContext>
      </ScreenFrame>
    </ToolPalette>
  );
}
