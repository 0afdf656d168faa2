import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import type { Settings } from '../../schemas/settings';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { SwitchRow } from '../ui/SwitchRow';

interface SettingSwitchProps {
  name: { [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never }[keyof Settings];
  title: string;
  subtitle?: string;
}

/** A row of a `RowGroup` that stores the setting `name` at once. */
export function SettingSwitch({ name, title, subtitle }: SettingSwitchProps): ReactElement {
  const { value, saveValue, saveError } = useSetting(name);

  return (
    <>
      <SwitchRow title={title} subtitle={subtitle} isOn={value} onChange={saveValue} />
      {saveError && (
        <View className="px-3 pb-3">
          <SaveErrorNotice error={saveError} />
        </View>
      )}
    </>
  );
}
