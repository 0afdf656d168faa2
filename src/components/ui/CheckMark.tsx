import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/** Marks the top right corner of the selected `RadioTile`, so that colour is not the only sign. */
export function CheckMark(): ReactElement {
  return (
    <View className="absolute right-1.5 top-1.5 rounded-full bg-primary p-[3px]">
      <Icon icon={Check} color="onPrimary" size={12} />
    </View>
  );
}
