import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { joinLabels } from '../ui/joinLabels';

/** A row of a `RowGroup` that states what a restore does with one section. */
export function SectionSummary({ title, lines }: { title: string; lines: string[] }): ReactElement {
  return (
    <View accessible role="group" aria-label={joinLabels(title, ...lines)} className="px-4 py-3">
      <AppText>{title}</AppText>
      <AppText variant="caption" color="textMuted">
        {lines.join('\n')}
      </AppText>
    </View>
  );
}
