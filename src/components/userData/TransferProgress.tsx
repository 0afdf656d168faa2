import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUserDataStore } from '../../hooks/useStores';

/** The progress of the export, file check or restore that is running. */
export function TransferProgress({ label }: { label: string }): ReactElement {
  const percent = useUserDataStore((state) => state.progressPercent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
