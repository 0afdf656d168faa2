import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface ChangePhoneStepProps extends PropsWithChildren {
  step: number;
  name: 'export' | 'restore' | 'deleteAll' | 'friends';
  phone: 'oldPhone' | 'newPhone';
}

/** One numbered step. `children` is the link to the screen that performs it. */
export function ChangePhoneStep({
  step,
  name,
  phone,
  children,
}: ChangePhoneStepProps): ReactElement {
  const { isLargeText } = useAppearance();
  const title = translate(`userData.changePhone.steps.${name}.title`);
  const numberedTitle = translate('userData.changePhone.step', { step, title });
  return (
    <Card variant="flush" className={`flex-row gap-3 px-4 pt-4 ${children ? 'pb-1' : 'pb-4'}`}>
      {!isLargeText && (
        <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-primary">
          <AppText variant="strong" color="onPrimary">
            {step}
          </AppText>
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant="strong" aria-label={numberedTitle}>
          {isLargeText ? numberedTitle : title}
        </AppText>
        <AppText variant="label" color={phone === 'oldPhone' ? 'accent' : 'primary'}>
          {translate(`userData.changePhone.${phone}`)}
        </AppText>
        <AppText variant="caption" className="mt-1">
          {translate(`userData.changePhone.steps.${name}.body`)}
        </AppText>
        {children}
      </View>
    </Card>
  );
}
