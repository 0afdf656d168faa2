import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ReminderProblemNotice } from '../../components/settings/ReminderProblemNotice';
import { ReminderTimePicker } from '../../components/settings/ReminderTimePicker';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useAppearance } from '../../hooks/useAppearance';
import { useReminderStore, useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { getReminderText } from '../../stores/reminderStore';

export function ReminderScreen(): ReactElement {
  const { isLargeText } = useAppearance();
  const isEnabled = useSettingsStore(({ settings }) => settings.isReminderEnabled);
  const toggle = useAction(useReminderStore((state) => state.setEnabled));
  const { title, body } = getReminderText();

  return (
    <Screen>
      <RowGroup>
        <SwitchRow
          title={translate('reminder.switchTitle')}
          subtitle={translate('reminder.switchSubtitle')}
          isOn={isEnabled}
          onChange={toggle.runAction}
        />
      </RowGroup>
      <SaveErrorNotice error={toggle.error} />
      <ReminderProblemNotice onRequestPermission={() => toggle.runAction(true)} />
      {isEnabled && <ReminderTimePicker />}
      <SectionHeading
        title={translate('reminder.previewTitle')}
        subtitle={translate('reminder.previewHint')}
      />
      <View className="flex-row items-center gap-3 rounded-option bg-input p-3.5">
        {!isLargeText && <IconTile icon={Bell} />}
        <View className="flex-1">
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">{body}</AppText>
        </View>
      </View>
    </Screen>
  );
}
