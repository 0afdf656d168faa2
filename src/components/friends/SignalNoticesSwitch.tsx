import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { SwitchRow } from '../ui/SwitchRow';

/** Writes only the setting. `useFriendsSync` passes it on to push and to the server. */
export function SignalNoticesSwitch(): ReactElement {
  const pushEnabled = useSettingsStore(({ settings }) => settings.pushEnabled);
  const save = useAction(useSettingsStore((state) => state.update));
  return (
    <>
      <SwitchRow
        title={translate('friends.notices.title')}
        subtitle={translate('friends.notices.subtitle')}
        isOn={pushEnabled}
        onChange={(isOn) => save.run({ pushEnabled: isOn })}
      />
      {save.error && (
        <View className="px-4 pb-4">
          <SaveErrorNotice error={save.error} />
        </View>
      )}
    </>
  );
}
