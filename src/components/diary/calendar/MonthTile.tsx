import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { groupBy } from '../../../domain/common/groupBy';
import { listMonthWeeks } from '../../../domain/diary/calendar';
import { buildMarkerPath, type Point } from '../../../domain/diary/chartPaths';
import { getDayAnswer, groupByDate } from '../../../domain/diary/dayValues';
import { useAppearance, useColors } from '../../../hooks/useAppearance';
import { formatMonthHeading, formatMonthName } from '../../../i18n/formatDayHeading';
import { translate } from '../../../i18n/translate';
import type { MoodEntry, ScaleName } from '../../../schemas/moodEntry';
import { AppText } from '../../ui/AppText';
import { joinLabels } from '../../ui/joinLabels';
import { Touchable } from '../../ui/Touchable';
import { DAY_DOT_COLORS } from './dayDotPalette';

const DOT_PITCH = 11;
const DOT_RADIUS = 4.8;

interface MonthTileProps {
  month: string;
  entries: readonly MoodEntry[];
  scale: ScaleName;
  isDisabled: boolean;
  onPress(): void;
}

/** One month of the year view, with a dot for each day that has an entry. */
export function MonthTile({
  month,
  entries,
  scale,
  isDisabled,
  onPress,
}: MonthTileProps): ReactElement {
  const colors = useColors();
  const { isLargeText } = useAppearance();
  const entryCount = translate('diary.entryCount', { count: entries.length });
  const entriesByDate = groupByDate(entries);
  const dots = listMonthWeeks(month).flatMap((week, row) =>
    week.flatMap((date, column) => {
      const dayEntries = date && entriesByDate.get(date);
      if (!dayEntries) return [];
      const point: Point = [(column + 0.5) * DOT_PITCH, (row + 0.5) * DOT_PITCH];
      return [{ point, value: getDayAnswer(dayEntries, scale) ?? null }];
    }),
  );

  return (
    <Touchable
      label={joinLabels(formatMonthHeading(month), entryCount)}
      disabled={isDisabled}
      onPress={onPress}
      className={`items-center gap-1 py-2 ${isLargeText ? 'w-full' : 'w-1/3'}`}
    >
      <AppText variant={isLargeText ? 'strong' : 'small'} color={isDisabled ? 'textMuted' : 'text'}>
        {formatMonthName(month)}
      </AppText>
      {isLargeText ? (
        <AppText variant="caption" color="textMuted">
          {entryCount}
        </AppText>
      ) : (
        <Svg aria-hidden width={7 * DOT_PITCH} height={6 * DOT_PITCH}>
          {Array.from(
            groupBy(dots, ({ value }) => value),
            ([value, valueDots]) => (
              <Path
                key={value}
                d={buildMarkerPath(
                  valueDots.map(({ point }) => point),
                  value ? DOT_RADIUS : DOT_RADIUS - 1,
                )}
                fill={value ? DAY_DOT_COLORS[scale][value] : 'none'}
                stroke={value ? 'none' : colors.outline}
              />
            ),
          )}
        </Svg>
      )}
    </Touchable>
  );
}
