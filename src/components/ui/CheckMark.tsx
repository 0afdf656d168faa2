import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/**
 * Marks the top right corner of a selected `RadioTile`, so that selection does not rely on colour.
 */
export function CheckMark(): ReactElement {
  return (
    <View className="absolute right-1.5 top-1.5 rounded-full bg-primary p-[3px]">
      <Icon icon={Check} color="onPrimary" size={12} />
    </View>
  );
}
