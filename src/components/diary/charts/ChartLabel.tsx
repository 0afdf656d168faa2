import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { AppText } from '../../ui/AppText';

export const CHART_LABEL_HEIGHT = 16;

/** A label at a fixed position in a chart. Like all text inside a drawing, it does not grow. */
export function ChartLabel({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <AppText variant="footnote" color="textMuted" maxScale={1} className="absolute" style={style}>
      {text}
    </AppText>
  );
}
