import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';

/** Shows the current palette, text size and line spacing beside their controls. */
export function ComfortSample(): ReactElement {
  return (
    <View className="rounded-option bg-primaryTint px-4 py-3">
      <AppText variant="label" color="primary">
        {translate('settings.comfort.sample.title')}
      </AppText>
      <AppText>{translate('settings.comfort.sample.text')}</AppText>
    </View>
  );
}
