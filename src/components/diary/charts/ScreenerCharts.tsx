import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { getBandLabel } from '../../../content/screenerContent';
import { sortNewestFirst } from '../../../domain/diary/moodHistory';
import { buildScreenerChart } from '../../../domain/diary/screenerChart';
import { findFlagReason } from '../../../domain/screeners/screeners';
import { useColors } from '../../../hooks/useAppearance';
import { formatNumericDate } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import { type Screener, SCREENER_TYPES, type ScreenerType } from '../../../schemas/screener';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SeriesPaths } from './SeriesPaths';
import { useCardWidth } from './useCardWidth';

const PLOT_HEIGHTS: Record<ScreenerType, number> = { PHQ9: 196, GAD7: 132 };
const AXIS_WIDTH = 112;

/** `results` are of `type`, oldest first. */
function ScreenerChart({
  type,
  results,
}: {
  type: ScreenerType;
  results: Screener[];
}): ReactElement {
  const colors = useColors();
  const cardWidth = useCardWidth();
  const size = { width: cardWidth - AXIS_WIDTH, height: PLOT_HEIGHTS[type] };
  const geometry = buildScreenerChart(type, results, size);
  const name = translate(`screeners.name.${type}`);
  const [firstDate = '', lastDate] = new Set(
    [results[0], results.at(-1)].map((result) => result && formatNumericDate(result.date)),
  );
  const totals = results.map(({ total }) => total).join(', ');

  return (
    <Card className="gap-2">
      <View>
        <AppText role="heading" variant="heading">
          {translate('diary.chart.screenerTitle', { name })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {lastDate ? translate('diary.dateRange', { firstDate, lastDate }) : firstDate}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={translate('diary.chart.screenerLabel', { name, totals })}
      >
        <Svg width={cardWidth} height={size.height}>
          {geometry.bands.map(({ band, top, height }) => (
            <Rect
              key={band}
              y={top + 1}
              width={cardWidth}
              height={height - 2}
              rx={6}
              fill={colors.input}
            />
          ))}
          <G transform={`translate(${AXIS_WIDTH} 0)`}>
            <SeriesPaths series={geometry} color={colors.primary} strokeWidth={2} />
          </G>
        </Svg>
        {geometry.bands.map(({ band, min, max, top, height }) => (
          <View
            key={band}
            className="absolute left-1.5 justify-center"
            style={{ top, height, width: AXIS_WIDTH + 4 }}
          >
            <AppText variant="small" color="textMuted" maxScale={1}>
              {`${getBandLabel(type, band)} ${min}–${max}`}
            </AppText>
          </View>
        ))}
      </View>
      {results.some((result) => findFlagReason(result) !== null) && (
        <AppText variant="caption">{translate('diary.chart.screenerFlag')}</AppText>
      )}
    </Card>
  );
}

/** One chart for each questionnaire that has at least `minCount` of `results`. */
export function ScreenerCharts({
  results,
  minCount = 1,
}: {
  results: readonly Screener[];
  minCount?: number;
}): ReactElement {
  const oldestFirst = sortNewestFirst(results).reverse();
  return (
    <>
      {SCREENER_TYPES.map((type) => {
        const typeResults = oldestFirst.filter((result) => result.type === type);
        return (
          typeResults.length >= minCount && (
            <ScreenerChart key={type} type={type} results={typeResults} />
          )
        );
      })}
    </>
  );
}
