import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { SwitchRow } from '../ui/SwitchRow';
import { useSetting } from './useSetting';

interface ComfortSwitchProps {
  name: `is${'Motion' | 'Sound' | 'Vibration' | 'BreathingVibration'}Enabled`;
}

export function ComfortSwitch({ name }: ComfortSwitchProps): ReactElement {
  const { value, save, saveError } = useSetting(name);
  return (
    <>
      <SwitchRow
        title={translate(`settings.comfort.${name}.title`)}
        subtitle={translate(`settings.comfort.${name}.subtitle`)}
        isOn={value}
        onChange={save}
      />
      {saveError && (
        <View className="px-3 pb-3">
          <SaveErrorNotice error={saveError} />
        </View>
      )}
    </>
  );
}
