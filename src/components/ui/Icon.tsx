import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/designTokens';
import { useColors } from '../../hooks/useAppearance';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Icons are hidden from screen readers, so each needs an adjacent text or a labelled parent. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
