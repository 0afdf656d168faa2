import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { joinLabels } from '../ui/joinLabels';

interface OptionTileProps {
  title: string;
  subtitle: string;
  /** Centred in the top of the tile, which it may fill. */
  picture: ReactNode;
  onPress(): void;
}

export function OptionTile({ title, subtitle, picture, onPress }: OptionTileProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <TouchableCard
      label={joinLabels(title, subtitle)}
      onPress={onPress}
      className={`overflow-hidden ${isLargeText ? 'grow-0' : 'flex-1'}`}
    >
      <View
        aria-hidden
        className="w-full items-center justify-center bg-input"
        style={{ aspectRatio: isLargeText ? 1.6 : 1.42 }}
      >
        {picture}
      </View>
      <View className="px-3.5 py-3">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
    </TouchableCard>
  );
}
