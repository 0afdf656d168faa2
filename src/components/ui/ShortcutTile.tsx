import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ShortcutTileProps {
  icon: LucideIcon;
  /** A line break in it splits a long label, so that all the tiles fit in one row. */
  label: string;
  onPress(): void;
}

/** A compact link to a screen, with its icon above its label. It goes inside `ShortcutRow`. */
export function ShortcutTile({ icon, label, onPress }: ShortcutTileProps): ReactElement {
  const { isLargeText } = useAppearance();
  const singleLineLabel = label.replace(/\n/g, ' ');
  const layoutClass = isLargeText ? 'flex-row gap-2 px-3' : 'gap-1 px-1.5';
  return (
    <Touchable
      label={singleLineLabel}
      onPress={onPress}
      className={`max-w-full grow items-center rounded-button border border-border bg-surface py-2.5 ${layoutClass}`}
    >
      <Icon icon={icon} color="primary" size={20} />
      <AppText variant="small" className={isLargeText ? 'shrink' : 'text-center'}>
        {isLargeText ? singleLineLabel : label}
      </AppText>
    </Touchable>
  );
}

/** Distributes its tiles over one row, and wraps those that do not fit. */
export function ShortcutRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
}
