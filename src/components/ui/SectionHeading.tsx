import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function SectionHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  return (
    <View className="mt-2 gap-0.5">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
