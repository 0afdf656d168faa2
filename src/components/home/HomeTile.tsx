import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { joinLabels } from '../ui/joinLabels';
import type { Tone } from '../ui/tones';

interface HomeTileProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function HomeTile({ icon, tone, title, subtitle, onPress }: HomeTileProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <TouchableCard
      label={joinLabels(title, subtitle)}
      onPress={onPress}
      className={`gap-1 p-3 ${isLargeText ? 'grow-0' : 'flex-1'}`}
    >
      <View className="flex-row items-center gap-2.5">
        <IconTile icon={icon} tone={tone} />
        <AppText variant="strong" className="shrink">
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted" className="px-0.5">
        {subtitle}
      </AppText>
    </TouchableCard>
  );
}
