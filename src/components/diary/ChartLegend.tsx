import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { SCALE_NAMES } from '../../domain/diary/checkIn';
import { getScaleLabel } from '../../i18n/formatScale';
import { buildLegendSeries, LEGEND_SIZE, SERIES_COLOR_TOKENS } from '../../domain/diary/moodChart';
import { AppText } from '../ui/AppText';
import { SeriesPaths } from './SeriesPaths';

export function ChartLegend(): ReactElement {
  return (
    <View aria-hidden className="shrink flex-row flex-wrap gap-x-3">
      {SCALE_NAMES.map((scale) => (
        <View key={scale} className="flex-row items-center gap-1.5">
          <Svg {...LEGEND_SIZE}>
            <SeriesPaths series={buildLegendSeries(scale)} strokeWidth={2} />
          </Svg>
          <AppText variant="label" color={SERIES_COLOR_TOKENS[scale]}>
            {getScaleLabel(scale)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
