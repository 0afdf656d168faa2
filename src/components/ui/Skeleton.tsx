import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';

/** Renders static placeholders while content loads. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={translate('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[74px] rounded-card bg-input" />
      ))}
    </View>
  );
}
