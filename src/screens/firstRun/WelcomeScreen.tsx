import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FirstRunStep } from '../../components/firstRun/FirstRunStep';
import { Button } from '../../components/ui/Button';
import { FactRow } from '../../components/ui/FactRow';
import { Notice } from '../../components/ui/Notice';
import { TextLink } from '../../components/ui/TextLink';
import { DeletionNotice } from '../../components/userData/DeletionNotice';
import { translate } from '../../i18n/translate';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <FirstRunStep
      step={1}
      title={translate('firstRun.welcome.title')}
      body={translate('firstRun.welcome.body')}
      footer={
        <>
          <Button
            label={translate('firstRun.welcome.start')}
            onPress={() => navigation.navigate('FirstRunNickname')}
          />
          <TextLink
            icon={Smartphone}
            label={translate('firstRun.welcome.restore')}
            onPress={() => navigation.navigate('Restore')}
            className="mx-auto -mb-2"
          />
        </>
      }
    >
      <DeletionNotice />
      <Notice isStatic message={translate('firstRun.welcome.notice')} />
      <View className="gap-2 px-4">
        <FactRow icon={LifeBuoy} tone="crisis" text={translate('firstRun.welcome.crisisButton')} />
        <FactRow icon={Wind} text={translate('firstRun.welcome.sos')} />
      </View>
    </FirstRunStep>
  );
}
