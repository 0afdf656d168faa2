import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { joinLabels } from './joinLabels';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the icon tile, for an avatar. */
  leading?: ReactElement;
  tone?: Tone;
  badge?: string;
  /** `grouped` has no card of its own, for use inside `RowGroup`. */
  variant?: 'card' | 'grouped';
  onPress(): void;
}

/** A row that opens a screen. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  tone,
  badge,
  variant = 'card',
  onPress,
}: ListRowProps): ReactElement {
  const { isLargeText } = useAppearance();
  const Container = variant === 'card' ? TouchableCard : Touchable;
  return (
    <Container
      label={joinLabels(title, subtitle, badge)}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      {!isLargeText && (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <View className="flex-1 items-start">
        <AppText variant="strong">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {badge && isLargeText && <Badge label={badge} />}
      </View>
      {badge && !isLargeText && <Badge label={badge} />}
      {!badge && !isLargeText && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </Container>
  );
}
