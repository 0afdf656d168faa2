import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { ScenicBanner } from '../scenery/ScenicBanner';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface ListBannerProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

/** The scenic heading of a list across themes. Its route has a scenic header. */
export function ListBanner({ icon, title, description }: ListBannerProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <ScenicBanner hasTrees={false}>
      <View className="w-full gap-1.5 pb-12 pt-1">
        <View className="flex-row items-center gap-3">
          {!isLargeText && (
            <View className="h-12 w-12 items-center justify-center rounded-tile bg-surface">
              <Icon icon={icon} color="accent" size={24} />
            </View>
          )}
          <AppText role="heading" variant="title" className="flex-1">
            {title}
          </AppText>
        </View>
        <AppText>{description}</AppText>
      </View>
    </ScenicBanner>
  );
}
