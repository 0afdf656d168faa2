import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { TextLink } from '../../components/ui/TextLink';
import { ChangePhoneStep } from '../../components/userData/ChangePhoneStep';
import { DataIntro } from '../../components/userData/DataIntro';
import { translate } from '../../i18n/translate';

export function ChangePhoneScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <DataIntro
        icon={Smartphone}
        heading={translate('userData.changePhone.heading')}
        body={translate('userData.changePhone.body')}
      />
      <ChangePhoneStep step={1} name="export" phone="oldPhone">
        <TextLink
          label={translate('userData.export.title')}
          onPress={() => navigation.navigate('Export')}
        />
      </ChangePhoneStep>
      <ChangePhoneStep step={2} name="restore" phone="newPhone">
        <TextLink
          label={translate('userData.restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
      </ChangePhoneStep>
      <ChangePhoneStep step={3} name="deleteAll" phone="oldPhone">
        <TextLink
          label={translate('userData.deleteAll.title')}
          onPress={() => navigation.navigate('DeleteAll')}
        />
      </ChangePhoneStep>
      <ChangePhoneStep step={4} name="friends" phone="newPhone" />
    </Screen>
  );
}
