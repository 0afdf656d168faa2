import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { type ChartSeries, SERIES_COLOR_TOKENS } from '../../domain/diary/moodChart';
import { useColors } from '../../hooks/useAppearance';

interface SeriesPathsProps {
  series: ChartSeries;
  strokeWidth: number;
}

/** Two paths, however many points the series has. */
export function SeriesPaths({ series, strokeWidth }: SeriesPathsProps): ReactElement {
  const colors = useColors();
  const color = colors[SERIES_COLOR_TOKENS[series.scale]];
  return (
    <G stroke={color} strokeLinejoin="round">
      <Path
        d={series.linePath}
        fill="none"
        strokeWidth={strokeWidth}
        strokeDasharray={series.dashArray}
      />
      <Path
        d={series.markerPath}
        fill={series.isMarkerFilled ? color : colors.surface}
        strokeWidth={series.isMarkerFilled ? 0 : 1.5}
      />
    </G>
  );
}
