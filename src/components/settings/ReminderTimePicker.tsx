import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { formatReminderSummary } from '../../i18n/formatReminder';
import { translate } from '../../i18n/translate';
import type { ReminderTime } from '../../schemas/settings';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TimeSteppers } from './TimeSteppers';

const PRESETS = [
  { name: 'morning', hour: 9 },
  { name: 'afternoon', hour: 14 },
  { name: 'evening', hour: 19 },
] as const;

/** Inline, because the system's time dialog would cover the crisis button. */
export function ReminderTimePicker(): ReactElement {
  const { value: time, saveValue, saveError } = useSetting('reminderTime');

  function saveTime(nextTime: ReminderTime): void {
    void saveValue(nextTime, formatReminderSummary(nextTime));
  }

  return (
    <>
      <SectionHeading title={formatReminderSummary(time)} />
      <Card className="gap-3">
        <SegmentedControl<number>
          label={translate('reminder.presetsLabel')}
          choices={PRESETS.map(({ name, hour }) => ({
            value: hour,
            label: translate(`reminder.presets.${name}`),
          }))}
          value={time.minute === 0 ? time.hour : null}
          onChange={(hour) => saveTime({ hour, minute: 0 })}
        />
        <TimeSteppers time={time} onChange={saveTime} />
        <SaveErrorNotice error={saveError} />
        <AppText variant="caption" color="textMuted">
          {translate('reminder.timeHint')}
        </AppText>
      </Card>
    </>
  );
}
