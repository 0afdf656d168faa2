import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { AppText } from '../../ui/AppText';

export const CHART_LABEL_HEIGHT = 16;

/** Renders an absolutely positioned chart label, which ignores the text scale. */
export function ChartLabel({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <AppText variant="footnote" color="textMuted" maxScale={1} className="absolute" style={style}>
      {text}
    </AppText>
  );
}
