import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { getMonth } from '../../../domain/common/dates';
import { addMonths } from '../../../domain/diary/calendar';
import { useAppearance } from '../../../hooks/useAppearance';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { formatMonthHeading } from '../../../i18n/formatDayHeading';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { joinLabels } from '../../ui/joinLabels';
import { Touchable } from '../../ui/Touchable';
import { PeriodHeader } from './PeriodHeader';

/** This is the earliest month that the YYYY-MM format can represent. */
const MIN_MONTH = '0000-01';

interface MonthHeaderProps {
  month: string;
  onChange(month: string): void;
  /** When set, the title is a button that calls it. */
  onOpenYear?(): void;
}

/** Navigates to the previous or next month, up to the current one. */
export function MonthHeader({ month, onChange, onOpenYear }: MonthHeaderProps): ReactElement {
  const { accessibility } = useServices();
  const { isLargeText } = useAppearance();
  const currentMonth = getMonth(useToday());
  const title = formatMonthHeading(month);
  const titleText = (
    <AppText variant="heading" className="shrink text-center">
      {title}
    </AppText>
  );

  function changeMonth(target: string): void {
    accessibility.announceMessage(formatMonthHeading(target));
    onChange(target);
  }

  return (
    <PeriodHeader
      previous={{
        label: translate('diary.calendar.previousMonth'),
        target: month > MIN_MONTH ? addMonths(month, -1) : undefined,
      }}
      next={{
        label: translate('diary.calendar.nextMonth'),
        target: month < currentMonth ? addMonths(month, 1) : undefined,
      }}
      onChange={changeMonth}
    >
      {onOpenYear ? (
        <Touchable
          label={joinLabels(title, translate('diary.calendar.openYear'))}
          onPress={onOpenYear}
          className={`max-w-full items-center justify-center gap-x-1 ${isLargeText ? 'flex-col' : 'flex-row'}`}
        >
          {titleText}
          <Icon icon={ChevronDown} color="primary" size={18} />
        </Touchable>
      ) : (
        titleText
      )}
    </PeriodHeader>
  );
}
