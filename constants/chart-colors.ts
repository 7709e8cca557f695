import type { ColorScheme } from './palette';

/** The colors of a chart's second and later series; the first has the tool's accent. Each is 3:1 on every card. */
export const CHART_COLORS: Record<ColorScheme, readonly string[]> = {
  light: ['#C2660A', '#DB2777', '#64748B', '#0891B2', '#7C2D12', '#9333EA', '#2563EB'],
  dark: ['#FBBF24', '#F472B6', '#94A3B8', '#22D3EE', '#F97316', '#C084FC', '#60A5FA'],
};
