import type { ReactElement } from 'react';

import type { Period } from '../../domain/diary/moodHistory';
import { translate } from '../../i18n/translate';
import { SegmentedControl } from '../ui/SegmentedControl';

interface PeriodPickerProps {
  periods: readonly Period[];
  value: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ periods, value, onChange }: PeriodPickerProps): ReactElement {
  return (
    <SegmentedControl
      label={translate('diary.period')}
      choices={periods.map((period) => ({
        value: period,
        label: translate(`diary.periods.${period}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
