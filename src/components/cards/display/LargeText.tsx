import type { ReactElement } from 'react';
import { Text } from 'react-native';

import {
  CARD_LINE_HEIGHT_RATIO,
  CARD_READABLE_FONT_SIZE,
  type CardArea,
  layOutCardText,
} from '../../../domain/cards/cardLayout';
import { useColors } from '../../../hooks/useAppearance';
import { AppText, useTextStyle } from '../../ui/AppText';

interface LargeTextProps {
  text: string;
  area: CardArea;
  /** A `card` has only its first line in the accent colour. An `answer` is centred. */
  variant?: 'card' | 'answer';
}

/** Shows `text` at the largest size that fits `area`, and never smaller than body text. */
export function LargeText({ text, area, variant = 'card' }: LargeTextProps): ReactElement {
  const colors = useColors();
  const bodySize = useTextStyle('body').fontSize ?? 0;
  const { lines, fontSize } = layOutCardText(
    text,
    area,
    Math.max(CARD_READABLE_FONT_SIZE, bodySize),
  );
  const [firstLine, ...otherLines] = lines;
  const isAnswer = variant === 'answer';

  return (
    <AppText
      variant="heading"
      color={isAnswer ? 'accent' : 'text'}
      textBreakStrategy="simple"
      style={{
        fontSize,
        lineHeight: fontSize * CARD_LINE_HEIGHT_RATIO,
        textAlign: isAnswer ? 'center' : 'left',
      }}
    >
      {otherLines.length > 0 ? (
        <Text style={{ color: colors.accent }}>{`${firstLine}\n`}</Text>
      ) : (
        firstLine
      )}
      {otherLines.join('\n')}
    </AppText>
  );
}
