import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { addDays, getMonth } from '../../../domain/common/dates';
import {
  createTimestamp,
  findRecordTime,
  joinLocalTime,
  splitLocalTime,
  type Timestamp,
} from '../../../domain/common/localTime';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { formatTimestamp } from '../../../i18n/formatDayHeading';
import { translate } from '../../../i18n/translate';
import type { LocalDate, LocalTime } from '../../../schemas/datedRecord';
import { TimeSteppers } from '../../settings/TimeSteppers';
import { Card } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { DayGrid } from '../calendar/DayGrid';
import { MonthHeader } from '../calendar/MonthHeader';
import { WideColumn } from '../calendar/WideColumn';

/** The picker starts at this time for a record that has no `time`. */
const DEFAULT_TIME = '12:00';

interface TimestampPickerProps {
  timestamp: Timestamp;
  onChange(timestamp: Timestamp): void;
}

/** Chooses a day, up to today, and a time. It is inline, so the crisis button stays visible. */
export function TimestampPicker({ timestamp, onChange }: TimestampPickerProps): ReactElement {
  const { accessibility } = useServices();
  const today = useToday();
  const { date } = timestamp;
  const time = findRecordTime(timestamp) ?? DEFAULT_TIME;
  const [month, setMonth] = useState(getMonth(date < today ? date : today));
  const shortcuts = [
    { label: translate('diary.today'), shortcutDate: today },
    { label: translate('diary.yesterday'), shortcutDate: addDays(today, -1) },
  ];

  function changeTimestamp(nextDate: LocalDate, nextTime: LocalTime): void {
    const nextTimestamp = createTimestamp(nextDate, nextTime);
    accessibility.announceMessage(formatTimestamp(nextTimestamp, today));
    if (nextDate !== date) setMonth(getMonth(nextDate));
    onChange(nextTimestamp);
  }

  return (
    <>
      <ScrollTarget>
        <ChipGroup role="radiogroup" label={translate('diary.checkIn.day')}>
          {shortcuts.map(({ label, shortcutDate }) => (
            <Chip
              key={label}
              selectionRole="radio"
              label={label}
              isSelected={shortcutDate === date}
              onPress={() => changeTimestamp(shortcutDate, time)}
            />
          ))}
        </ChipGroup>
      </ScrollTarget>
      <WideColumn>
        <Card variant="flush">
          <MonthHeader month={month} onChange={setMonth} />
          <DayGrid
            month={month}
            selectedDate={date}
            onSelect={(day) => changeTimestamp(day, time)}
          />
          <View className="mt-2 gap-2 border-t border-border p-4">
            <TimeSteppers
              time={splitLocalTime(time)}
              onChange={(clockTime) => changeTimestamp(date, joinLocalTime(clockTime))}
            />
          </View>
        </Card>
      </WideColumn>
    </>
  );
}
