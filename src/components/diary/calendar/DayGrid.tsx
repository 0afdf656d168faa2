import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listMonthDates, listMonthWeeks } from '../../../domain/diary/calendar';
import { useAppearance } from '../../../hooks/useAppearance';
import { useToday } from '../../../hooks/useToday';
import { formatDayAndMonth } from '../../../i18n/formatDate';
import { calendar } from '../../../i18n/ptBR/calendar';
import { translate } from '../../../i18n/translate';
import type { LocalDate } from '../../../schemas/datedRecord';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

export const DAY_MARK_SIZE = 26;

/**
 * Holds the picture above a day's number, and the text that it adds to the day's accessible name.
 */
export interface DayMark {
  picture: ReactElement;
  description: string;
}

interface DayGridProps {
  month: string;
  selectedDate: LocalDate | null;
  /**
   * When set, each selectable day reserves space for a mark. A future day is selectable only with
   * one.
   */
  findMark?(date: LocalDate): DayMark | undefined;
  onSelect(date: LocalDate): void;
}

/** The days of a month by weekday. With large text they wrap as a list, up to today. */
export function DayGrid({ month, selectedDate, findMark, onSelect }: DayGridProps): ReactElement {
  const today = useToday();
  const { isLargeText } = useAppearance();

  function renderDay(date: LocalDate): ReactElement | null {
    const mark = findMark?.(date);
    const isSelectable = date <= today || mark !== undefined;
    const isSelected = date === selectedDate;
    const restingColor = isSelectable ? 'text' : 'textMuted';
    const content = (
      <>
        {findMark && isSelectable && <View style={{ height: DAY_MARK_SIZE }}>{mark?.picture}</View>}
        <AppText
          variant={findMark ? 'small' : 'label'}
          color={isSelected || date === today ? 'primary' : restingColor}
          className={date === today ? 'underline' : 'no-underline'}
        >
          {Number(date.slice(8))}
        </AppText>
      </>
    );
    const cellClass = `items-center rounded-tile border-[1.5px] py-0.5 ${findMark ? 'justify-end' : 'justify-center'} ${isLargeText ? 'mb-2 w-1/4' : 'flex-1'} ${isSelected ? 'border-primary bg-primaryTint' : 'border-transparent bg-transparent'}`;

    if (!isSelectable) {
      return isLargeText ? null : (
        <View key={date} aria-hidden className={`min-h-7 ${cellClass}`}>
          {content}
        </View>
      );
    }
    return (
      <Touchable
        key={date}
        role="radio"
        label={[formatDayAndMonth(date), mark?.description].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        className={cellClass}
        style={{ minWidth: 0 }}
      >
        {content}
      </Touchable>
    );
  }

  if (isLargeText) {
    return (
      <View
        role="radiogroup"
        aria-label={translate('diary.calendar.days')}
        className="flex-row flex-wrap px-2"
      >
        {listMonthDates(month).map(renderDay)}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={translate('diary.calendar.days')} className="px-px">
      <View aria-hidden className="flex-row pb-0.5">
        {calendar.weekdays.map((weekday) => (
          <AppText key={weekday} variant="small" color="textMuted" className="flex-1 text-center">
            {weekday.slice(0, 3)}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(month).map((week, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {week.map((date, columnIndex) =>
            date ? (
              renderDay(date)
            ) : (
              <View key={columnIndex} className="flex-1 border-[1.5px] border-transparent" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
