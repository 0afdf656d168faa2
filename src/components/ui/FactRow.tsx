import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Tone } from './tones';

interface FactRowProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

export function FactRow({ icon, text, tone = 'primary' }: FactRowProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <View className="flex-row gap-3">
      {!isLargeText && <Icon icon={icon} color={tone} size={20} />}
      <AppText variant="caption" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
