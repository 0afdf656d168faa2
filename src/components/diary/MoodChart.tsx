import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { countDaysBetween } from '../../domain/common/dates';
import { buildChartGeometry } from '../../domain/diary/moodChart';
import { formatTickDate, formatWeekday } from '../../i18n/formatDate';
import type { MoodHistory } from '../../domain/diary/moodHistory';
import { useColors } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { MoodFace } from '../checkIn/MoodFace';
import { AppText } from '../ui/AppText';
import { SeriesPaths } from './SeriesPaths';

const PLOT_HEIGHT = 140;
const FACE_SIZE = 20;
const TICK_LABEL_WIDTH = 48;
const TICK_MAX_TEXT_SCALE = 1.1;
/** A range of up to this many days names each weekday. */
const WEEKDAY_MAX_DAY_COUNT = 8;

export function MoodChart({ history }: { history: MoodHistory }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const hasWeekdays = countDaysBetween(history.firstDate, history.lastDate) < WEEKDAY_MAX_DAY_COUNT;
  const maxTickCount = hasWeekdays ? WEEKDAY_MAX_DAY_COUNT : width < 260 ? 4 : 6;
  const { gridLines, series, ticks, strokeWidth, pointUnit } = useMemo(
    () => buildChartGeometry(history, { width, height: PLOT_HEIGHT, maxTickCount }),
    [history, width, maxTickCount],
  );
  const entryCount = translate('diary.entryCount', { count: history.entries.length });

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={translate('diary.chartLabel', { entryCount })}
        className="flex-row gap-1.5"
      >
        <View style={{ width: FACE_SIZE }}>
          {gridLines.map(({ value, y }) => (
            <View key={value} className="absolute" style={{ top: y - FACE_SIZE / 2 }}>
              <MoodFace value={value} size={FACE_SIZE} />
            </View>
          ))}
        </View>
        <View
          className="flex-1"
          style={{ height: PLOT_HEIGHT + 20 }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <>
              <Svg width={width} height={PLOT_HEIGHT}>
                <Path
                  d={gridLines.map(({ y }) => `M0,${y}H${width}`).join('')}
                  stroke={colors.border}
                />
                {series.map((item) => (
                  <SeriesPaths key={item.scale} series={item} strokeWidth={strokeWidth} />
                ))}
              </Svg>
              {ticks.map(({ date, x }) => (
                <AppText
                  key={date}
                  variant="small"
                  color="textMuted"
                  maxScale={TICK_MAX_TEXT_SCALE}
                  className="absolute bottom-0 text-center"
                  style={{ left: x - TICK_LABEL_WIDTH / 2, width: TICK_LABEL_WIDTH }}
                >
                  {hasWeekdays ? formatWeekday(date).slice(0, 3) : formatTickDate(date, pointUnit)}
                </AppText>
              ))}
            </>
          )}
        </View>
      </View>
      <AppText variant="caption" color="textMuted">
        {translate(`diary.pointMeaning.${pointUnit}`)} {translate('diary.chartDirection')}
      </AppText>
    </View>
  );
}
