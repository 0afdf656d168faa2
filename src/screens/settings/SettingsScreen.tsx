import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { CompanionPortrait } from '../../components/companion/artwork/CompanionPortrait';
import { PersonPicture } from '../../components/favoritePerson/PersonPicture';
import { Screen } from '../../components/layout/Screen';
import { LockSettingsRow } from '../../components/lock/LockSettingsRow';
import { LinkRow } from '../../components/settings/LinkRow';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { ExportRow } from '../../components/userData/ExportRow';
import { useFavoritePerson } from '../../hooks/useFavoritePerson';
import { useCompanionStore, useReminderStore, useSettingsStore } from '../../hooks/useStores';
import { formatReminderSummary } from '../../i18n/formatReminder';
import { translate } from '../../i18n/translate';

const PICTURE_SIZE = 48;

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { nickname, isReminderEnabled, reminderTime } = useSettingsStore((state) => state.settings);
  const companion = useCompanionStore((state) => state.companion);
  const reminderProblem = useReminderStore((state) => state.problem);
  const { person, photoUri, loadStatus } = useFavoritePerson();
  const unsetPersonText = loadStatus === 'ready' ? translate('settings.unset') : undefined;
  const enabledReminderText = reminderProblem
    ? translate('reminder.summaryUndelivered')
    : formatReminderSummary(reminderTime);

  return (
    <Screen>
      <ReadProblemNotice />
      <RowGroup>
        <ListRow
          variant="grouped"
          leading={<PersonPicture name={nickname} photoUri={null} size={PICTURE_SIZE} />}
          title={translate('settings.nickname.title')}
          subtitle={nickname || translate('settings.nickname.unset')}
          onPress={() => navigation.navigate('Nickname')}
        />
        <ListRow
          variant="grouped"
          leading={<CompanionPortrait appearance={companion} size={PICTURE_SIZE} />}
          title={translate('companionEditor.title')}
          subtitle={companion.name}
          onPress={() => navigation.navigate('CompanionEditor')}
        />
      </RowGroup>
      <SectionHeading title={translate('settings.sections.sos')} />
      <RowGroup>
        <ListRow
          variant="grouped"
          leading={<PersonPicture name={person?.name} photoUri={photoUri} size={PICTURE_SIZE} />}
          title={translate('favoritePerson.title')}
          subtitle={person?.name ?? unsetPersonText}
          onPress={() => navigation.navigate('FavoritePersonEditor')}
        />
        <LinkRow routeName="SafetyPlanEditor" />
        <LinkRow routeName="Cards" tone="accent" />
        <LinkRow routeName="AboutMe" tone="accent" />
      </RowGroup>
      <SectionHeading title={translate('settings.sections.preferences')} />
      <RowGroup>
        <LinkRow routeName="Comfort" />
        <ListRow
          variant="grouped"
          icon={Bell}
          title={translate('reminder.switchTitle')}
          subtitle={isReminderEnabled ? enabledReminderText : translate('common.switchOff')}
          onPress={() => navigation.navigate('Reminder')}
        />
        <SettingSwitch
          name="pushEnabled"
          title={translate('friends.notices.title')}
          subtitle={translate('friends.notices.subtitle')}
        />
      </RowGroup>
      <SectionHeading title={translate('settings.sections.data')} />
      <RowGroup>
        <LockSettingsRow />
        <LinkRow routeName="About" />
        <ExportRow />
        <LinkRow routeName="Restore" />
        <LinkRow routeName="ChangePhone" />
        <LinkRow routeName="DeleteAll" tone="crisis" />
      </RowGroup>
    </Screen>
  );
}
