import { CHART_COLORS } from '@/constants/chart-colors';
import { usePalette } from '@/context/palette';

/** Returns the color of each series of a chart, by index. */
export function useSeriesColors(): string[] {
  const { accent, scheme } = usePalette();
  return [accent, ...CHART_COLORS[scheme]];
}
