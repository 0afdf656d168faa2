import type { ReactElement } from 'react';
import { View } from 'react-native';

import { stepTextScale, type StepDirection } from '../../domain/settings/settingSteps';
import { useSetting } from '../../hooks/useSetting';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Stepper } from './Stepper';

function formatScale(textScale: number): string {
  return `${Math.round(textScale * 100)}%`;
}

/** It is anchored to the bottom of the screen, so its buttons stay in position as the text grows. */
export function TextScaleBar(): ReactElement {
  const { value, saveValue, saveError } = useSetting('textScale');

  function saveStep(direction: StepDirection): void {
    const nextScale = stepTextScale(value, direction);
    void saveValue(nextScale, formatScale(nextScale));
  }

  return (
    <View className="border-t border-border">
      <View className="w-full max-w-column gap-2 self-center px-5 py-3">
        <SaveErrorNotice error={saveError} />
        <AppText role="heading" variant="label" className="text-center">
          {translate('settings.comfort.textScale')}
        </AppText>
        <Stepper
          valueText={formatScale(value)}
          decreaseLabel={translate('settings.comfort.smallerText')}
          increaseLabel={translate('settings.comfort.largerText')}
          canStep={(direction) => stepTextScale(value, direction) !== value}
          onStep={saveStep}
        />
      </View>
    </View>
  );
}
