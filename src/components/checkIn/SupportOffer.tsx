import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { TextLink } from '../ui/TextLink';

/** The line that the lowest mood adds. It opens nothing by itself. */
export function SupportOffer(): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="-mb-2 border-t border-border pt-3">
      <AppText variant="caption">{translate('checkIn.support')}</AppText>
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
