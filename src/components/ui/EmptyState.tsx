import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** Explains why a list or screen is empty. `children` are its action buttons. */
export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <View className="items-center gap-2 py-4">
        <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-primaryTint">
          <Icon icon={icon} color="primary" size={32} />
        </View>
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {body}
        </AppText>
      </View>
      {children && <View className="gap-2">{children}</View>}
    </Card>
  );
}
