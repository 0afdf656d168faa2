import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { buildMarkerPath, type Point } from '../../../domain/diary/chartPaths';
import type { Frequency } from '../../../domain/diary/statistics';
import { useColors } from '../../../hooks/useAppearance';
import { useCardWidth } from '../charts/useCardWidth';

interface DayDotsProps {
  frequency: Frequency;
  /** The distance between the centres of two dots. */
  pitch: number;
}

/** One dot for each day, filled for a match. The sentence above it gives the same counts. */
export function DayDots({
  frequency: { matchCount, dayCount },
  pitch,
}: DayDotsProps): ReactElement {
  const colors = useColors();
  const width = useCardWidth();
  const columnCount = Math.floor(width / pitch);
  const radius = pitch * 0.39;
  const points = Array.from({ length: dayCount }, (_, index): Point => [
    ((index % columnCount) + 0.5) * pitch,
    (Math.floor(index / columnCount) + 0.5) * pitch,
  ]);
  return (
    <Svg aria-hidden width={width} height={Math.ceil(dayCount / columnCount) * pitch}>
      <Path d={buildMarkerPath(points.slice(0, matchCount), radius)} fill={colors.primary} />
      <Path
        d={buildMarkerPath(points.slice(matchCount), radius - 0.5)}
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.2}
      />
    </Svg>
  );
}
