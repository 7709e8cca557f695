import { Fragment, type ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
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
// A triangle that points down at the origin.
const POINTER_PATH = 'M0 -2L-5 -8H5Z';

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
    return <Path d={POINTER_PATH} transform={`translate(${x} ${top})`} fill={palette.text} />;
  }
  return (
    <>
      <Line x1={x} x2={x} y1={top} y2={plot.height} stroke={palette.text} strokeDasharray={[3, 3]} />
      <Circle cx={x} cy={top} r={MARKER_RADIUS} fill={palette.card} stroke={palette.text} strokeWidth={2} />
    </>
  );
}
