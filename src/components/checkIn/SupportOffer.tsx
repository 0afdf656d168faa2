import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { TextLink } from '../ui/TextLink';

/** The line that the lowest mood adds. It opens nothing by itself. */
export function SupportOffer(): ReactElement {
  const navigation = useNavigation();
  const message = translate('checkIn.support');
  useAnnouncement(message);
  return (
    <View className="-mb-3 border-t border-border pt-3">
      <AppText variant="caption">{message}</AppText>
      <View className="flex-row flex-wrap gap-x-6">
        <TextLink
          label={translate('checkIn.breathe')}
          onPress={() => navigation.navigate('Breathing')}
        />
        <TextLink
          label={translate('checkIn.crisisLine')}
          onPress={() => navigation.navigate('Crisis', {})}
        />
      </View>
    </View>
  );
}
