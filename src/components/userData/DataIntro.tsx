import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import type { Tone } from '../ui/tones';

interface DataIntroProps {
  icon: LucideIcon;
  tone?: Tone;
  heading: string;
  body: string;
}

export function DataIntro({ icon, tone, heading, body }: DataIntroProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <AppText role="heading" variant="scene" className="flex-1">
          {heading}
        </AppText>
      </View>
      <AppText>{body}</AppText>
    </View>
  );
}
