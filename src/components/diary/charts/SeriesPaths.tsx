import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ChartSeries } from '../../../domain/diary/moodChart';

interface SeriesPathsProps {
  series: ChartSeries;
  color: string;
  strokeWidth: number;
}

/** Draws a series as two paths, however many points it has. */
export function SeriesPaths({ series, color, strokeWidth }: SeriesPathsProps): ReactElement {
  return (
    <>
      <Path
        d={series.linePath}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
      <Path d={series.markerPath} fill={color} />
    </>
  );
}
