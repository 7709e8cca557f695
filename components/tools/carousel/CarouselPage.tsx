import { createElement, useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ToolId } from '@/constants/tool-catalog';
import { useStores } from '@/context/stores';
import { defineToolRecord } from '@/lib/tools/tool-record';
import { ToolIdContext } from '../shared/carousel-context';
import { ToolPalette } from '../shared/ToolPalette';
import { TOOL_PAGES } from './pages';

/** Waits for the tool's record, so that a page never shows its defaults before the stored values. */
export function CarouselPage({ toolId }: { toolId: ToolId }): ReactNode {
  const record = useStores().records.get(defineToolRecord(toolId));
  // A store update renders synchronously. Deferring it lets a touch or a key interrupt the page's first render.
  const isLoaded = useDeferredValue(useStore(record, (state) => state.isLoaded));
  if (!isLoaded) return null;
  return (
    <ToolIdContext value={toolId}>
      <ToolPalette toolId={toolId}>{createElement(TOOL_PAGES[toolId]())}</ToolPalette>
    </ToolIdContext>
  );
}
