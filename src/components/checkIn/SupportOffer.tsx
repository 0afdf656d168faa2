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
  useAnnouncement(translate('checkIn.supportAnnouncement'));
  return (
    <View className="-mb-3 flex-row flex-wrap items-center gap-x-5 border-t border-border">
      <AppText variant="caption">{translate('checkIn.support')}</AppText>
      <TextLink
        label={translate('checkIn.breathe')}
        onPress={() => navigation.navigate('Breathing')}
      />
      <TextLink
        label={translate('checkIn.crisisLine')}
        onPress={() => navigation.navigate('Crisis', {})}
      />
    </View>
  );
}
