import type { ReactElement } from 'react';
import { View } from 'react-native';

import { stepReminderTime } from '../../domain/settings/settingSteps';
import { useAppearance } from '../../hooks/useAppearance';
import { useSetting } from '../../hooks/useSetting';
import { formatReminderSummary } from '../../i18n/formatReminder';
import { translate } from '../../i18n/translate';
import type { ReminderTime } from '../../schemas/settings';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stepper } from './Stepper';

const PRESETS = [
  { name: 'morning', hour: 9 },
  { name: 'afternoon', hour: 14 },
  { name: 'evening', hour: 19 },
] as const;

const UNITS = ['hour', 'minute'] as const;

/** Inline, because the system's time dialog would cover the crisis button. */
export function ReminderTimePicker(): ReactElement {
  const { value: time, saveValue, saveError } = useSetting('reminderTime');
  const { isLargeText } = useAppearance();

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
        {UNITS.map((unit) => (
          <View key={unit} className={isLargeText ? 'flex-col gap-1' : 'flex-row items-center'}>
            <AppText variant="strong" className={isLargeText ? 'w-full' : 'w-1/3'}>
              {translate(`reminder.${unit}.label`)}
            </AppText>
            <Stepper
              valueText={String(time[unit]).padStart(2, '0')}
              decreaseLabel={translate(`reminder.${unit}.decrease`)}
              increaseLabel={translate(`reminder.${unit}.increase`)}
              onStep={(direction) => saveTime(stepReminderTime(time, unit, direction))}
            />
          </View>
        ))}
        <SaveErrorNotice error={saveError} />
        <AppText variant="caption" color="textMuted">
          {translate('reminder.timeHint')}
        </AppText>
      </Card>
    </>
  );
}
