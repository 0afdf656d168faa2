import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { TextLink } from '../../ui/TextLink';

/** Shows links to breathing and Crisis. It never navigates automatically. */
export function SupportOffer(): ReactElement {
  const navigation = useNavigation();
  useAnnouncement(translate('diary.checkIn.supportAnnouncement'));
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 border-t border-border">
      <AppText variant="caption">{translate('diary.checkIn.support')}</AppText>
      <TextLink
        label={translate('diary.breathe')}
        onPress={() => navigation.navigate('Breathing')}
      />
      <TextLink
        label={translate('diary.checkIn.crisisLine')}
        onPress={() => navigation.navigate('Crisis', {})}
      />
    </View>
  );
}
