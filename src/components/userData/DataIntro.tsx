import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { IconHeading } from '../ui/IconHeading';
import type { Tone } from '../ui/tones';

interface DataIntroProps {
  icon: LucideIcon;
  tone?: Tone;
  heading: string;
  body: string;
}

export function DataIntro({ icon, tone, heading, body }: DataIntroProps): ReactElement {
  return (
    <View className="gap-2 pb-1">
      <IconHeading icon={icon} tone={tone} title={heading} variant="scene" />
      <AppText>{body}</AppText>
    </View>
  );
}
