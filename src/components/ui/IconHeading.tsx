import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TextVariant } from '../../constants/typography';
import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface IconHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  variant?: TextVariant;
}

export function IconHeading({
  icon,
  tone,
  title,
  variant = 'heading',
}: IconHeadingProps): ReactElement {
  const { isLargeText } = useAppearance();

  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <AppText role="heading" variant={variant} className="flex-1">
        {title}
      </AppText>
    </View>
  );
}
