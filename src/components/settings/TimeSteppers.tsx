import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ClockTime } from '../../domain/common/localTime';
import { stepClockTime } from '../../domain/settings/settingSteps';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Stepper } from './Stepper';

const UNITS = ['hour', 'minute'] as const;

interface TimeSteppersProps {
  time: ClockTime;
  onChange(time: ClockTime): void;
}

/** One stepper for the hour and one for the minute. The caller announces the new time. */
export function TimeSteppers({ time, onChange }: TimeSteppersProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <>
      {UNITS.map((unit) => (
        <View key={unit} className={isLargeText ? 'flex-col gap-1' : 'flex-row items-center'}>
          <AppText variant="strong" className={isLargeText ? 'w-full' : 'w-1/3'}>
            {translate(`reminder.${unit}.label`)}
          </AppText>
          <Stepper
            valueText={String(time[unit]).padStart(2, '0')}
            decreaseLabel={translate(`reminder.${unit}.decrease`)}
            increaseLabel={translate(`reminder.${unit}.increase`)}
            onStep={(direction) => onChange(stepClockTime(time, unit, direction))}
          />
        </View>
      ))}
    </>
  );
}
