import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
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
  /** Has less padding and a smaller icon, for rows that must be in view together. */
  isCompact?: boolean;
  /** With it the row shows or hides the content below it, instead of opening a screen. */
  isExpanded?: boolean;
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
  isCompact = false,
  isExpanded,
  onPress,
}: ListRowProps): ReactElement {
  const { isLargeText } = useAppearance();
  const toggleIcon = isExpanded ? ChevronUp : ChevronDown;
  const Container = variant === 'card' ? TouchableCard : Touchable;
  return (
    <Container
      label={joinLabels(title, subtitle, badge)}
      onPress={onPress}
      aria-expanded={isExpanded}
      className={`flex-row items-center ${isCompact ? 'gap-2.5 px-3 py-2' : 'gap-3 px-3.5 py-3'}`}
    >
      {!isLargeText &&
        (leading ?? (icon && <IconTile icon={icon} tone={tone} isCompact={isCompact} />))}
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
      {!badge && !isLargeText && (
        <Icon
          icon={isExpanded === undefined ? ChevronRight : toggleIcon}
          color="textMuted"
          size={20}
        />
      )}
    </Container>
  );
}
