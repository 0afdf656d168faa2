import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';

export function ListHeading({
  title,
  description,
}: {
  title: string;
  description?: string;
}): ReactElement {
  return (
    <View className="gap-1">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {description && <AppText color="textMuted">{description}</AppText>}
    </View>
  );
}
