import { createElement, type ReactNode } from 'react';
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
  const isLoaded = useStore(record, (state) => state.isLoaded);
  const getPage = TOOL_PAGES[toolId];
  if (!isLoaded || !getPage) return null;
  return (
    <ToolIdContext value={toolId}>
      <ToolPalette toolId={toolId}>{createElement(getPage())}</ToolPalette>
    </ToolIdContext>
  );
}
