import type { ReactNode } from 'react';
import type { Palette } from '@/constants/palette';
import { TOOL_ACCENTS, type ToolHue } from '@/constants/tool-accents';
import { TOOL_CATALOG, type ToolId } from '@/constants/tool-catalog';
import { PaletteContext, usePalette } from '@/context/palette';

// Styles are cached per palette object, so each combination of theme and hue must keep its identity.
const palettesByBase = new WeakMap<Palette, Partial<Record<ToolHue, Palette>>>();

function getToolPalette(basePalette: Palette, hue: ToolHue): Palette {
  const palettes = palettesByBase.get(basePalette) ?? {};
  palettesByBase.set(basePalette, palettes);
  palettes[hue] ??= { ...basePalette, ...TOOL_ACCENTS[hue][basePalette.scheme] };
  return palettes[hue];
}

/** Replaces the accent colors of the enclosing palette with the tool's. */
export function ToolPalette({ toolId, children }: { toolId: ToolId; children: ReactNode }): ReactNode {
  const palette = getToolPalette(usePalette(), TOOL_CATALOG[toolId].hue);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
