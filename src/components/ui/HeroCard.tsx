import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import { HeroGradient } from './HeroGradient';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { Touchable } from './Touchable';

interface HeroCardProps {
  eyebrow?: string;
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  onPress(): void;
}

export function HeroCard({ eyebrow, title, subtitle, icon, onPress }: HeroCardProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <Touchable
      label={joinLabels(eyebrow, title, subtitle)}
      onPress={onPress}
      className="flex-row items-center gap-3 overflow-hidden rounded-card px-4 py-3.5"
    >
      <HeroGradient />
      <View className="flex-1 gap-0.5">
        {eyebrow && (
          <AppText variant="label" color="onFill">
            {eyebrow}
          </AppText>
        )}
        <AppText variant="strong" color="onFill">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="onFill">
            {subtitle}
          </AppText>
        )}
      </View>
      {!isLargeText && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-fillOverlay">
          <Icon icon={icon} color="onFill" size={20} />
        </View>
      )}
    </Touchable>
  );
}
