import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScenicBanner } from '../scenery/ScenicBanner';
import { Icon } from '../ui/Icon';

/** Renders the landscape and `icon` above a list. Its route must set `isScenic`. */
export function ListBanner({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <ScenicBanner>
      <View className="mb-7 mt-3 h-20 w-20 items-center justify-center rounded-full bg-surface">
        <Icon icon={icon} color="accent" size={36} />
      </View>
    </ScenicBanner>
  );
}
