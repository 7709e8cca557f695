import { Fragment, type ReactNode } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/context/palette';
import {
  createAreaPath,
  createBarPath,
  createLinePath,
  getBarWidth,
  getX,
  getY,
  type Band,
  type Plot,
} from '@/lib/charts/plot';
import { useSeriesColors } from './use-series-colors';

const BAND_GAP = 1.5;
const AREA_OPACITY = 0.24;
const MARKER_RADIUS = 4.5;
const BAR_OUTLINE_MARGIN = 2;

type Props = { plot: Plot; bands: Band[] };

/** One path per series, whatever the number of points. */
export function SeriesMarks({ plot, bands }: Props): ReactNode {
  const colors = useSeriesColors();
  if (plot.type === 'bars') {
    return bands.map((band, index) => (
      <Path
        key={index}
        d={createBarPath(plot, band, BAND_GAP)}
        stroke={colors[index]}
        strokeWidth={getBarWidth(plot)}
      />
    ));
  }
  const areas = bands.map((band, index) => (
    <Fragment key={index}>
      <Path d={createAreaPath(plot, band)} fill={colors[index]} fillOpacity={AREA_OPACITY} />
      <Path
        d={createLinePath(plot, band.upper)}
        fill="none"
        stroke={colors[index]}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Fragment>
  ));
  // A series of zeros must not cover the line of the series below it.
  return areas.reverse();
}

export function SelectionMark({ plot, bands, index }: Props & { index: number }): ReactNode {
  const palette = usePalette();
  const x = getX(plot, index);
  const top = getY(plot, bands[bands.length - 1].upper[index]);
  if (plot.type === 'bars') {
    const width = getBarWidth(plot) + 2 * BAR_OUTLINE_MARGIN;
    return (
      <Rect
        x={x - width / 2}
        y={top - BAR_OUTLINE_MARGIN}
        width={width}
        height={plot.height - top + 2 * BAR_OUTLINE_MARGIN}
        rx={BAR_OUTLINE_MARGIN}
        fill="none"
        stroke={palette.text}
        strokeWidth={1.5}
      />
    );
  }
  return (
    <>
      <Line x1={x} x2={x} y1={top} y2={plot.height} stroke={palette.text} strokeDasharray={[3, 3]} />
      <Circle cx={x} cy={top} r={MARKER_RADIUS} fill={palette.card} stroke={palette.text} strokeWidth={2} />
    </>
  );
}
