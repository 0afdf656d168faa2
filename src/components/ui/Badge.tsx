import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { TINT_CLASSES, type Tone } from './tones';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className={`max-w-full rounded-tile px-2.5 py-1 ${TINT_CLASSES[tone]}`}>
      <AppText variant="small" color={tone}>
        {label}
      </AppText>
    </View>
  );
}
