import type { ReactElement } from 'react';

import { useSettingsStore } from '../../hooks/useStores';
import type { Settings } from '../../schemas/settings';
import { StoredSwitchRow } from '../storage/StoredSwitchRow';

interface SettingSwitchProps {
  name: { [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never }[keyof Settings];
  title: string;
  subtitle?: string;
}

/** Renders a `RowGroup` switch that saves the setting `name` on each change. */
export function SettingSwitch({ name, title, subtitle }: SettingSwitchProps): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  return (
    <StoredSwitchRow
      title={title}
      subtitle={subtitle}
      isOn={settings[name]}
      onSave={(isOn) => updateSettings({ [name]: isOn })}
    />
  );
}
