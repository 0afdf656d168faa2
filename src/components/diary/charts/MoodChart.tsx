import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { countDaysBetween } from '../../../domain/common/dates';
import { listScaleValues } from '../../../domain/diary/dayValues';
import { buildChartGeometry, SCALE_COLOR_TOKENS } from '../../../domain/diary/moodChart';
import type { MoodHistory } from '../../../domain/diary/moodHistory';
import { useColors } from '../../../hooks/useAppearance';
import { formatTickDate, formatWeekday } from '../../../i18n/formatDate';
import { getScaleLabel, getValueLabel } from '../../../i18n/formatScale';
import { translate } from '../../../i18n/translate';
import { SCALE_NAMES, type ScaleName } from '../../../schemas/moodEntry';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { CHART_LABEL_HEIGHT, ChartLabel } from './ChartLabel';
import { SeriesPaths } from './SeriesPaths';
import { useCardWidth } from './useCardWidth';

const PLOT_HEIGHT = 136;
const AXIS_WIDTH = 92;
const TICK_LABEL_WIDTH = 44;
/** A range of up to this many days labels its ticks with weekday names. */
const WEEKDAY_MAX_DAY_COUNT = 8;
const WEEKDAY_LABEL_WIDTH = 27;

interface MoodPlotsProps {
  history: MoodHistory;
  /** Adds the sentence that explains the points. */
  hasCaption?: boolean;
}

export function MoodChart({ history }: { history: MoodHistory }): ReactElement {
  return (
    <Card>
      <MoodPlots hasCaption history={history} />
    </Card>
  );
}

/** Renders one plot for mood and one for energy, over the same dates. Render it inside a `Card`. */
export function MoodPlots({ history, hasCaption = false }: MoodPlotsProps): ReactElement {
  const colors = useColors();
  const width = useCardWidth() - AXIS_WIDTH;
  const hasWeekdays = countDaysBetween(history.firstDate, history.lastDate) < WEEKDAY_MAX_DAY_COUNT;
  const maxTickCount = Math.floor(width / (hasWeekdays ? WEEKDAY_LABEL_WIDTH : TICK_LABEL_WIDTH));
  const { gridLines, series, ticks, strokeWidth, pointUnit } = useMemo(
    () => buildChartGeometry(history, { width, height: PLOT_HEIGHT, maxTickCount }),
    [history, width, maxTickCount],
  );
  const hasUnknown = history.entries.some(({ mood, energy }) => mood === null || energy === null);

  function renderPlot(scale: ScaleName): ReactElement {
    const count = listScaleValues(history.entries, scale).length;
    if (count === 0)
      return <AppText color="textMuted">{translate('diary.chart.noValues')}</AppText>;
    return (
      <View
        accessible
        role="img"
        aria-label={translate('diary.chart.label', {
          scale: getScaleLabel(scale).toLowerCase(),
          entryCount: translate('diary.entryCount', { count }),
        })}
        style={{ height: PLOT_HEIGHT + CHART_LABEL_HEIGHT }}
      >
        <View className="self-end">
          <Svg width={width} height={PLOT_HEIGHT}>
            <Path
              d={gridLines.map(({ y }) => `M0,${y}H${width}`).join('')}
              stroke={colors.border}
            />
            <SeriesPaths
              series={series[scale]}
              color={colors[SCALE_COLOR_TOKENS[scale]]}
              strokeWidth={strokeWidth}
            />
          </Svg>
        </View>
        {gridLines.map(({ value, y }) => (
          <ChartLabel
            key={value}
            text={getValueLabel(scale, value)}
            style={{ top: y - CHART_LABEL_HEIGHT / 2 }}
          />
        ))}
        {ticks.map(({ date, x }) => (
          <ChartLabel
            key={date}
            text={hasWeekdays ? formatWeekday(date).slice(0, 3) : formatTickDate(date, pointUnit)}
            style={{
              bottom: 0,
              left: AXIS_WIDTH + x - TICK_LABEL_WIDTH / 2,
              width: TICK_LABEL_WIDTH,
              textAlign: 'center',
            }}
          />
        ))}
      </View>
    );
  }

  return (
    <View className="gap-4">
      {SCALE_NAMES.map((scale) => (
        <View key={scale} className="gap-1">
          <AppText role="heading" variant="heading" color={SCALE_COLOR_TOKENS[scale]}>
            {getScaleLabel(scale)}
          </AppText>
          {renderPlot(scale)}
        </View>
      ))}
      {hasCaption && (
        <AppText variant="caption" color="textMuted">
          {translate(`diary.chart.pointMeaning.${pointUnit}`)}
          {hasUnknown && ` ${translate('diary.chart.unknownMeaning')}`}
        </AppText>
      )}
    </View>
  );
}
