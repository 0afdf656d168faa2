import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';

/** Lists `details`, and renders nothing when there are none. */
export function DetailsCard({ details }: { details: readonly string[] }): ReactElement | null {
  if (details.length === 0) return null;
  return (
    <View className="gap-1 rounded-card bg-accentTint px-4 py-3">
      <AppText role="heading" variant="label" color="accent">
        {translate('conversations.parts.details')}
      </AppText>
      {details.map((text, index) => (
        <View key={index} className="flex-row gap-2">
          <AppText hasLongWords aria-hidden color="accent">
            •
          </AppText>
          <AppText hasLongWords selectable className="flex-1">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
